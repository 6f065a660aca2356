/** Lays a table out on a fixed number of flaps for each line. Text wraps and is never cut. */
import { getLongestLength, type Table } from '../../slides/parts/table';

export const FLAP_PITCH_PX = 29;

const COLUMN_GAP_PX = 22;
const BOARD_WIDTH_PX = 1808;
const MIN_FLAP_COUNT = 5;

const segmenter = new Intl.Segmenter();

export interface FlapColumn {
  label: string;
  isAmount?: boolean;
  flapCount: number;
  cells: { text: string; isAlert?: boolean }[];
}

export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Breaks at spaces, and inside a word only if the word is longer than a line. */
export function wrapText(text: string, lineLength: number): string[] {
  const lines: string[][] = [];
  for (const word of text.trim().split(/\s+/).map(splitGraphemes)) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + 1 + word.length <= lineLength) lastLine.push(' ', ...word);
    else {
      do lines.push(word.splice(0, lineLength));
      while (word.length > 0);
    }
  }
  return lines.map((line) => line.join(''));
}

/** Returns counts that add up to total: a deficit reduces the largest, a surplus raises the smallest. */
export function distributeFlaps(requestedCounts: number[], total: number): number[] {
  const counts = requestedCounts.map((count) => Math.max(MIN_FLAP_COUNT, count));
  let surplus = total - counts.reduce((sum, count) => sum + count, 0);
  for (; surplus < 0; surplus++) counts[counts.indexOf(Math.max(...counts))]!--;
  for (; surplus > 0; surplus--) counts[counts.indexOf(Math.min(...counts))]!++;
  return counts;
}

/** Takes a flattened table. */
export function buildFlapColumns({ columns, rows }: Table): FlapColumn[] {
  if (columns.length === 0) return [];
  const cellsByColumn = columns.map((_, index) =>
    rows.map(({ cells }) => {
      const { text, alert } = cells[index]!;
      return { text: alert ?? text, isAlert: Boolean(alert) };
    }),
  );
  const counts = distributeFlaps(
    cellsByColumn.map((cells) => getLongestLength(cells.map(({ text }) => text))),
    Math.floor((BOARD_WIDTH_PX - COLUMN_GAP_PX * (columns.length - 1)) / FLAP_PITCH_PX),
  );
  return columns.map((column, index) => ({
    ...column,
    cells: cellsByColumn[index]!,
    flapCount: counts[index]!,
  }));
}
