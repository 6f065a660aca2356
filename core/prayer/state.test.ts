import { expect, test } from 'vitest';

import { buildPrayerDay, buildPrayerSchedule, parseMalaysianTime } from './test-fixtures';
import { getExpiryDayCount } from './expiry';
import { formatHijriDate } from './hijri';
import { getPrayerName } from './names';
import { getPrayerState } from './state';
import type { PrayerDay, PrayerSettings } from './types';

function getStateAt(time: string, days: PrayerDay[], settings?: Partial<PrayerSettings>) {
  return getPrayerState(buildPrayerSchedule({ days }, settings), parseMalaysianTime(time));
}

const RAMADAN_EVE = [
  buildPrayerDay('2027-02-07', { hijriDate: '1448-08-29' }),
  buildPrayerDay('2027-02-08', { hijriDate: '1448-09-01', subuh: '06:11' }),
];

test("at 22:00 tomorrow's Subuh is next, with tomorrow's time", () => {
  const { next, times } = getStateAt('2027-02-07 22:00', RAMADAN_EVE);

  expect(next).toMatchObject({ key: 'subuh', date: '2027-02-08', time: '06:11' });
  expect(times?.subuh.time).toBe('06:11');
});

test('at 00:45 an Isha at 01:00 is next', () => {
  const days = [buildPrayerDay('2027-01-10', { isyak: '01:00' }), buildPrayerDay('2027-01-11')];

  expect(getStateAt('2027-01-11 00:45', days).next).toMatchObject({
    key: 'isyak',
    at: parseMalaysianTime('2027-01-11 01:00'),
  });
});

test('a date without data has no times and no next prayer', () => {
  const state = getStateAt('2027-02-06 12:00', RAMADAN_EVE);

  expect(state).toMatchObject({ times: null, next: null, fastBoundary: null });
});

test.each([
  [true, '19:19', '29 Syaaban 1448'],
  [true, '19:20', '1 Ramadan 1448'],
  [false, '19:20', '29 Syaaban 1448'],
])('with hijriChangesAtMaghrib %s, the date at %s is %s', (isEnabled, time, expected) => {
  const { hijriDate } = getStateAt(`2027-02-07 ${time}`, RAMADAN_EVE, {
    hijriChangesAtMaghrib: isEnabled,
  });

  expect(hijriDate && formatHijriDate(hijriDate, 'ms')).toBe(expected);
});

test.each([
  ['2027-02-07 15:00', undefined],
  ['2027-02-07 22:00', 'imsak'],
  ['2027-02-08 15:00', 'maghrib'],
])('the boundary of the fast at %s is %s', (time, expected) => {
  expect(getStateAt(time, RAMADAN_EVE).fastBoundary?.key).toBe(expected);
});

test('a site outside Malaysia has English prayer names in Malay text', () => {
  expect(getPrayerName('subuh', 'ms', true)).toBe('Fajr');
});

test.each([
  ['2027-02-10', null],
  ['2027-02-09', 29],
  ['2027-01-10', -1],
  [null, null],
])('with no times from %s, the warning on 10 January counts %s', (firstMissingDate, expected) => {
  expect(getExpiryDayCount(buildPrayerSchedule({ firstMissingDate }), '2027-01-10')).toBe(expected);
});
