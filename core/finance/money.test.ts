import { expect, test } from 'vitest';

import { getCurrency } from './currencies';
import {
  formatAmount,
  formatDenomination,
  formatMoney,
  formatPlainAmount,
  formatSignedAmount,
} from './money';

const RINGGIT = getCurrency('MYR');

test.each([
  [0, '0.00'],
  [5, '0.05'],
  [99_999, '999.99'],
  [5_711_325, '57,113.25'],
  [123_456_789_012, '1,234,567,890.12'],
  [-44_000, '−440.00'],
])('%i sen is formatted as %s', (amountSen, expected) => {
  expect(formatAmount(amountSen, RINGGIT)).toBe(expected);
});

test.each([
  ['MYR', -123_450, '−RM1,234.50'],
  ['GBP', 123_450, '£1,234.50'],
  ['JPY', 123_450, '¥123,450'],
  ['KWD', 1_234_500, 'KWD\u00a01,234.500'],
  ['KES', 150, 'KES\u00a01.50'],
])('%s has its own symbol and fraction digits', (code, amountSen, expected) => {
  expect(formatMoney(amountSen, getCurrency(code))).toBe(expected);
});

test('only a non-zero signed amount has a sign', () => {
  const texts = [100, 0, -100].map((amountSen) => formatSignedAmount(amountSen, RINGGIT));

  expect(texts).toEqual(['+1.00', '0.00', '−1.00']);
});

test('only a coin keeps its fraction', () => {
  const texts = [10_000, 50].map((valueSen) => formatDenomination(valueSen, RINGGIT));

  expect(texts).toEqual(['RM100', 'RM0.50']);
});

test('a plain amount has an ASCII sign and no grouping', () => {
  expect(formatPlainAmount(-123_450, RINGGIT)).toBe('-1234.50');
});
