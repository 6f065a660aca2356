import type { users as source } from '../ms/users';
import type { Translation } from '../types';

export const users: Translation<typeof source> = {
  title: 'المستخدمون',
  new: 'مستخدم جديد',
  edit: 'المستخدم',
  addAndInvite: 'أضف وأرسل الدعوة',
  notJoined: 'لم ينضم بعد',
  secondAdmin: 'أضف مديرًا ثانيًا تحسبًا لفقدان هاتفك.',
  newCode: 'رمز انضمام جديد',
  newCodeHint: 'لهاتف جديد أو عند نسيان الرقم السري',
  deleteTitle: 'حذف %{name}؟',
  deleteMessage: 'تُخرج هواتفه فورًا. يمكن استعادته خلال 30 يومًا، وعليه الانضمام من جديد.',
  deleted: 'حُذف المستخدم',
  bin: 'المحذوفون · يُحفظون 30 يومًا',
  restore: 'استعادة',
  restored: 'تمت استعادة المستخدم. أعطه رمز انضمام جديدًا.',
  roleDescriptions: {
    Admin: 'كل شيء، ومنه إدارة المستخدمين',
    Treasurer: 'يسجل التحصيلات ويعدّ التقارير',
    Media: 'يدير كل ما يُعرض على الشاشة',
    Live: 'يدير البث المباشر والتسجيلات',
    Committee: 'يطّلع على المحتوى وملخص المالية',
  },
  invitation: {
    qrCode: 'رمز QR للدعوة',
    validity: 'لمرة واحدة، صالح حتى %{expiry}. يلزم الاتصال بشبكة Wi-Fi في المسجد للانضمام.',
    shareText: 'أرسل الدعوة',
    shareQrCode: 'شارك رمز QR',
    showOnTv: 'اعرض على الشاشة',
    shownOnTv: 'الرمز معروض على الشاشة لدقيقتين',
    copied: 'نُسخت الدعوة',
    message:
      'السلام عليكم %{name}. أنت مدعو للانضمام إلى %{site} في تطبيق Tabuh.\n\nاتصل بشبكة Wi-Fi في المسجد، وانسخ هذه الرسالة، ثم افتح التطبيق واضغط «الصق الدعوة».\n\nالرمز: %{code}\nالعنوان: %{address}\nهوية الجهاز: %{identity}\nصالح حتى %{expiry}.',
  },
  entities: {
    User: 'المستخدم',
  },
  fields: {
    displayName: 'الاسم',
    role: 'الدور',
  },
  values: {
    Admin: 'المدير',
    Treasurer: 'أمين الصندوق',
    Media: 'الإعلام',
    Live: 'البث المباشر',
    Committee: 'عضو اللجنة',
  },
  errors: {
    last_admin: 'يجب أن يبقى مدير واحد على الأقل له هاتف منضم. أضف مديرًا آخر أولًا.',
  },
};
