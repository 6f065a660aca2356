import { expect, test } from 'vitest';

import { getChartScale } from './chart-scale';
import { getCurrency } from './currencies';

test.each([
  [0, 2, 'ones'],
  [75_000, 800, 'ones'],
  [800_000, 8, 'thousands'],
  [800_001, 10, 'thousands'],
  [250_000_000, 3, 'millions'],
])('%i sen gets an axis up to %i %s', (maxSen, topValue, unit) => {
  expect(getChartScale(maxSen, getCurrency('MYR'))).toMatchObject({ topValue, unit });
});
