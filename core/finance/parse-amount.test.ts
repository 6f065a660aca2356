import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { CURRENCIES, getCurrency } from './currencies';
import { formatMoney, formatPlainAmount } from './money';
import { parseAmount } from './parse-amount';

const RINGGIT = getCurrency('MYR');

test.each([
  ['1,234.50', 123_450],
  ['RM 1234.5', 123_450],
  ['rm1234', 123_400],
  ['1234.50 MYR', 123_450],
  ['1234,5', 123_450],
  ['1.234,50', 123_450],
  ['1\u202f234,50', 123_450],
  ['1,234,567', 123_456_700],
  ['١٢٣٤٫٥٠', 123_450],
  ['١٬٢٣٤٫٥', 123_450],
  ['١٬٢٣٤', 123_400],
  ['١٢،٥', 1250],
  ['۱۲۳۴.۵', 123_450],
  ['\u200f 19.99 ', 1999],
  ['.5', 50],
  ['12.', 1200],
  ['0', 0],
])('%s is read as %i sen', (input, amountSen) => {
  expect(parseAmount(input, RINGGIT)).toEqual({ amountSen });
});

test.each([
  ['', 'empty'],
  ['RM', 'empty'],
  ['-5', 'negative'],
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['1234.567', 'tooPrecise'],
  ['0.500', 'tooPrecise'],
  ['12,34.50', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1,234,50', 'malformed'],
  ['12 50', 'malformed'],
  ['1e3', 'malformed'],
  ['$12', 'malformed'],
  ['.', 'malformed'],
])('%j is refused as %s', (input, error) => {
  expect(parseAmount(input, RINGGIT)).toEqual({ error });
});

test('a point before three digits is a fraction in a three-digit currency', () => {
  expect(parseAmount('1.250', getCurrency('KWD'))).toEqual({ amountSen: 1250 });
});

test('a formatted amount is read back exactly or refused as ambiguous', () => {
  const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 999_999_999_999 }));
  const property = fc.property(amounts, fc.constantFrom(...CURRENCIES), (amountSen, currency) => {
    const isAmbiguous = currency.fractionDigits === 0 && amountSen >= 1000 && amountSen < 1e6;

    expect(parseAmount(formatPlainAmount(amountSen, currency), currency)).toEqual({ amountSen });
    expect(parseAmount(formatMoney(amountSen, currency), currency)).toEqual(
      isAmbiguous ? { error: 'ambiguous' } : { amountSen },
    );
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('an accepted text keeps every digit that was typed', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789,. -'), maxLength: 14 });
  const trimZeros = (digits: string) => digits.replace(/^0+|0+$/g, '');
  const property = fc.property(texts, (text) => {
    const parsed = parseAmount(text, RINGGIT);
    fc.pre('amountSen' in parsed);

    expect(trimZeros(String(parsed.amountSen))).toBe(trimZeros(text.replace(/\D/g, '')));
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
