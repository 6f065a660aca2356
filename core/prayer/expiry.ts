import { countDaysBetween } from '../time/site-time';
import type { PrayerSchedule } from './types';

const WARNING_DAY_COUNT = 30;

/** Returns the days from today to the last date with times, or null if that is 30 or more. */
export function getExpiryDayCount(
  { firstMissingDate }: PrayerSchedule,
  today: string,
): number | null {
  if (firstMissingDate === null) return null;
  const dayCount = countDaysBetween(today, firstMissingDate) - 1;
  return dayCount < WARNING_DAY_COUNT ? dayCount : null;
}
