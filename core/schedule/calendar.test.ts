import { expect, test } from 'vitest';

import {
  getMonthRange,
  getWeekdayOrdinal,
  getWeekStart,
  isLastWeekdayOfMonth,
  listMonthWeeks,
  shiftMonth,
} from './calendar';

test.each([
  ['2027-01-10', '2027-01-04'],
  ['2027-01-11', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test('shifting a month crosses the year', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2027-02', 4, '2027-02-01'],
  ['2027-01', 5, '2026-12-28'],
  ['2027-05', 6, '2027-04-26'],
])('%s spans %i weeks from %s', (yearMonth, weekCount, firstDate) => {
  const weeks = listMonthWeeks(yearMonth);

  expect([weeks.length, weeks[0]?.[0]]).toEqual([weekCount, firstDate]);
});

test.each([
  ['2027-01-21', 3, false],
  ['2027-01-22', 4, false],
  ['2027-01-25', 4, true],
  ['2027-01-29', 5, true],
])('%s is occurrence %i of its weekday (last: %s)', (date, ordinal, isLast) => {
  expect([getWeekdayOrdinal(date), isLastWeekdayOfMonth(date)]).toEqual([ordinal, isLast]);
});
