import type { Language } from '../api/types';
import type { ManualPrayer, TimeLabel } from './types';

const NAMES: Record<TimeLabel, Record<Language, string>> = {
  imsak: { ms: 'Imsak', en: 'Imsak', ar: 'الإمساك' },
  subuh: { ms: 'Subuh', en: 'Fajr', ar: 'الفجر' },
  syuruk: { ms: 'Syuruk', en: 'Sunrise', ar: 'الشروق' },
  isyraq: { ms: 'Isyraq', en: 'Ishraq', ar: 'الإشراق' },
  dhuha: { ms: 'Dhuha', en: 'Duha', ar: 'الضحى' },
  zohor: { ms: 'Zohor', en: 'Dhuhr', ar: 'الظهر' },
  jumaat: { ms: 'Jumaat', en: 'Jumu’ah', ar: 'الجمعة' },
  asar: { ms: 'Asar', en: 'Asr', ar: 'العصر' },
  maghrib: { ms: 'Maghrib', en: 'Maghrib', ar: 'المغرب' },
  isyak: { ms: 'Isyak', en: 'Isha', ar: 'العشاء' },
};

/** A site outside Malaysia uses the English names in Malay text too. */
export function getPrayerName(
  label: TimeLabel,
  language: Language,
  isInternational = false,
): string {
  return NAMES[label][isInternational && language === 'ms' ? 'en' : language];
}

/** What is being prayed, for the prayers that have no fixed time. */
export const MANUAL_PRAYER_NAMES: Record<ManualPrayer['kind'], Record<Language, string>> = {
  jenazah: { ms: 'Solat jenazah', en: 'Funeral prayer', ar: 'صلاة الجنازة' },
  raya: { ms: 'Solat hari raya', en: 'Eid prayer', ar: 'صلاة العيد' },
  tarawih: { ms: 'Solat tarawih', en: 'Tarawih prayer', ar: 'صلاة التراويح' },
  other: { ms: 'Solat berjemaah', en: 'Congregational prayer', ar: 'صلاة الجماعة' },
};
