import { expect, test } from 'vitest';

import { findRamadanRange, formatHijriMonths } from './hijri-range';

test.each([
  ['1448-07-23', '1448-08-23', 'Rejab – Syaaban 1448'],
  ['1448-12-26', '1449-01-25', 'Zulhijah 1448 – Muharam 1449'],
  ['1448-09-01', '1448-09-28', 'Ramadan 1448'],
])('%s to %s is %s', (first, last, expected) => {
  expect(formatHijriMonths({ '2027-01-01': first, '2027-01-31': last }, 'ms')).toBe(expected);
});

test('a Ramadan in progress is not joined to the next one', () => {
  const hijriDates = {
    '2027-03-08': '1448-09-29',
    '2027-03-09': '1448-09-30',
    '2027-03-10': '1448-10-01',
    '2028-01-28': '1449-09-01',
  };

  expect(findRamadanRange(hijriDates)).toEqual({ from: '2027-03-08', to: '2027-03-09' });
});
