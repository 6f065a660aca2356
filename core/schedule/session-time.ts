/** When a kuliah session starts and ends, given the site's prayer times. */
import { getDayEntries } from '../prayer/days';
import type { PrayerSchedule } from '../prayer/types';
import { addDays, MINUTE_MS, toInstant } from '../time/site-time';
import type { KuliahSession } from './types';

/** Applies when no end time is given, except after Maghrib, where a session lasts until Isyak. */
const DEFAULT_DURATION_MS = 2 * 60 * MINUTE_MS;

type SessionTime = Pick<KuliahSession, 'date' | 'afterPrayer' | 'startTime' | 'endTime'>;

/** Epoch milliseconds. */
interface SessionInterval {
  startAt: number;
  endAt: number;
}

/** A session after a prayer counts from that prayer's time, or fills its day if that is unknown. */
export function getSessionInterval(
  { date, afterPrayer, startTime, endTime }: SessionTime,
  schedule: PrayerSchedule,
): SessionInterval {
  const { timeZone } = schedule;
  if (startTime) {
    const startAt = toInstant(date, startTime, timeZone);
    const endAt = endTime ? toInstant(date, endTime, timeZone) : startAt + DEFAULT_DURATION_MS;
    return { startAt, endAt };
  }
  const entries = getDayEntries(schedule, date);
  if (!entries || !afterPrayer) {
    return {
      startAt: toInstant(date, '00:00', timeZone),
      endAt: toInstant(addDays(date, 1), '00:00', timeZone),
    };
  }
  const startAt = entries[afterPrayer].at;
  const endAt = afterPrayer === 'maghrib' ? entries.isyak.at : startAt + DEFAULT_DURATION_MS;
  return { startAt, endAt };
}

/** Returns the sessions that have not ended at now, the earliest first. */
export function listRemainingSessions<Session extends SessionTime>(
  sessions: readonly Session[],
  schedule: PrayerSchedule,
  now: number,
): Session[] {
  return sessions
    .map((session) => ({ session, ...getSessionInterval(session, schedule) }))
    .filter(({ endAt }) => endAt > now)
    .sort((first, second) => first.startAt - second.startAt)
    .map(({ session }) => session);
}

export function isTakingPlace(session: Pick<KuliahSession, 'status' | 'isSuspended'>): boolean {
  return session.status === 'scheduled' && !session.isSuspended;
}

/** Returns the session that is in progress or starts next. */
export function findNextSession(
  sessions: readonly KuliahSession[],
  schedule: PrayerSchedule,
  now: number,
): KuliahSession | undefined {
  return listRemainingSessions(sessions.filter(isTakingPlace), schedule, now)[0];
}
