/** Calendar months as 'YYYY-MM' strings, which sort in calendar order. */
import type { Language } from '../api/types';
import { formatDate } from '../time/format';

export function getYearMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(yearMonth: string, monthCount: number): string {
  const date = new Date(`${yearMonth}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getYearMonth(date.toISOString());
}

export function isMonthClosed(yearMonth: string, lastClosedMonth: string | null): boolean {
  return lastClosedMonth !== null && yearMonth <= lastClosedMonth;
}

export function formatMonthRange(first: string, last: string, language: Language): string {
  const months = first === last ? [first] : [first, last];
  return months.map((month) => formatDate(month, 'monthYear', language)).join(' – ');
}
