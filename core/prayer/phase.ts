/** The TV's phase as a pure function of the time, so that a restart lands in the right phase. */
import { addDays, getSiteDate, MINUTE_MS } from '../time/site-time';
import { cacheByDate, listSurroundingDays } from './days';
import { isFastingDay } from './hijri';
import type { Phase, PrayerEntry, PrayerSchedule, TimedPhase } from './types';
import { PRAYERS } from './types';

/** A fixed iqamah can be hours after the azan. Slides resume until this long before it. */
const MAX_COUNTDOWN_MS = 60 * MINUTE_MS;

function listPrayerPhases(schedule: PrayerSchedule, prayer: PrayerEntry): TimedPhase[] {
  const { azanMin, khutbahMin, prayerMin, tarawihMin } = schedule.settings;
  const iqamahDelay = prayer.iqamah ? prayer.iqamah.at - prayer.at : Infinity;
  const azanEnd = prayer.at + Math.max(MINUTE_MS, Math.min(azanMin * MINUTE_MS, iqamahDelay));
  const prayerStart = Math.max(azanEnd, prayer.iqamah?.at ?? azanEnd + khutbahMin * MINUTE_MS);
  const prayerEnd = prayerStart + prayerMin * MINUTE_MS;
  const countdownStart = Math.max(azanEnd, prayerStart - MAX_COUNTDOWN_MS);
  const phases: TimedPhase[] = [
    { name: 'azan', prayer, startAt: prayer.at, endAt: azanEnd },
    prayer.iqamah
      ? { name: 'iqamah_countdown', prayer, startAt: countdownStart, endAt: prayerStart }
      : { name: 'khutbah', prayer, startAt: azanEnd, endAt: prayerStart },
    { name: 'prayer', label: prayer.label, startAt: prayerStart, endAt: prayerEnd },
  ];
  // Tarawih is prayed on the night before each fast.
  if (prayer.key === 'isyak' && isFastingDay(schedule, addDays(prayer.date, 1))) {
    const endAt = prayerEnd + tarawihMin * MINUTE_MS;
    phases.push({ name: 'prayer', label: 'tarawih', startAt: prayerEnd, endAt });
  }
  return phases;
}

export function listManualPhases({ manualPrayers }: PrayerSchedule): TimedPhase[] {
  return manualPrayers.map(({ kind, startAt, endAt }) => ({
    name: 'prayer',
    label: kind,
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
  }));
}

/** Returns the phases that can be active on date. Where two overlap, the earlier item wins. */
const listPhasesByPriority = cacheByDate((schedule, date): TimedPhase[] => {
  const latestFirst = listSurroundingDays(schedule, date)
    .flatMap((day) => PRAYERS.map((key) => day[key]))
    .reverse();
  const dailyPhases = latestFirst.flatMap((prayer) => listPrayerPhases(schedule, prayer));
  const notices = latestFirst.map((prayer): TimedPhase => {
    const startAt = prayer.at - schedule.settings.preAzanMin * MINUTE_MS;
    return { name: 'pre_azan', prayer, startAt, endAt: prayer.at };
  });
  return [
    ...dailyPhases.filter(({ name }) => name === 'azan'),
    ...listManualPhases(schedule),
    ...dailyPhases.filter(({ name }) => name !== 'azan'),
    ...notices,
  ];
});

export function isActivePhase({ startAt, endAt }: TimedPhase, now: number): boolean {
  return startAt <= now && now < endAt;
}

export function getPhase(schedule: PrayerSchedule, now: number): Phase {
  const phases = listPhasesByPriority(schedule, getSiteDate(now, schedule.timeZone));
  return phases.find((phase) => isActivePhase(phase, now)) ?? { name: 'normal' };
}

/** True in the phases that replace and silence slides, video and the ticker. */
export function isFullScreenPhase({ name }: Phase): boolean {
  return name !== 'normal' && name !== 'pre_azan';
}
