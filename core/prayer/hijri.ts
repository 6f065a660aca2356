import type { Language } from '../api/types';
import { addDays, getSiteDate } from '../time/site-time';
import { findDay, getDayEntries } from './days';
import type { HijriDate, PrayerSchedule } from './types';

export const RAMADAN = 9;

// prettier-ignore
const MONTH_NAMES: Record<Language, readonly string[]> = {
  ms: [
    'Muharam', 'Safar', 'Rabiulawal', 'Rabiulakhir', 'Jamadilawal', 'Jamadilakhir',
    'Rejab', 'Syaaban', 'Ramadan', 'Syawal', 'Zulkaedah', 'Zulhijah',
  ],
  en: [
    'Muharram', 'Safar', 'Rabi al-Awwal', 'Rabi al-Thani', 'Jumada al-Ula', 'Jumada al-Akhirah',
    'Rajab', 'Sha’ban', 'Ramadan', 'Shawwal', 'Dhul Qa’dah', 'Dhul Hijjah',
  ],
  ar: [
    'محرم', 'صفر', 'ربيع الأول', 'ربيع الآخر', 'جمادى الأولى', 'جمادى الآخرة',
    'رجب', 'شعبان', 'رمضان', 'شوال', 'ذو القعدة', 'ذو الحجة',
  ],
};

/** Parses 'YYYY-MM-DD'. */
export function parseHijriDate(text: string): HijriDate {
  const [year = NaN, month = NaN, day = NaN] = text.split('-').map(Number);
  return { year, month, day };
}

export function getHijriMonthName(month: number, language: Language): string {
  return MONTH_NAMES[language][month - 1] ?? '';
}

export function formatHijriDate({ year, month, day }: HijriDate, language: Language): string {
  return `${day} ${getHijriMonthName(month, language)} ${year}`;
}

/** Returns the Hijri date during the daylight hours of date. */
function getDaytimeHijriDate(schedule: PrayerSchedule, date: string): HijriDate | null {
  const text = findDay(schedule, date)?.hijriDate;
  return text ? parseHijriDate(text) : null;
}

export function isFastingDay(schedule: PrayerSchedule, date: string): boolean {
  return getDaytimeHijriDate(schedule, date)?.month === RAMADAN;
}

export function getHijriDate(schedule: PrayerSchedule, now: number): HijriDate | null {
  const today = getSiteDate(now, schedule.timeZone);
  const maghribAt = getDayEntries(schedule, today)?.maghrib.at ?? Infinity;
  const hasAdvanced = schedule.settings.hijriChangesAtMaghrib && now >= maghribAt;
  return getDaytimeHijriDate(schedule, hasAdvanced ? addDays(today, 1) : today);
}
