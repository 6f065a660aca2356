import type { lock as source } from '../ms/lock';
import type { Translation } from '../types';

export const lock: Translation<typeof source> = {
  createTitle: 'عيّن الرقم السري',
  createMessage: 'اختر 6 أرقام لفتح التطبيق.',
  repeatTitle: 'أعد الرقم السري',
  repeatMessage: 'أدخل الأرقام الستة نفسها.',
  mismatch: 'الرقمان غير متطابقين. يرجى البدء من جديد.',
  enterTitle: 'أدخل الرقم السري',
  currentTitle: 'الرقم السري الحالي',
  currentMessage: 'أدخله أولًا لتغييره.',
  newTitle: 'الرقم السري الجديد',
  digitCount: '%{entered} من 6 أرقام',
  wrongPin: {
    one: 'الرقم خاطئ. بقيت محاولة واحدة.',
    two: 'الرقم خاطئ. بقيت محاولتان.',
    other: 'الرقم خاطئ. بقيت %{count} محاولات.',
  },
  lockedOut: {
    one: 'محاولات كثيرة. انتظر ثانية واحدة.',
    two: 'محاولات كثيرة. انتظر ثانيتين.',
    few: 'محاولات كثيرة. انتظر %{count} ثوانٍ.',
    other: 'محاولات كثيرة. انتظر %{count} ثانية.',
  },
  forgot: 'نسيت الرقم السري؟',
  forgotMessage:
    'أخرج هذا الهاتف ثم انضم برمز جديد من المدير. إن كنت المدير الوحيد فجهّز مفتاح الاسترداد أولًا. لن تضيع بيانات جهاز الشاشة.',
  forgotConfirm: 'اخرج وانضم من جديد',
  biometrics: 'البصمة',
  biometricsPrompt: 'فتح Tabuh',
  usePin: 'استخدم الرقم السري',
  useBiometrics: 'الفتح بالبصمة أو الوجه',
  biometricsOfferTitle: 'الفتح بالبصمة أو الوجه؟',
  biometricsOfferMessage: 'يبقى رقمك السري صالحًا.',
  biometricsAccept: 'نعم، استخدمها',
  biometricsDecline: 'الرقم السري فقط',
  settingsTitle: 'قفل التطبيق',
  timeout: 'طلب الرقم السري',
  timeoutHint: 'تُحسب المدة من مغادرة التطبيق.',
  afterMinutes: {
    one: 'بعد دقيقة',
    few: 'بعد %{count} دقائق',
    other: 'بعد %{count} دقيقة',
  },
  off: 'بلا قفل',
  change: 'تغيير الرقم السري',
  changed: 'تم تغيير الرقم السري',
};
