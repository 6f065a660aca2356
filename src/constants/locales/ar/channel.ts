import type * as source from '../ms/channel';
import type { Translation } from '../types';

export const channel: Translation<typeof source.channel> = {
  title: 'قناة يوتيوب',
  introduction: 'اربط قناة المسجد للبث على يوتيوب ورفع التسجيلات.',
  clientSecret: 'سر العميل (Client secret)',
  secretHint: 'اتركه فارغًا لاستخدام السر المحفوظ.',
  connect: 'ربط القناة',
  setupTitle: 'كيف تحصل عليهما',
  setupHint: 'مجاني ويُنفَّذ مرة واحدة، وهو أسهل على الحاسوب.',
  steps: {
    api: {
      title: '1. فعّل واجهة يوتيوب',
      detail: 'أنشئ مشروعًا في Google Cloud ثم اضغط Enable.',
    },
    consent: {
      title: '2. انشر المشروع',
      detail: 'اضغط Publish app، وإلا انتهى الربط بعد 7 أيام.',
    },
    client: {
      title: '3. أنشئ عميلًا',
      detail: 'اختر النوع “TVs and Limited Input devices” ثم انسخ المعرّف والسر.',
    },
  },
  enterCode: 'أدخل هذا الرمز في %{address}',
  waiting: 'بانتظار Google',
  codeHint: 'سجّل الدخول بالحساب المالك لقناة المسجد، واسمح بالوصول، ثم عد إلى هنا.',
  openGoogle: 'انسخ الرمز وافتح Google',
  connected: 'مربوطة',
  connectedHint: 'فعّل يوتيوب في تبويب البث لتبث على هذه القناة.',
  disconnect: 'فصل القناة',
  disconnectTitle: 'فصل هذه القناة؟',
  disconnectMessage: 'سيتوقف البث والرفع إلى يوتيوب، وتبقى المقاطع الموجودة.',
  disconnectConfirm: 'فصل',
  failures: {
    unreachable: 'تعذّر الوصول إلى يوتيوب. تحقق من الإنترنت في المسجد.',
    notConnected: 'لا توجد قناة يوتيوب مربوطة. اطلب من المسؤول ربطها.',
    consentExpired: 'انتهى إذن Google. على المسؤول ربط القناة من جديد.',
    invalidClient: 'لا يقبل Google معرّف العميل أو سرّه. راجعهما وراجع نوع العميل.',
    accessDenied: 'لم يُمنح الإذن في Google. يرجى إعادة المحاولة.',
    codeExpired: 'انتهت صلاحية الرمز. أعد الربط للحصول على رمز جديد.',
    apiDisabled: 'واجهة يوتيوب غير مفعّلة في مشروع Google.',
    noChannel: 'ليس لحساب Google هذا قناة يوتيوب. أنشئ قناة أولًا.',
    liveNotEnabled:
      'البث المباشر غير مفعّل لهذه القناة. فعّله في youtube.com/features، وقد يستغرق 24 ساعة.',
    liveBlocked: 'حظر يوتيوب البث المباشر على هذه القناة. اعرف السبب في youtube.com/features.',
    quotaExceeded: 'بلغت القناة الحد اليومي في يوتيوب. أعد المحاولة غدًا.',
    longUploadNotAllowed:
      'تتطلب المقاطع الأطول من 15 دقيقة قناة موثّقة. وثّقها في youtube.com/verify.',
    rejected: 'رفض يوتيوب الطلب. راجع القناة في استوديو يوتيوب.',
  },
};
