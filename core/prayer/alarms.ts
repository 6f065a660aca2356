import { getSiteDate, SECOND_MS } from '../time/site-time';
import { cacheByDate, listSurroundingDays } from './days';
import { isActivePhase, listManualPhases } from './phase';
import type { AlarmEvent, DayEntries, PrayerSchedule } from './types';
import { PRAYERS } from './types';

/** An alarm that a clock correction or a stalled page skipped by more than this stays silent. */
const MAX_ALARM_DELAY_MS = 5 * SECOND_MS;

interface Alarm {
  event: AlarmEvent;
  at: number;
  /** A built-in sound's name or an uploaded sound's id. */
  soundId: string;
}

/** Where two events coincide, the earlier item is the one that sounds. */
function listDayEvents(day: DayEntries): Omit<Alarm, 'soundId'>[] {
  const prayers = PRAYERS.map((key) => day[key]);
  return [
    ...prayers.map(({ at }) => ({ event: 'azan' as const, at })),
    ...prayers.flatMap(({ iqamah }) => (iqamah ? { event: 'iqamah' as const, at: iqamah.at } : [])),
    ...(['dhuha', 'isyraq', 'syuruk'] as const).map((event) => ({ event, at: day[event].at })),
  ];
}

const listAlarms = cacheByDate((schedule, date): Alarm[] => {
  const manualPhases = listManualPhases(schedule);
  const isDuringManualPrayer = (at: number) =>
    manualPhases.some((phase) => isActivePhase(phase, at));
  return listSurroundingDays(schedule, date)
    .flatMap(listDayEvents)
    .map((event) => ({ ...event, soundId: schedule.settings.alarms[event.event] }))
    .filter(({ soundId }) => soundId !== 'none')
    .filter(({ event, at }) => event === 'azan' || !isDuringManualPrayer(at));
});

/** Returns the alarm whose time is after previousNow and has just been reached. */
export function findDueAlarm(
  schedule: PrayerSchedule,
  previousNow: number,
  now: number,
): Alarm | null {
  const earliest = Math.max(previousNow, now - MAX_ALARM_DELAY_MS);
  const alarms = listAlarms(schedule, getSiteDate(now, schedule.timeZone));
  return alarms.find(({ at }) => at > earliest && at <= now) ?? null;
}
