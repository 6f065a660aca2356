/** Wording of kuliah and programmes that the phone and the TV share. */
import type { Language } from '../api/types';
import { getPrayerName } from '../prayer/names';
import { formatTimeOfDay } from '../time/format';
import type { KuliahSession, PrayerAnchor } from './types';

const KULIAH_NAMES: Record<Language, string> = { ms: 'Kuliah', en: 'Lecture', ar: 'درس' };
const AFTER_WORDS: Record<Language, string> = { ms: 'Selepas', en: 'After', ar: 'بعد' };

export const SESSION_STATUS_LABELS: Record<Language, Record<'postponed' | 'cancelled', string>> = {
  ms: { postponed: 'Ditangguhkan', cancelled: 'Dibatalkan' },
  en: { postponed: 'Postponed', cancelled: 'Cancelled' },
  ar: { postponed: 'مؤجَّل', cancelled: 'ملغى' },
};

type TitleFields = Pick<KuliahSession, 'topic' | 'kitab' | 'afterPrayer'>;

/** Returns 'Kuliah Maghrib', or 'Kuliah' for a session at a clock time. */
function getSessionName(
  afterPrayer: PrayerAnchor | null,
  language: Language,
  isInternational = false,
): string {
  const name = KULIAH_NAMES[language];
  if (!afterPrayer) return name;
  const prayerName = getPrayerName(afterPrayer, language, isInternational);
  return language === 'en' ? `${prayerName} ${name.toLowerCase()}` : `${name} ${prayerName}`;
}

/** Returns the topic, else the kitab's title, else the session's generic name. */
export function getSessionTitle(
  { topic, kitab, afterPrayer }: TitleFields,
  language: Language,
  isInternational = false,
): string {
  return topic || kitab?.title || getSessionName(afterPrayer, language, isInternational);
}

/** Returns 'Selepas Maghrib', '9:00 pagi', or '' when neither prayer nor time is set. */
export function formatActivityStart(
  afterPrayer: PrayerAnchor | null,
  time: string | null,
  language: Language,
  isInternational = false,
): string {
  if (afterPrayer) {
    return `${AFTER_WORDS[language]} ${getPrayerName(afterPrayer, language, isInternational)}`;
  }
  return time ? formatTimeOfDay(time, language) : '';
}

/** Returns 'Hari ini', 'Esok' or '12 hari lagi' for a dayCount of 0 or more. */
export function formatDaysRemaining(dayCount: number, language: Language): string {
  if (language === 'ms') return ['Hari ini', 'Esok'][dayCount] ?? `${dayCount} hari lagi`;
  if (language === 'en') return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
  return ['اليوم', 'غدًا', 'بعد يومين'][dayCount] ?? `بعد ${dayCount} ${getArabicDayNoun(dayCount)}`;
}

function getArabicDayNoun(dayCount: number): string {
  const lastTwoDigits = dayCount % 100;
  if (lastTwoDigits > 10) return 'يومًا';
  return lastTwoDigits > 2 ? 'أيام' : 'يوم';
}
