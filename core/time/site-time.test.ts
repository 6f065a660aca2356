import { expect, onTestFinished, test, vi } from 'vitest';

import { addDays, getSiteDate, getSiteTime, toInstant } from './site-time';

test('the site date follows the site time zone', () => {
  expect(getSiteDate('2027-01-10T16:00:00Z', 'Asia/Kuala_Lumpur')).toBe('2027-01-11');
});

test('a time zone that the system lists only by its former name is converted', () => {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone.');
    return new DateTimeFormat(locale, options);
  });
  onTestFinished(() => spy.mockRestore());

  expect(getSiteTime('2027-01-10T00:00:00Z', 'Asia/Kolkata')).toBe('05:30');
});

test('midnight is hour 00', () => {
  expect(getSiteTime('2027-01-10T16:05:00Z', 'Asia/Kuala_Lumpur')).toBe('00:05');
});

test.each([
  ['Asia/Kuala_Lumpur', '2027-01-10', '06:11', '2027-01-09T22:11:00Z'],
  ['Europe/London', '2027-03-28', '00:30', '2027-03-28T00:30:00Z'],
  ['Europe/London', '2027-03-28', '01:30', '2027-03-28T01:30:00Z'],
  ['Europe/London', '2027-03-28', '05:00', '2027-03-28T04:00:00Z'],
  ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30:00Z'],
  ['Europe/London', '2027-10-31', '05:00', '2027-10-31T05:00:00Z'],
])('%s %s %s is the instant %s', (timeZone, date, time, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(Date.parse(expected));
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
