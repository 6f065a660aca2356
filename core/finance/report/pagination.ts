/**
 * Splits tables into pages. WebKit, which prints on iOS, does not repeat a table's header by
 * itself, so each page gets a table of its own. Heights are upper estimates in millimetres.
 */

export interface Row {
  html: string;
  heightMm: number;
  /** Precedes this row when the row is the first of a continuation page. */
  continuation?: Row;
}

export interface Section {
  /** The markup up to and including <tbody>. It is repeated on every page of the section. */
  head: Row;
  rows: Row[];
  startsPage?: boolean;
}

const TABLE_END = '</tbody></table>';

/** Returns the markup of each page. */
export function paginateSections(sections: Section[], pageHeightMm: number): string[] {
  const pages: string[] = [];
  let html = '';
  let usedHeightMm = 0;
  const appendRow = (row: Row) => {
    html += row.html;
    usedHeightMm += row.heightMm;
  };
  const finishPage = () => {
    pages.push(html);
    html = '';
    usedHeightMm = 0;
  };

  for (const { head, rows, startsPage } of sections) {
    const minimumHeightMm = head.heightMm + (rows[0]?.heightMm ?? 0);
    if (html && (startsPage || usedHeightMm + minimumHeightMm > pageHeightMm)) finishPage();
    appendRow(head);
    for (const row of rows) {
      if (usedHeightMm + row.heightMm > pageHeightMm) {
        html += TABLE_END;
        finishPage();
        appendRow(head);
        if (row.continuation) appendRow(row.continuation);
      }
      appendRow(row);
    }
    html += TABLE_END;
  }
  finishPage();
  return pages;
}

const WIDE_CHARACTER = /[^ -@[-ln-vx-~\u0600-\u06ff]/g;
const NARROW_CHARACTER_MM = 1.75;
const WIDE_CHARACTER_MM = 2.6;

/** Returns an upper estimate of the lines that text takes at 9 pt in a column of widthMm. */
export function estimateLineCount(text: string, widthMm: number): number {
  const wideCount = text.match(WIDE_CHARACTER)?.length ?? 0;
  const textWidthMm =
    wideCount * WIDE_CHARACTER_MM + (text.length - wideCount) * NARROW_CHARACTER_MM;
  return Math.max(1, Math.ceil(textWidthMm / widthMm));
}
