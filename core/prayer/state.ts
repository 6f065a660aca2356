/** What a prayer timetable shows at an instant. */
import { getSiteDate } from '../time/site-time';
import { getDayEntries, listSurroundingDays } from './days';
import { getHijriDate, isFastingDay } from './hijri';
import { getPhase } from './phase';
import type { DayEntries, HijriDate, Phase, PrayerEntry, PrayerSchedule, TimeEntry } from './types';
import { PRAYERS } from './types';

export interface PrayerState {
  phase: Phase;
  /** Null when today has no times. After Isyak, imsak and subuh are tomorrow's. */
  times: DayEntries | null;
  next: PrayerEntry | null;
  hijriDate: HijriDate | null;
  /** In Ramadan, the coming imsak, or the coming maghrib once the fast has begun. */
  fastBoundary: TimeEntry | null;
}

export function getNextPrayer(schedule: PrayerSchedule, now: number): PrayerEntry | null {
  const today = getSiteDate(now, schedule.timeZone);
  const next = listSurroundingDays(schedule, today)
    .flatMap((day) => PRAYERS.map((key) => day[key]))
    .find(({ at }) => at > now);
  const skipsToday = next && next.date > today && !getDayEntries(schedule, today);
  return next && !skipsToday ? next : null;
}

function getDisplayedTimes(
  schedule: PrayerSchedule,
  today: string,
  next: PrayerEntry | null,
): DayEntries | null {
  const todayEntries = getDayEntries(schedule, today);
  const nextEntries = next && getDayEntries(schedule, next.date);
  if (!todayEntries || !next || !nextEntries) return todayEntries;
  if (next.date > today) return { ...todayEntries, imsak: nextEntries.imsak, subuh: next };
  return { ...todayEntries, [next.key]: next };
}

function getFastBoundary(schedule: PrayerSchedule, today: string, now: number): TimeEntry | null {
  const boundary = listSurroundingDays(schedule, today)
    .flatMap(({ imsak, maghrib }): TimeEntry[] => [imsak, maghrib])
    .find(({ at }) => at > now);
  return boundary && isFastingDay(schedule, boundary.date) ? boundary : null;
}

export function getPrayerState(schedule: PrayerSchedule, now: number): PrayerState {
  const today = getSiteDate(now, schedule.timeZone);
  const next = getNextPrayer(schedule, now);
  const times = getDisplayedTimes(schedule, today, next);
  return {
    phase: getPhase(schedule, now),
    times,
    next,
    hijriDate: getHijriDate(schedule, now),
    fastBoundary: times && getFastBoundary(schedule, today, now),
  };
}

/** Returns the prayer whose iqamah is awaited, or else the next prayer. */
export function getAwaitedPrayer({ phase, next }: PrayerState): PrayerEntry | null {
  const isAfterAzan = phase.name === 'azan' || phase.name === 'iqamah_countdown';
  return isAfterAzan && phase.prayer.iqamah ? phase.prayer : next;
}
