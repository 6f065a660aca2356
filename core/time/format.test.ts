import { expect, test } from 'vitest';

import { formatDate, formatTimeOfDay } from './format';

test.each([
  ['ms', 'Ahad, 10 Januari 2027'],
  ['en', 'Sunday, 10 January 2027'],
  ['ar', 'الأحد 10 يناير 2027'],
] as const)('a full date in %s', (language, expected) => {
  expect(formatDate('2027-01-10', 'full', language)).toBe(expected);
});

test.each(['dayMonth', 'monthYear'] as const)('August is Ogos in the Malay style %s', (style) => {
  expect(formatDate('2027-08-31', style, 'ms').split(' ')).toContain('Ogos');
});

test.each([
  ['06:11', '6:11 pagi'],
  ['12:00', '12:00 tengah hari'],
  ['16:46', '4:46 petang'],
  ['23:59', '11:59 malam'],
])('%s in Malay is %s', (time, expected) => {
  expect(formatTimeOfDay(time, 'ms')).toBe(expected);
});
