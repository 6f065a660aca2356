import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime, MINUTE_MS } from '@core/time/site-time';

import type { TimeContext } from './schedule';
import { createTranslator } from './translator';

const DAYLIGHT_HOURS = { start: '06:00', end: '19:00' };

function getWallClockMs(now: number, timeZone: string): number {
  return Date.parse(`${getSiteDate(now, timeZone)}T${getSiteTime(now, timeZone)}Z`);
}

function describeDifference(minuteCount: number, { language }: TimeContext): string {
  const t = createTranslator(language);
  if (minuteCount === 0) return t('content.worldClocks.sameTime');
  const [hours, minutes] = [Math.floor(Math.abs(minuteCount) / 60), Math.abs(minuteCount) % 60];
  const parts = [
    hours > 0 && t('content.worldClocks.hours', { count: hours }),
    minutes > 0 && t('content.worldClocks.minutes', { count: minutes }),
  ];
  const duration = parts.filter(Boolean).join(' ');
  return t(minuteCount > 0 ? 'content.worldClocks.ahead' : 'content.worldClocks.behind', {
    duration,
  });
}

/** Describes the time in clockTimeZone, and how it differs from the site's. */
export function describeWorldTime(clockTimeZone: string, context: TimeContext) {
  const { now, timeZone, language } = context;
  const time = getSiteTime(now, clockTimeZone);
  const differenceMs = getWallClockMs(now, clockTimeZone) - getWallClockMs(now, timeZone);
  return {
    time: formatTimeOfDay(time, language),
    weekday: formatDate(getSiteDate(now, clockTimeZone), 'weekday', language),
    difference: describeDifference(differenceMs / MINUTE_MS, context),
    isDaylight: time >= DAYLIGHT_HOURS.start && time < DAYLIGHT_HOURS.end,
  };
}
