import { assert, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { flattenTable } from '../../slides/parts/table';
import { buildFlapColumns, distributeFlaps, splitGraphemes, wrapText } from './flap-layout';

test('text wraps at spaces', () => {
  expect(wrapText('Ustaz Ahmad bin Ali', 11)).toEqual(['Ustaz Ahmad', 'bin Ali']);
});

test('wrapping loses no character and exceeds no line', () => {
  assert(
    property(string({ maxLength: 120 }), integer({ min: 5, max: 30 }), (text, lineLength) => {
      const lines = wrapText(text, lineLength);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(lineLength);
    }),
    { seed: 1 },
  );
});

test('an emoji of several code points takes one flap', () => {
  expect(splitGraphemes('A🇲🇾')).toEqual(['A', '🇲🇾']);
});

test('the widest column shrinks when the requested flaps exceed the total', () => {
  expect(distributeFlaps([6, 80, 10], 40)).toEqual([6, 24, 10]);
});

test('an alert takes the detail column of its row', () => {
  const columns = buildFlapColumns(
    flattenTable({
      columns: [{ label: 'Penceramah', detailLabel: 'Tajuk' }],
      rows: [{ cells: [{ text: 'Ali', detail: 'Fiqah', alert: 'Ditangguhkan' }] }],
    }),
  );

  expect(columns[1].cells).toEqual([{ text: 'Ditangguhkan', isAlert: true }]);
});
