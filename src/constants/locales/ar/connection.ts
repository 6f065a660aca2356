import type { connection as source } from '../ms/connection';
import type { Translation } from '../types';

export const connection: Translation<typeof source> = {
  title: 'الاتصال',
  status: {
    connecting: 'جارٍ الاتصال…',
    local: 'متصل',
    cloud: 'عبر السحابة',
    offline: 'غير متصل',
    identityChanged: 'تغيّرت هوية الجهاز',
  },
  explanation: {
    connecting: 'جارٍ البحث عن جهاز الشاشة.',
    local: 'هذا الهاتف متصل مباشرة بجهاز الشاشة عبر Wi-Fi.',
    cloud: 'يمكنك إدارة العرض والمالية. رفع المقاطع والبث يتطلبان شبكة Wi-Fi في المسجد.',
    offline: 'تأكد من تشغيل جهاز الشاشة ومن اتصال الهاتف بشبكة Wi-Fi في المسجد.',
    identityChanged:
      'يجيب جهاز آخر في عنوان جهاز الشاشة، فلم يُرسل إليه شيء. إن كنت على شبكة أخرى فتجاهل هذا، وإن استُبدل الجهاز فانضم من جديد.',
  },
  offlineBanner: 'تُعرض آخر بيانات محفوظة، والتعديل متوقف.',
  identityChangedBanner: 'أُوقف الاتصال حفاظًا على الأمان.',
  review: 'مراجعة',
  cloudLink: 'الربط السحابي',
  linked: 'مربوط. يمكن الإدارة من أي مكان.',
  notLinked: 'غير مربوط',
  changeAddress: 'تغيير عنوان جهاز الشاشة',
  newAddress: 'العنوان الجديد لجهاز الشاشة',
  newAddressHint: 'إن غيّر الموجّه عنوانه. لا حاجة إلى الانضمام من جديد.',
  addressExample: 'مثال: 192.168.1.20:8443',
  connect: 'اتصال',
  joinAgain: 'الانضمام من جديد',
};
