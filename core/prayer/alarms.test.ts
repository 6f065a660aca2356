import { expect, test } from 'vitest';

import {
  buildPrayerDay,
  buildPrayerSchedule,
  buildPrayerSettings,
  parseMalaysianTime,
} from './test-fixtures';
import { findDueAlarm } from './alarms';
import type { PrayerSchedule } from './types';

const { alarms, iqamahMin } = buildPrayerSettings();

function findDueEvent(schedule: PrayerSchedule, previousTime: string, time: string) {
  const previousNow = parseMalaysianTime(`2027-01-10 ${previousTime}`);
  return findDueAlarm(schedule, previousNow, parseMalaysianTime(`2027-01-10 ${time}`))?.event;
}

test.each([
  ['the second of the azan', '13:19:59', '13:20:00', 'azan'],
  ['the second of the iqamah', '13:29:59', '13:30:00', 'iqamah'],
  ['the second after the azan', '13:20:00', '13:20:01', undefined],
  ['a start 4 minutes after the azan', '13:24:00', '13:24:00', undefined],
  ['a clock correction past the azan', '13:00:00', '13:21:00', undefined],
  ['a silenced syuruk', '07:19:59', '07:20:00', undefined],
])('the alarm at %s', (_, previousTime, time, expected) => {
  expect(findDueEvent(buildPrayerSchedule(), previousTime, time)).toBe(expected);
});

test('an iqamah offset of 0 sounds the azan', () => {
  const schedule = buildPrayerSchedule({}, { iqamahMin: { ...iqamahMin, zohor: 0 } });

  expect(findDueEvent(schedule, '13:19:59', '13:20:00')).toBe('azan');
});

test.each([
  ['drum', 'dhuha'],
  ['none', 'isyraq'],
])('isyraq and a coinciding dhuha with sound %s give one alarm, %s', (dhuha, expected) => {
  const schedule = buildPrayerSchedule(
    { days: [buildPrayerDay('2027-01-10', { isyraq: '07:45' })] },
    { alarms: { ...alarms, isyraq: 'soft', dhuha } },
  );

  expect(findDueEvent(schedule, '07:44:59', '07:45:00')).toBe(expected);
});

test('dhuha is silent during solat raya', () => {
  const interval = { startAt: '2027-01-09T23:30:00Z', endAt: '2027-01-10T00:30:00Z' };
  const schedule = buildPrayerSchedule(
    { manualPrayers: [{ id: '1', version: 1, createdAt: '', kind: 'raya', ...interval }] },
    { alarms: { ...alarms, dhuha: 'soft' } },
  );

  expect(findDueEvent(schedule, '07:44:59', '07:45:00')).toBeUndefined();
});
