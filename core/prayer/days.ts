/** Conversion of a schedule's wall-clock times to instants. */
import { addDays, getSiteTime, getWeekday, MINUTE_MS, toInstant } from '../time/site-time';
import type {
  DayEntries,
  Prayer,
  PrayerDay,
  PrayerEntry,
  PrayerSchedule,
  TimeEntry,
  TimeKey,
} from './types';
import { TIME_KEYS } from './types';

const FRIDAY = 5;
/** A fixed iqamah time further than this after the azan is in fact before the next day's azan. */
const MAX_FIXED_IQAMAH_DELAY_MS = 6 * 60 * MINUTE_MS;

/** Memoizes a function of a schedule and a date for as long as the schedule is referenced. */
export function cacheByDate<T>(
  compute: (schedule: PrayerSchedule, date: string) => T,
): (schedule: PrayerSchedule, date: string) => T {
  const caches = new WeakMap<PrayerSchedule, Map<string, T>>();
  return (schedule, date) => {
    const cache = caches.get(schedule) ?? new Map<string, T>();
    caches.set(schedule, cache);
    if (!cache.has(date)) cache.set(date, compute(schedule, date));
    return cache.get(date) as T;
  };
}

export function isFriday(date: string): boolean {
  return getWeekday(date) === FRIDAY;
}

export function findDay(schedule: PrayerSchedule, date: string): PrayerDay | undefined {
  return schedule.days.find((day) => day.date === date);
}

/** At high latitudes an evening time can follow midnight, and a morning time can precede it. */
function getCalendarDate(day: PrayerDay, key: TimeKey): string {
  const isAfternoonKey = TIME_KEYS.indexOf(key) > TIME_KEYS.indexOf('zohor');
  if (isAfternoonKey) return day[key] < day.zohor ? addDays(day.date, 1) : day.date;
  return day[key] > day.zohor && day[key] > day.asar ? addDays(day.date, -1) : day.date;
}

function buildTimeEntry<Key extends TimeKey>(
  { timeZone }: PrayerSchedule,
  day: PrayerDay,
  key: Key,
): TimeEntry<Key> {
  const at = toInstant(getCalendarDate(day, key), day[key], timeZone);
  return { key, label: key, date: day.date, time: day[key], at };
}

function getIqamahInstant({ settings, timeZone }: PrayerSchedule, azan: TimeEntry<Prayer>): number {
  const fixedTime = settings.iqamahFixedTimes[azan.key];
  const fixedInstant = fixedTime
    ? [azan.date, addDays(azan.date, 1)]
        .map((date) => toInstant(date, fixedTime, timeZone))
        .find((instant) => instant >= azan.at && instant - azan.at <= MAX_FIXED_IQAMAH_DELAY_MS)
    : undefined;
  return fixedInstant ?? azan.at + settings.iqamahMin[azan.key] * MINUTE_MS;
}

function buildPrayerEntry(schedule: PrayerSchedule, day: PrayerDay, key: Prayer): PrayerEntry {
  const azan = buildTimeEntry(schedule, day, key);
  if (key === 'zohor' && schedule.settings.jumaatEnabled && isFriday(day.date)) {
    return { ...azan, label: 'jumaat', iqamah: null };
  }
  const at = getIqamahInstant(schedule, azan);
  return { ...azan, iqamah: { at, time: getSiteTime(at, schedule.timeZone) } };
}

/** Returns null for a date without prayer times. */
export const getDayEntries = cacheByDate((schedule, date): DayEntries | null => {
  const day = findDay(schedule, date);
  if (!day) return null;
  return {
    imsak: buildTimeEntry(schedule, day, 'imsak'),
    subuh: buildPrayerEntry(schedule, day, 'subuh'),
    syuruk: buildTimeEntry(schedule, day, 'syuruk'),
    isyraq: buildTimeEntry(schedule, day, 'isyraq'),
    dhuha: buildTimeEntry(schedule, day, 'dhuha'),
    zohor: buildPrayerEntry(schedule, day, 'zohor'),
    asar: buildPrayerEntry(schedule, day, 'asar'),
    maghrib: buildPrayerEntry(schedule, day, 'maghrib'),
    isyak: buildPrayerEntry(schedule, day, 'isyak'),
  };
});

/** Returns the days before, on and after date that have times. Their events can fall on date. */
export const listSurroundingDays = cacheByDate((schedule, date): DayEntries[] =>
  [addDays(date, -1), date, addDays(date, 1)].flatMap((day) => getDayEntries(schedule, day) ?? []),
);
