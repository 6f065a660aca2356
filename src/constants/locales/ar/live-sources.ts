import type * as source from '../ms/live-sources';
import type { Translation } from '../types';

export const sources: Translation<typeof source.sources> = {
  title: 'الكاميرات والصوت',
  phoneCamera: 'كاميرا الهاتف',
  kind: 'النوع',
  kinds: {
    camera: 'كاميرا شبكية',
    audio: 'بث صوتي',
  },
  choose: {
    camera: 'اختر الكاميرا',
    audio: 'اختر الصوت الإضافي',
  },
  add: {
    camera: 'إضافة كاميرا شبكية',
    audio: 'إضافة بث صوتي',
  },
  addFirst: 'أضف أول كاميرا',
  emptyTitle: 'لا توجد كاميرات بعد',
  emptyMessage: 'احفظ كاميرا شبكية أو كاميرا مراقبة لتبث دون حمل الهاتف.',
  deleted: 'حُذف المصدر',
  addressHint: 'تجده في دليل الجهاز، ويعرفه أيضًا من ركّبه.',
  savedAddressHint: 'اتركه فارغًا للإبقاء على العنوان وكلمة المرور المحفوظين.',
  username: 'اسم المستخدم (إن وُجد)',
  password: 'كلمة المرور (إن وُجدت)',
  test: 'اختبار الاتصال',
  testPassed: 'نجح الاتصال',
  testPicture: 'صورة من الكاميرا',
  withSound: 'مع صوت',
  withoutSound: 'بلا صوت',
  transcoded:
    'سيحوّل جهاز الشاشة صيغة هذا الفيديو. لبث أسلس اضبط الكاميرا على H.264 بدقة 1080p أو أقل.',
  failures: {
    invalidAddress: 'هذا ليس عنوان بث. يبدأ العنوان بـ rtsp أو rtmp أو http ويخلو من المسافات.',
    forbiddenAddress: 'هذا العنوان غير مسموح به. أدخل عنوان الكاميرا لا عنوان جهاز الشاشة.',
    unreachable: 'الجهاز لا يستجيب. تأكد من تشغيله ومن صحة العنوان.',
    unauthorized: 'رفض الجهاز اسم المستخدم أو كلمة المرور.',
    pathNotFound: 'الجهاز يستجيب لكن لا بث على هذا العنوان. راجع آخر العنوان.',
    noVideo: 'لا صورة في هذا البث.',
    noAudio: 'لا صوت في هذا البث.',
  },
};
