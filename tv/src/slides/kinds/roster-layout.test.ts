import { expect, test } from 'vitest';

import { listRuns, splitRoster } from './roster-layout';

const buildSlot = (day, duty, personName) => ({ date: `2027-01-${day}`, duty, personName });
const listRanges = (runs) => runs.map((run) => [run.firstDate.slice(8), run.lastDate.slice(8)]);

test('consecutive days with the same people share a row, except today', () => {
  const slots = [10, 11, 12].map((day) => buildSlot(day, 'Imam', 'Ali'));

  expect(listRanges(listRuns(slots, ['Imam'], '2027-01-10'))).toEqual([
    ['10', '10'],
    ['11', '12'],
  ]);
});

test('a day without a duty ends the row', () => {
  const slots = [11, 13].map((day) => buildSlot(day, 'Imam', 'Ali'));

  expect(listRuns(slots, ['Imam'], '2027-01-10')).toHaveLength(2);
});

test('several people on one duty are all named', () => {
  const slots = ['Ali', 'Abu'].map((name) => buildSlot(11, 'Siak', name));

  expect(listRuns(slots, ['Siak'], '2027-01-10')[0].names).toEqual(['Ali, Abu']);
});

test('recurring duties go two to a table, and a one-day duty stands apart', () => {
  const khatib = buildSlot(15, 'Khatib', 'Amirul');
  const slots = [11, 12].flatMap((day) =>
    ['Imam', 'Bilal', 'Siak'].map((duty) => buildSlot(day, duty, 'Ali')),
  );

  expect(splitRoster([...slots, khatib])).toEqual({
    tables: [['Imam', 'Bilal'], ['Siak']],
    singles: [khatib],
  });
});
