import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { ms } from 'date-fns/locale/ms';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../api/types';

const LOCALES: Record<Language, Locale> = { ms, en: enGB, ar };

const DATE_PATTERNS = {
  full: 'EEEE, d MMMM yyyy',
  weekdayDayMonth: 'EEEE, d MMM',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats 'YYYY-MM-DD', or 'YYYY-MM' for the month styles. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  const pattern = DATE_PATTERNS[style];
  const localPattern = language === 'ar' ? pattern.replace(',', '') : pattern;
  // date-fns shortens the Malay name of August to "Ogo", but calendars write it in full.
  return format(parseISO(date), localPattern, { locale: LOCALES[language] }).replace(
    /Ogo\b/,
    'Ogos',
  );
}

/** Formats 'HH:mm' as '4:46', or as '16:46' when is24Hour is set. */
export function formatClockTime(time: string, is24Hour = false): string {
  return is24Hour ? time : `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
}

/** Formats 'HH:mm' as people say it: '4:46 petang'. */
export function formatTimeOfDay(time: string, language: Language): string {
  return `${formatClockTime(time)} ${getDayPeriod(Number(time.slice(0, 2)), language)}`;
}

function getDayPeriod(hour: number, language: Language): string {
  if (language === 'en') return hour < 12 ? 'am' : 'pm';
  if (language === 'ar') return hour < 12 ? 'صباحًا' : 'مساءً';
  if (hour === 0) return 'tengah malam';
  if (hour < 12) return 'pagi';
  if (hour < 14) return 'tengah hari';
  return hour < 19 ? 'petang' : 'malam';
}
