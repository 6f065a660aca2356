/** Finance terms that the app's screens and its printed reports share. */
import type { Language, Schemas } from '../api/types';
import type { EntryCategory, EntryType } from './entries';

export const ENTRY_TYPE_LABELS: Record<Language, Record<EntryType, string>> = {
  ms: { collection: 'Kutipan', expense: 'Belanja', transfer: 'Pindahan' },
  en: { collection: 'Collection', expense: 'Expense', transfer: 'Transfer' },
  ar: { collection: 'تحصيل', expense: 'مصروف', transfer: 'تحويل' },
};

export const PAYMENT_METHOD_LABELS: Record<Language, Record<Schemas['PaymentMethod'], string>> = {
  ms: { cash: 'Tunai', bank: 'Bank' },
  en: { cash: 'Cash', bank: 'Bank' },
  ar: { cash: 'نقدًا', bank: 'بنك' },
};

export const CATEGORY_LABELS: Record<Language, Record<EntryCategory, string>> = {
  ms: {
    friday: 'Kutipan Jumaat',
    daily: 'Kutipan harian',
    infaq: 'Infaq dan derma',
    ramadan: 'Ihya Ramadan',
    qurban: 'Qurban',
    khairat: 'Khairat kematian',
    grant: 'Hibah dan geran',
    rental: 'Sewaan',
    utilities: 'Utiliti',
    allowances: 'Elaun imam dan bilal',
    honorarium: 'Saguhati penceramah',
    maintenance: 'Selenggara',
    refreshments: 'Jamuan',
    welfare: 'Kebajikan',
    supplies: 'Peralatan dan bekalan',
    bankCharges: 'Cas bank',
    other: 'Lain-lain',
  },
  en: {
    friday: 'Friday collection',
    daily: 'Daily collection',
    infaq: 'Donations',
    ramadan: 'Ramadan programmes',
    qurban: 'Qurban',
    khairat: 'Funeral aid',
    grant: 'Gifts and grants',
    rental: 'Rental',
    utilities: 'Utilities',
    allowances: 'Imam and muezzin allowances',
    honorarium: 'Speaker honorarium',
    maintenance: 'Maintenance',
    refreshments: 'Refreshments',
    welfare: 'Welfare',
    supplies: 'Equipment and supplies',
    bankCharges: 'Bank charges',
    other: 'Other',
  },
  ar: {
    friday: 'تبرعات الجمعة',
    daily: 'التبرعات اليومية',
    infaq: 'صدقات وتبرعات',
    ramadan: 'إحياء رمضان',
    qurban: 'الأضاحي',
    khairat: 'إعانة الوفاة',
    grant: 'هبات ومنح',
    rental: 'إيجارات',
    utilities: 'الكهرباء والماء',
    allowances: 'مخصصات الإمام والمؤذن',
    honorarium: 'مكافأة المحاضر',
    maintenance: 'الصيانة',
    refreshments: 'الضيافة',
    welfare: 'المساعدات',
    supplies: 'معدات ولوازم',
    bankCharges: 'رسوم بنكية',
    other: 'أخرى',
  },
};

/** An entry's heading: its category, or "Transfer". */
export function getEntryLabel(
  entry: { type: EntryType; category?: EntryCategory | null },
  language: Language,
): string {
  return entry.category
    ? CATEGORY_LABELS[language][entry.category]
    : ENTRY_TYPE_LABELS[language][entry.type];
}
