import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildPrayerDay, buildPrayerSchedule } from './test-fixtures';
import { addDays, DAY_MS, getSiteTime, getWeekday, MINUTE_MS } from '../time/site-time';
import { getPhase } from './phase';
import { type Prayer, PRAYERS, type PrayerSettings } from './types';

/** The yearly mean in UTC hours, and the hours that midsummer adds to it. */
type Curves = Record<Prayer, [number, number]>;

// prettier-ignore
const SITES: [string, Curves][] = [
  ['Asia/Kuala_Lumpur', {
    subuh: [-2, -0.2], zohor: [5.3, 0.1], asar: [8.6, 0.1], maghrib: [11.3, 0.2], isyak: [12.6, 0.2],
  }],
  // Isha passes local midnight in summer.
  ['Europe/London', {
    subuh: [3.8, -2.3], zohor: [12.1, 0], asar: [15, 1.3], maghrib: [18.2, 2.2], isyak: [20.8, 2.8],
  }],
];

const DATES = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));

const settingsArbitrary = fc.record({
  offset: fc.integer({ min: 0, max: 45 }),
  preAzanMin: fc.integer({ min: 0, max: 10 }),
  azanMin: fc.integer({ min: 1, max: 10 }),
  prayerMin: fc.integer({ min: 1, max: 15 }),
});

function getAzanInstant(curves: Curves, prayer: Prayer, dayIndex: number): number {
  const [meanHours, amplitudeHours] = curves[prayer];
  const hours = meanHours + amplitudeHours * Math.cos((2 * Math.PI * (dayIndex - 171)) / 365);
  return Date.UTC(2027, 0, 1 + dayIndex) + Math.round(hours * 60) * MINUTE_MS;
}

/** Lays out each prayer's phases from its UTC instant, with no time zone conversion. */
function buildExpectedPhases(curves: Curves, settings: PrayerSettings): Map<number, string> {
  const phases = new Map<number, string>();
  for (const [dayIndex, date] of DATES.entries()) {
    for (const prayer of PRAYERS) {
      const offset = settings.iqamahMin[prayer];
      const isJumaat = prayer === 'zohor' && getWeekday(date) === 5;
      const azanMin = isJumaat ? settings.azanMin : Math.max(1, Math.min(settings.azanMin, offset));
      const minutes: string[] = [
        ...Array(settings.preAzanMin).fill('pre_azan'),
        ...Array(azanMin).fill('azan'),
        ...(isJumaat
          ? Array(settings.khutbahMin).fill('khutbah')
          : Array(Math.max(0, offset - azanMin)).fill('iqamah_countdown')),
        ...Array(settings.prayerMin).fill('prayer'),
      ];
      const start = getAzanInstant(curves, prayer, dayIndex) - settings.preAzanMin * MINUTE_MS;
      minutes.forEach((name, index) => phases.set(start + index * MINUTE_MS, name));
    }
  }
  return phases;
}

test.each(SITES)('every minute of a year in %s has the expected phase', (timeZone, curves) => {
  const days = DATES.map((date, dayIndex) => {
    const times = PRAYERS.map((prayer) => [
      prayer,
      getSiteTime(getAzanInstant(curves, prayer, dayIndex), timeZone),
    ]);
    return buildPrayerDay(date, Object.fromEntries(times));
  });

  const property = fc.property(settingsArbitrary, ({ offset, ...durations }) => {
    const iqamahMin = { subuh: offset, zohor: offset, asar: 0, maghrib: offset, isyak: offset };
    const schedule = buildPrayerSchedule({ timeZone, days }, { iqamahMin, ...durations });
    const expectedPhases = buildExpectedPhases(curves, schedule.settings);
    const wrongMinutes = [];
    for (let now = Date.UTC(2027, 0, 1) - DAY_MS; now < Date.UTC(2028, 0, 2); now += MINUTE_MS) {
      const expected = expectedPhases.get(now) ?? 'normal';
      if (getPhase(schedule, now).name !== expected) wrongMinutes.push(new Date(now));
    }
    expect(wrongMinutes.slice(0, 5)).toEqual([]);
  });

  fc.assert(property, { seed: 2027, numRuns: 2, endOnFailure: true });
});
