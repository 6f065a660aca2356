/**
 * Conversion between instants and the site's wall clock.
 *
 * Dates are 'YYYY-MM-DD' and times are 'HH:mm'. Only numeric Intl.DateTimeFormat output is used,
 * because Hermes supports neither time zone offsets nor every locale.
 */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = Date | number | string;

// Hermes accepts only the names that the phone's system lists, and some systems lack these.
const EQUIVALENT_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    const equivalentTimeZone = EQUIVALENT_TIME_ZONES[timeZone];
    if (!equivalentTimeZone) throw error;
    return createFormatter(equivalentTimeZone);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Returns a Date whose UTC fields are the site's wall clock, to the minute. */
function toWallClock(instant: Instant, timeZone: string): Date {
  const fields = getFormatter(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // With hour12: false, some engines write midnight as hour 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function getSiteDate(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function getSiteTime(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).toISOString().slice(11, 16);
}

/** Returns epoch milliseconds. A repeated time is its first occurrence; a skipped one moves later. */
export function toInstant(date: string, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (instant: number) =>
    wallClock - (toWallClock(instant, timeZone).getTime() - instant);
  const isExact = (instant: number) => toWallClock(instant, timeZone).getTime() === wallClock;
  const withEarlierOffset = applyOffsetAt(wallClock - DAY_MS);
  if (isExact(withEarlierOffset)) return withEarlierOffset;
  const withLaterOffset = applyOffsetAt(wallClock + DAY_MS);
  return isExact(withLaterOffset) ? withLaterOffset : withEarlierOffset;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
