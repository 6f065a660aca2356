/** The form rules and labels of content that is on the TV from startAt to endAt. */
import { z } from 'zod';

import type { Language } from '@core/api/types';
import { joinWithCommas } from '@core/text/list';
import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getScheduleStatus, type Schedule } from '@core/time/schedule';
import {
  addDays,
  getSiteDate,
  getSiteTime,
  type Instant,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '@core/time/site-time';

import { createTranslator } from './translator';
import { withMessage } from './validation';

const START_OF_DAY = '00:00';
const END_OF_DAY = '23:59';
/** The phone's estimate of the box's clock can be slightly ahead, which would delay a start. */
export const START_MARGIN_MS = 5 * SECOND_MS;

export interface TimeContext {
  now: number;
  timeZone: string;
  language: Language;
}

export const scheduleSchema = z
  .object({ startAt: z.string(), endAt: z.string() })
  .refine(
    ({ startAt, endAt }) => Date.parse(endAt) >= Date.parse(startAt),
    withMessage('common.schedule.endBeforeStart'),
  );

function getEndOfDay(date: string, timeZone: string): string {
  return new Date(toInstant(date, END_OF_DAY, timeZone) + MINUTE_MS - 1).toISOString();
}

/** Returns a schedule from now to the end of day dayCount, where today is day 1. */
export function createSchedule(dayCount: number, { now, timeZone }: TimeContext): Schedule {
  const lastDate = addDays(getSiteDate(now, timeZone), dayCount - 1);
  return {
    startAt: new Date(now - START_MARGIN_MS).toISOString(),
    endAt: getEndOfDay(lastDate, timeZone),
  };
}

/** Sets the start. An end that it passes moves to the end of the start's day. */
export function moveStart(schedule: Schedule, startAt: string, timeZone: string): Schedule {
  const isEndPassed = Date.parse(startAt) > Date.parse(schedule.endAt);
  const endAt = isEndPassed
    ? getEndOfDay(getSiteDate(startAt, timeZone), timeZone)
    : schedule.endAt;
  return { startAt, endAt };
}

/**
 * Formats '3:41 petang' for today, and 'Jumaat, 15 Jan, 3:41 petang' for another day. Another day
 * at impliedTime is its date alone.
 */
export function formatMoment(
  instant: Instant,
  { now, timeZone, language }: TimeContext,
  impliedTime = END_OF_DAY,
): string {
  const date = getSiteDate(instant, timeZone);
  const today = getSiteDate(now, timeZone);
  const time = getSiteTime(instant, timeZone);
  if (date === today) return formatTimeOfDay(time, language);
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'dayMonthYear';
  const dateText = formatDate(date, style, language);
  return time === impliedTime
    ? dateText
    : joinWithCommas([dateText, formatTimeOfDay(time, language)], language);
}

export function formatStart(startAt: Instant, context: TimeContext): string {
  return formatMoment(startAt, context, START_OF_DAY);
}

export function describeSchedule(schedule: Schedule, context: TimeContext): string {
  const status = getScheduleStatus(schedule, context.now);
  const moment =
    status === 'scheduled'
      ? formatStart(schedule.startAt, context)
      : formatMoment(schedule.endAt, context);
  return createTranslator(context.language)(`common.schedule.caption.${status}`, { moment });
}
