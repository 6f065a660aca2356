/** Calendar months as 'YYYY-MM' strings, which sort in calendar order. */
import type { Language } from '../api/types';
import { shiftMonth } from '../schedule/calendar';
import { formatDate } from '../time/format';

/** Returns the months from first to last, both included. */
export function listMonths(first: string, last: string): string[] {
  const months: string[] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export function isMonthClosed(yearMonth: string, lastClosedMonth: string | null): boolean {
  return lastClosedMonth !== null && yearMonth <= lastClosedMonth;
}

export function formatMonthRange(first: string, last: string, language: Language): string {
  const months = first === last ? [first] : [first, last];
  return months.map((month) => formatDate(month, 'monthYear', language)).join(' – ');
}
