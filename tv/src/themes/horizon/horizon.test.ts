import { expect, test } from 'vitest';

import { HOUR_MS } from '@core/time/site-time';

import { getSkyPeriod } from './sky-period';
import { getSunX, MARKER_XS } from './sun-path';

const hours = { subuh: 6, syuruk: 7, dhuha: 7.5, zohor: 13, asar: 17, maghrib: 19, isyak: 20.5 };
const times = Object.fromEntries(
  Object.entries(hours).map(([key, hour]) => [key, { at: hour * HOUR_MS }]),
);

test('halfway between two prayers, the sun is halfway between their markers', () => {
  expect(getSunX(times, 15 * HOUR_MS)).toBe((MARKER_XS.zohor + MARKER_XS.asar) / 2);
});

test.each([
  [5, 'night'],
  [6.5, 'dawn'],
  [12, 'day'],
  [18.5, 'dusk'],
  [21, 'night'],
])('at hour %d the sky is %s', (hour, expected) => {
  expect(getSkyPeriod(times, hour * HOUR_MS)).toBe(expected);
});
