import { type Direction, getTextDirection } from '@core/text/direction';

const MARKS = { ltr: '\u200E', rtl: '\u200F' } as const;
const FINAL_PUNCTUATION = /[^\s\d.!?…)][.!?…)]+$/;

/** Keeps the final punctuation at the end of a text that runs against layoutDirection. */
export function appendDirectionMark(text: string, layoutDirection: Direction): string {
  const direction = getTextDirection(text);
  if (direction === layoutDirection) return text;
  const ending = FINAL_PUNCTUATION.exec(text)?.[0];
  return ending && getTextDirection(ending) === direction ? text + MARKS[direction] : text;
}
