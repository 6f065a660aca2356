import { expect, test } from 'vitest';

import {
  buildPrayerDay,
  buildPrayerSchedule,
  buildPrayerSettings,
  parseMalaysianTime,
} from './test-fixtures';
import { formatCountdown } from './countdown';
import { getPhase } from './phase';
import type { PrayerSchedule } from './types';

const { iqamahMin, iqamahFixedTimes } = buildPrayerSettings();

function getPhaseAt(schedule: PrayerSchedule, time: string) {
  return getPhase(schedule, parseMalaysianTime(time));
}

function getCountdown(schedule: PrayerSchedule, now: number): string | undefined {
  const phase = getPhase(schedule, now);
  return phase.name === 'iqamah_countdown' ? formatCountdown(phase.endAt, now) : undefined;
}

test.each([
  ['13:14:59', 'normal'],
  ['13:15:00', 'pre_azan'],
  ['13:20:00', 'azan'],
  ['13:23:00', 'iqamah_countdown'],
  ['13:30:00', 'prayer'],
  ['13:40:00', 'normal'],
])('with Zohor at 13:20, the phase at %s is %s', (time, expected) => {
  expect(getPhaseAt(buildPrayerSchedule(), `2027-01-10 ${time}`).name).toBe(expected);
});

test('a start 4 minutes after Zohor counts down from 06:00', () => {
  expect(getCountdown(buildPrayerSchedule(), parseMalaysianTime('2027-01-10 13:24'))).toBe('06:00');
});

test('a start 15 minutes after the azan shows no azan screen', () => {
  expect(getPhaseAt(buildPrayerSchedule(), '2027-01-10 13:35').name).toBe('prayer');
});

test('the countdown crosses midnight', () => {
  const days = [buildPrayerDay('2027-01-10', { isyak: '23:50' })];
  const schedule = buildPrayerSchedule({ days }, { iqamahMin: { ...iqamahMin, isyak: 15 } });

  expect(getCountdown(schedule, parseMalaysianTime('2027-01-11 00:02'))).toBe('03:00');
});

test('an offset of 0 still shows the azan for a minute', () => {
  const schedule = buildPrayerSchedule({}, { iqamahMin: { ...iqamahMin, zohor: 0 } });

  expect(getPhaseAt(schedule, '2027-01-10 13:20:59').name).toBe('azan');
  expect(getPhaseAt(schedule, '2027-01-10 13:21:00').name).toBe('prayer');
});

test.each([
  ['2027-03-28', '2027-03-28T05:14:00Z'],
  ['2027-10-31', '2027-10-31T06:14:00Z'],
])('the Subuh countdown in London is right on the clock change of %s', (date, now) => {
  const schedule = buildPrayerSchedule({ timeZone: 'Europe/London', days: [buildPrayerDay(date)] });

  expect(getCountdown(schedule, Date.parse(now))).toBe('06:00');
});

test.each([
  ['13:45', '21:00'],
  ['13:00', '06:00'],
])('with a fixed Zohor iqamah at %s, the countdown at 13:24 is %s', (zohor, expected) => {
  const schedule = buildPrayerSchedule({}, { iqamahFixedTimes: { ...iqamahFixedTimes, zohor } });

  expect(getCountdown(schedule, parseMalaysianTime('2027-01-10 13:24'))).toBe(expected);
});

test('slides resume while a fixed iqamah is over an hour away', () => {
  const schedule = buildPrayerSchedule(
    {},
    { iqamahFixedTimes: { ...iqamahFixedTimes, zohor: '15:00' } },
  );

  expect(getPhaseAt(schedule, '2027-01-10 13:30').name).toBe('normal');
});

test.each([
  [true, '13:25', 'khutbah'],
  [true, '14:08', 'prayer'],
  [false, '13:25', 'iqamah_countdown'],
])('on Friday with jumaatEnabled %s, the phase at %s is %s', (jumaatEnabled, time, expected) => {
  const schedule = buildPrayerSchedule({}, { jumaatEnabled });

  expect(getPhaseAt(schedule, `2027-01-15 ${time}`).name).toBe(expected);
});

test.each([
  ['the eve of Ramadan', '1448-08-29', '1448-09-01', 'prayer'],
  ['the eve of Syawal', '1448-09-30', '1448-10-01', 'normal'],
])('an hour after Isyak on %s follows tarawih', (_, today, tomorrow, expected) => {
  const days = [
    buildPrayerDay('2027-01-10', { hijriDate: today }),
    buildPrayerDay('2027-01-11', { hijriDate: tomorrow }),
  ];
  const schedule = buildPrayerSchedule({ days }, { tarawihMin: 60 });

  expect(getPhaseAt(schedule, '2027-01-10 21:35').name).toBe(expected);
});

test.each([
  ['13:05', { name: 'prayer', label: 'jenazah' }],
  ['13:21', { name: 'azan' }],
])('only the azan interrupts a manual prayer: %s', (time, expected) => {
  const interval = { startAt: '2027-01-10T05:00:00Z', endAt: '2027-01-10T05:30:00Z' };
  const manualPrayer = { id: '1', version: 1, createdAt: '', kind: 'jenazah' as const };
  const schedule = buildPrayerSchedule({ manualPrayers: [{ ...manualPrayer, ...interval }] });

  expect(getPhaseAt(schedule, `2027-01-10 ${time}`)).toMatchObject(expected);
});
