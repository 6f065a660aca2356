import type { videos as source } from '../ms/videos';
import type { Translation } from '../types';

export const videos: Translation<typeof source> = {
  title: 'الفيديوهات',
  edit: 'الفيديو',
  addFirst: 'أضف أول فيديو',
  emptyTitle: 'لا فيديوهات بعد',
  emptyMessage: 'تُعرض الفيديوهات من الهاتف أو يوتيوب أو تسجيلات الدروس بين الشرائح.',
  deleted: 'حُذف الفيديو',
  upload: 'رفع فيديو',
  wifiRequired: 'اتصل بشبكة Wi-Fi في المسجد لرفع الفيديو.',
  playbackNeedsWifi: 'اتصل بشبكة Wi-Fi في المسجد لمشاهدته.',
  chooseFile: 'اختر فيديو',
  changeFile: 'غيّر الفيديو',
  fileHint: 'اختر فيديو من المعرض، حتى 2 غيغابايت.',
  fileSize: 'الحجم: %{size}',
  fileRequired: 'يرجى اختيار فيديو.',
  tooLarge: 'يتجاوز الفيديو 2 غيغابايت. قصّره في المعرض ثم اختره من جديد.',
  startUpload: 'ابدأ الرفع',
  sound: 'تشغيل الصوت',
  soundHint: 'صامت دائمًا وقت الأذان والصلاة',
  withSound: 'بصوت',
  muted: 'صامت',
  converting: 'يجهّزه جهاز الشاشة الآن…',
  notOnTv: 'لا يُعرض هذا الفيديو على الشاشة.',
  paste: 'الصق الرابط',
  linkHint: 'في يوتيوب، اضغط «مشاركة» ثم «نسخ الرابط».',
  previewHint: 'تظهر المعاينة هنا.',
  checkingLink: 'جارٍ التحقق من الرابط…',
  linkUnverified:
    'لا يصل جهاز الشاشة إلى يوتيوب الآن. ستتخطى الشاشة هذا الفيديو ما دام الإنترنت منقطعًا.',
  sections: {
    queued: 'قائمة الرفع',
    failed: 'يحتاج إلى متابعة',
    pending: 'قيد التجهيز',
  },
  queue: {
    progress: '%{percent}٪ من %{size}',
    keepOpen: 'أبقِ التطبيق مفتوحًا حتى ينتهي.',
    waiting: 'بانتظار دوره',
    waitingForWifi: 'بانتظار شبكة Wi-Fi في المسجد',
    failed: 'تعذّر الرفع',
    cancelTitle: 'إلغاء هذا الرفع؟',
    cancelMessage: 'يبقى الفيديو الأصلي في المعرض.',
    confirmCancel: 'نعم، ألغِه',
  },
  failures: {
    conversionFailed: 'تعذّر تجهيزه للشاشة. قد يكون الملف تالفًا.',
    diskFull: 'امتلأ جهاز الشاشة. احذف الفيديوهات أو التسجيلات القديمة ثم أعد المحاولة.',
    fileMissing: 'ملفه غير موجود في جهاز الشاشة لأن الفيديوهات لا تُنسخ احتياطيًا. ارفعه من جديد.',
  },
  errors: {
    invalid_video_link:
      'هذا ليس رابط فيديو على يوتيوب. انسخ رابط فيديو واحد، لا قناة ولا قائمة تشغيل.',
    video_unavailable: 'هذا الفيديو خاص أو محذوف أو لا يسمح صاحبه بتشغيله خارج يوتيوب.',
  },
  entities: {
    Video: 'الفيديو',
  },
  fields: {
    url: 'الرابط',
    source: 'المصدر',
    soundEnabled: 'الصوت',
  },
  values: {
    upload: 'من الهاتف',
    link: 'رابط يوتيوب',
    clip: 'مقطع من تسجيل',
  },
};
