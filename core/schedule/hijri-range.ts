/** Summaries of a calendar response's hijriDates, which maps dates to Hijri dates in order. */
import type { Language } from '../api/types';
import { getHijriMonthName, parseHijriDate, RAMADAN } from '../prayer/hijri';

type HijriDates = Record<string, string>;

/** Returns 'Rejab – Syaaban 1448', or '' when there are no dates. */
export function formatHijriMonths(hijriDates: HijriDates, language: Language): string {
  const dates = Object.values(hijriDates).map(parseHijriDate);
  const [first, last] = [dates[0], dates[dates.length - 1]];
  if (!first || !last) return '';
  const lastMonth = `${getHijriMonthName(last.month, language)} ${last.year}`;
  if (first.month === last.month) return lastMonth;
  const firstYear = first.year === last.year ? '' : ` ${first.year}`;
  return `${getHijriMonthName(first.month, language)}${firstYear} – ${lastMonth}`;
}

/** Returns the first and the last date of the earliest Ramadan among hijriDates. */
export function findRamadanRange(hijriDates: HijriDates): { from: string; to: string } | undefined {
  const ramadanDays = Object.entries(hijriDates)
    .map(([date, hijriDate]) => ({ date, ...parseHijriDate(hijriDate) }))
    .filter(({ month }) => month === RAMADAN);
  const [first] = ramadanDays;
  const last = ramadanDays.filter(({ year }) => year === first?.year).pop();
  return first && last && { from: first.date, to: last.date };
}
