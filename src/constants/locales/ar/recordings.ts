import type * as source from '../ms/recordings';
import type { Translation } from '../types';

export const recordings: Translation<typeof source.recordings> = {
  title: 'التسجيلات',
  item: 'التسجيل',
  emptyTitle: 'لا توجد تسجيلات بعد',
  emptyMessage: 'يبقى كل بث مسجَّل هنا حتى تحذفه.',
  length: 'المدة %{time}',
  deleted: 'حُذف التسجيل',
  usage: 'المستخدم %{used} · المتاح %{free}',
  status: {
    recording: 'قيد التسجيل',
    processing: 'قيد التجهيز',
    failed: 'تعذّر تجهيزه',
    absent: 'ليس على هذا الجهاز',
  },
  statusHint: {
    recording: 'يمكن تشغيله بعد انتهاء البث.',
    processing: 'يستغرق ذلك بضع دقائق عادةً.',
    failed: 'ما سُجّل محفوظ. أفرغ بعض المساحة ثم أعد المحاولة.',
    absent: 'لا تتضمن النسخ الاحتياطية الفيديو، فلم يُستعد هذا التسجيل.',
  },
};

export const uploads: Translation<typeof source.uploads> = {
  title: 'رفع إلى يوتيوب',
  start: 'رفع',
  queue: 'أضف إلى قائمة الانتظار',
  retry: 'تعذّر الرفع. أعد المحاولة',
  cancel: 'إلغاء الرفع',
  wifiHint: 'يبدأ الرفع عندما تفتح Tabuh على شبكة Wi-Fi في المسجد.',
  boxHint: 'جهاز الشاشة هو الذي يرفع، فيمكنك إغلاق التطبيق. يتوقف الرفع مؤقتًا أثناء البث.',
  status: {
    waitingForWifi: 'بانتظار Wi-Fi المسجد',
    queued: 'في انتظار الرفع',
    uploading: 'جارٍ الرفع %{percent}%',
    done: 'على يوتيوب',
    failed: 'تعذّر الرفع',
  },
};

export const clips: Translation<typeof source.clips> = {
  title: 'قص مقطع',
  hint: 'اعرض جزءًا من هذا التسجيل على الشاشة',
  pickHint: 'اختر التسجيل الذي تريد القص منه.',
  clipStart: 'البداية',
  clipEnd: 'النهاية',
  length: 'مدة المقطع %{time}',
  step: '%{seconds} ث',
  sound: 'تشغيل الصوت على الشاشة',
  save: 'حفظ المقطع',
  saved: 'يجري تجهيز المقطع للشاشة',
};
