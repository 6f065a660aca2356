import { array, assert, constantFrom, integer, option, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { getContrast, mixColours } from './colour';
import { BASE_COLOURS } from './definitions';
import { getScrimOpacity, resolvePalette } from './palette';

const bases = Object.keys(BASE_COLOURS);
const anyColour = array(integer({ min: 0, max: 255 }), { minLength: 3, maxLength: 3 }).map(
  (channels) => `#${Buffer.from(channels).toString('hex')}`,
);
const anyChoice = record({
  background: option(anyColour),
  text: option(anyColour),
  accent: option(anyColour),
});
const options = { seed: 1, numRuns: 1000 };

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('#767676 on white has the published contrast of 4.54', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test.each(bases)('the own colours of %s need no correction', (base) => {
  expect(resolvePalette(base, {})).toMatchObject(BASE_COLOURS[base]);
});

test('a readable text colour is kept', () => {
  expect(resolvePalette('bar', { text: '#FFE9A6' }).text).toBe('#FFE9A6');
});

test('every text colour is readable on every background, whatever is chosen', () => {
  assert(
    property(constantFrom(...bases), anyChoice, (base, choice) => {
      const palette = resolvePalette(base, choice);
      for (const text of [palette.text, palette.textMuted, palette.label, palette.accentText]) {
        for (const background of [palette.background, palette.surface, palette.highlight]) {
          expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
        }
      }
      expect(getContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
    }),
    options,
  );
});

test('text is readable over any pixel of a background photo', () => {
  assert(
    property(constantFrom(...bases), anyChoice, anyColour, (base, choice, pixel) => {
      const palette = resolvePalette(base, choice);
      const composite = mixColours(pixel, palette.background, getScrimOpacity(palette));
      expect(getContrast(palette.text, composite)).toBeGreaterThanOrEqual(4.5);
    }),
    options,
  );
});
