import type { changes as source } from '../ms/changes';
import type { Translation } from '../types';

export const changes: Translation<typeof source> = {
  title: 'سجل التغييرات',
  emptyTitle: 'لا تغييرات',
  emptyMessage: 'لا يوجد تغيير يطابق هذه التصفية.',
  user: 'المستخدم',
  device: 'الهاتف',
  date: 'التاريخ',
  all: 'الكل',
  filter: 'تصفية',
  clearFilters: 'مسح التصفية',
  box: 'جهاز الشاشة',
  firstAdmin: 'المدير',
  record: 'سجلًا',
  subject: '%{noun} «%{summary}»',
  detailsTitle: 'تفاصيل التغيير',
  before: 'قبل: %{value}',
  after: 'بعد: %{value}',
  empty: '(فارغ)',
  yes: 'نعم',
  no: 'لا',
  reference: '(محدد)',
  sentences: {
    create: 'أضاف %{actor} %{subject}',
    update: 'عدّل %{actor} %{subject}',
    delete: 'حذف %{actor} %{subject}',
    restore: 'استعاد %{actor} %{subject}',
    close: 'أغلق %{actor} %{subject}',
    reopen: 'أعاد %{actor} فتح %{subject}',
    purge: 'حذف %{actor} %{subject} نهائيًا',
  },
};
