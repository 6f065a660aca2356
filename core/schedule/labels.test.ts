import { expect, test } from 'vitest';

import { formatActivityStart, formatDaysRemaining, getSessionTitle } from './labels';
import type { Kitab } from './types';

const kitab = { title: 'Riyadhus Salihin' } as Kitab;

test.each([
  [{ topic: 'Adab', kitab }, 'Adab'],
  [{ topic: '', kitab }, 'Riyadhus Salihin'],
  [{ topic: '', kitab: null }, 'Kuliah Maghrib'],
])('the title of %o is %s', (fields, expected) => {
  expect(getSessionTitle({ ...fields, afterPrayer: 'maghrib' }, 'ms')).toBe(expected);
});

test('a site abroad names the prayer in English', () => {
  expect(formatActivityStart('isyak', null, 'ms', true)).toBe('Selepas Isha');
});

test.each([
  [0, 'ms', 'Hari ini'],
  [1, 'en', 'Tomorrow'],
  [12, 'ms', '12 hari lagi'],
  [2, 'ar', 'بعد يومين'],
  [10, 'ar', 'بعد 10 أيام'],
  [11, 'ar', 'بعد 11 يومًا'],
  [100, 'ar', 'بعد 100 يوم'],
] as const)('%i days remaining in %s is %s', (dayCount, language, expected) => {
  expect(formatDaysRemaining(dayCount, language)).toBe(expected);
});
