import type { media as source } from '../ms/media';
import type { Translation } from '../types';

export const media: Translation<typeof source> = {
  chooseImage: 'اختر صورة',
  changeImage: 'غيّر الصورة',
  removeImage: 'إزالة',
  takePhoto: 'الكاميرا',
  uploading: 'جارٍ الرفع…',
  cancelUpload: 'إلغاء الرفع',
  imageRequired: 'يرجى اختيار صورة.',
  waitForUpload: 'انتظر حتى يكتمل رفع الصورة.',
  pickFailed: 'تعذّر فتح الملف. أعد المحاولة أو اختر غيره.',
  cameraDeniedTitle: 'اسمح باستخدام الكاميرا',
  cameraDeniedMessage: 'لالتقاط صورة، اسمح للتطبيق باستخدام الكاميرا من إعدادات الهاتف.',
  errors: {
    unsupported_image: 'الملف تالف أو ليس صورة. اختر صورة بصيغة JPEG أو PNG أو HEIC أو WebP.',
    unsupported_sound: 'الملف تالف أو بلا صوت. اختر ملفًا بصيغة MP3 أو M4A أو WAV.',
    unsupported_video: 'الملف تالف أو ليس فيديو. يرجى اختيار فيديو آخر.',
    file_too_large: 'يتجاوز الملف %{maxMegabytes} ميغابايت. يرجى اختيار ملف أصغر.',
    image_too_large: 'الصورة كبيرة جدًا. التقطها من جديد بالدقة العادية.',
    sound_too_long: 'مدة الصوت تتجاوز 10 دقائق. يرجى اختيار مقطع أقصر.',
    media_missing: 'لم يعد الملف موجودًا في جهاز الشاشة. يرجى رفعه من جديد.',
    file_unreadable: 'لم يعد الملف موجودًا على هذا الهاتف. يرجى اختياره من جديد.',
  },
};
