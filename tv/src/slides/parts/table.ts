export interface TableCell {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  /** Replaces detail with a warning. */
  alert?: string;
}

export interface TableColumn {
  label: string;
  detailLabel?: string;
  /** Aligns the column to its end, and keeps each cell on one line. */
  isAmount?: boolean;
}

export interface TableRow {
  cells: TableCell[];
  isCurrent?: boolean;
}

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

export function getLongestLength(texts: (string | undefined)[]): number {
  return Math.max(0, ...texts.map((text) => text?.length ?? 0));
}

/** Gives each labelled detail line a column of its own, and leaves out columns without text. */
export function flattenTable({ columns, rows }: Table): Table {
  const flatColumns = columns
    .flatMap(({ label, detailLabel, isAmount }, index) => {
      const cells = rows.map((row) => row.cells[index]!);
      const details = cells.map(({ detail = '', alert }) => ({ text: alert ? '' : detail, alert }));
      return [
        { column: { label, isAmount }, cells: cells.map(({ text }): TableCell => ({ text })) },
        ...(detailLabel ? [{ column: { label: detailLabel }, cells: details }] : []),
      ];
    })
    .filter(({ cells }) => cells.some(({ text, alert }) => text || alert));
  return {
    columns: flatColumns.map(({ column }) => column),
    rows: rows.map((row, index) => ({
      ...row,
      cells: flatColumns.map(({ cells }) => cells[index]!),
    })),
  };
}
