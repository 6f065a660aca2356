import { formatDate, formatTimeOfDay } from '@core/time/format';
import { getSiteDate, getSiteTime } from '@core/time/site-time';

import type { TimeContext } from '@/lib/schedule';

/** Always includes the date and the year, because choosing the wrong snapshot loses data. */
export function formatSnapshotTime(instant: string, { timeZone, language }: TimeContext): string {
  const date = formatDate(getSiteDate(instant, timeZone), 'dayMonthYear', language);
  return `${date} · ${formatTimeOfDay(getSiteTime(instant, timeZone), language)}`;
}
