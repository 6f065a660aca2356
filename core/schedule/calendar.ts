/** Week and month arithmetic on 'YYYY-MM-DD' dates. Weeks start on Monday. */
import { addDays, countDaysBetween, getWeekday } from '../time/site-time';

export const DAYS_PER_WEEK = 7;

export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % DAYS_PER_WEEK));
}

/** Returns the last of the seven dates that begin on firstDate. */
export function getWeekEnd(firstDate: string): string {
  return addDays(firstDate, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

export function getYearMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

/** Adds monthCount to 'YYYY-MM'. */
export function shiftMonth(yearMonth: string, monthCount: number): string {
  const date = new Date(`${yearMonth}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getYearMonth(date.toISOString());
}

/** Returns the first and the last date of 'YYYY-MM'. */
export function getMonthRange(yearMonth: string): { from: string; to: string } {
  return { from: `${yearMonth}-01`, to: addDays(`${shiftMonth(yearMonth, 1)}-01`, -1) };
}

/** Returns the whole weeks that cover 'YYYY-MM', including the adjacent months' dates. */
export function listMonthWeeks(yearMonth: string): string[][] {
  const { from, to } = getMonthRange(yearMonth);
  const firstWeekStart = getWeekStart(from);
  const weekCount = countDaysBetween(firstWeekStart, getWeekStart(to)) / DAYS_PER_WEEK + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addDays(firstWeekStart, index * DAYS_PER_WEEK)),
  );
}

/** Returns 3 for the third Monday of a month. */
export function getWeekdayOrdinal(date: string): number {
  return Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
}

export function isLastWeekdayOfMonth(date: string): boolean {
  return getWeekdayOrdinal(addDays(date, DAYS_PER_WEEK)) === 1;
}

/** Groups items by date, in the order of each date's first item. */
export function groupByDate<Item extends { date: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) groups.set(item.date, [...(groups.get(item.date) ?? []), item]);
  return groups;
}
