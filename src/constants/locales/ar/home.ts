import type { home as source } from '../ms/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  tabs: {
    index: 'الرئيسية',
    display: 'العرض',
    live: 'البث',
    finance: 'المالية',
    more: 'المزيد',
  },
  onTvNow: 'على الشاشة الآن',
  viewTv: 'عرض الشاشة',
  rotate: 'تدوير',
  previewImage: 'صورة الشاشة: %{title}',
  preview: {
    waiting: 'بانتظار صورة الشاشة…',
    unavailable: 'لا صورة من الشاشة',
  },
  previewHint: 'تتحدث كل 5 ثوانٍ.',
  previewUnavailableHint: 'تأكد من تشغيل جهاز الشاشة. لا تُرسل الصورة أثناء عرض رمز الانضمام.',
  tvMockup: 'معاينة على الشاشة',
  messagesAndMedia: 'الرسائل والوسائط',
  cardsAndSettings: 'البطاقات وإعدادات الشاشة',
};
