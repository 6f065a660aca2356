import type { announcements as source } from '../ms/announcements';
import type { Translation } from '../types';

export const announcements: Translation<typeof source> = {
  title: 'الإعلانات',
  new: 'إعلان جديد',
  edit: 'الإعلان',
  publish: 'اعرض على الشاشة',
  addFirst: 'أضف أول إعلان',
  emptyTitle: 'لا إعلانات بعد',
  emptyMessage: 'اكتب إعلانًا للمصلين ليظهر على الشاشة فورًا.',
  titlePlaceholder: 'عنوان الإعلان',
  urgentHint: 'يُعرض أولًا وبلون بارز',
  urgentCount: '%{total} عاجل',
  showingCaption: 'معروضة الآن',
  urgentNotice: 'عاجل: %{title}',
  deleted: 'حُذف الإعلان',
  saved: {
    showing: 'الإعلان معروض على الشاشة',
    scheduled: 'تمت جدولة الإعلان',
    ended: 'حُفظ، لكن مدته انتهت',
  },
  death: {
    name: 'اسم المتوفى',
    gender: 'الجنس',
    funeralPrayer: 'صلاة الجنازة (اختياري)',
    funeralPlaceholder: 'مثال: بعد الظهر في المسجد',
    funeralLine: 'صلاة الجنازة: %{details}',
    apply: 'استخدم هذا النص',
    male: {
      label: 'ذكر',
      notice: 'انتقل إلى رحمة الله تعالى.',
      prayer: 'نسأل الله أن يغفر له ويرحمه.',
    },
    female: {
      label: 'أنثى',
      notice: 'انتقلت إلى رحمة الله تعالى.',
      prayer: 'نسأل الله أن يغفر لها ويرحمها.',
    },
  },
  entities: {
    Announcement: 'الإعلان',
  },
  fields: {
    title: 'العنوان',
    body: 'التفاصيل',
    urgent: 'عاجل',
    lang: 'اللغة',
    kind: 'النوع',
  },
  values: {
    general: 'عادي',
    death: 'إعلان وفاة',
  },
};
