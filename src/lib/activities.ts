/** Form rules and wording that kuliah, programmes, the calendar, rosters and tasks share. */
import { z } from 'zod';

import type { Language } from '@core/api/types';
import { getDayOfMonth, getYearMonth } from '@core/schedule/calendar';
import { PRAYER_ANCHORS } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

export const dateSchema = z.iso.date();

/** At most one of afterPrayer and time is set. Neither means all day. */
export const startSchema = z.object({
  afterPrayer: z.enum(PRAYER_ANCHORS).nullable(),
  time: z.string().nullable(),
});

export type ActivityStart = z.infer<typeof startSchema>;

export function isEndAfterStart({
  start,
  endTime,
}: {
  start: ActivityStart;
  endTime: string | null;
}): boolean {
  return !start.time || !endTime || endTime > start.time;
}

/** Joins the parts that are not empty. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDateRange(from: string, to: string, language: Language): string {
  const lastDate = formatDate(to, 'dayMonthYear', language);
  if (from === to) return lastDate;
  if (getYearMonth(from) === getYearMonth(to)) return `${getDayOfMonth(from)} – ${lastDate}`;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'dayMonth' : 'dayMonthYear', language)} – ${lastDate}`;
}

/** Returns a route parameter if it is a valid date. */
export function parseDateParameter(parameter: unknown): string | undefined {
  return dateSchema.safeParse(parameter).data;
}

/** A record that moves between two lists is in both until both are refetched. The newer copy wins. */
export function mergeById<Item extends { id: string; version: number }>(
  firstItems: Item[] = [],
  secondItems: Item[] = [],
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of [...firstItems, ...secondItems]) {
    if (item.version > (itemsById.get(item.id)?.version ?? 0)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
