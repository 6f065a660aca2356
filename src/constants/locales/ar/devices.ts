import type { devices as source } from '../ms/devices';
import type { Translation } from '../types';

export const devices: Translation<typeof source> = {
  title: 'الهواتف',
  thisPhone: 'هذا الهاتف',
  lastSeen: 'آخر ظهور: %{moment}',
  active: 'نشطة',
  inactive: 'غير نشطة لأكثر من 90 يومًا',
  emptyMessage: 'تظهر هنا الهواتف المنضمة.',
  name: 'اسم الهاتف',
  revoke: 'إزالة الهاتف',
  revokeTitle: 'إزالة %{name}؟',
  revokeMessage: 'ينتهي وصوله فورًا، ويلزم رمز جديد للانضمام مرة أخرى.',
  revokeConfirm: 'إزالة',
  removeInactive: 'إزالة غير النشطة',
  removeInactiveTitle: 'إزالة الهواتف غير النشطة (%{total})؟',
  removeInactiveMessage: 'يبقى أصحابها مستخدمين، ويمكنهم الانضمام مرة أخرى برمز جديد.',
  entities: {
    Device: 'الهاتف',
  },
  fields: {
    platform: 'نوع الهاتف',
    revoked: 'مُزال',
  },
};
