import type { CSSProperties } from 'react';

import styles from './RuledTable.module.css';
import { getLongestLength, type Table } from './table';

const MAX_COLUMN_WEIGHT = 34;
// The mean for the widest font, so that a column has room for its longest word.
const LETTER_WIDTH_EM = 0.68;
// A detail line is set smaller than the text above it.
const DETAIL_WIDTH_RATIO = 0.75;

/** Each row is its own grid, so that a page can break between rows. The rows share these tracks. */
function buildGridStyle({ columns, rows }: Table): CSSProperties {
  const tracks = columns.map(({ label, isAmount }, index) => {
    const cells = rows.map((row) => row.cells[index]);
    const wordLength = getLongestLength(cells.flatMap((cell) => cell?.text.split(' ')));
    const wordWidth = `var(--row-size) * ${wordLength * LETTER_WIDTH_EM}`;
    const minWidth = isAmount ? 'min-content' : `min(${wordWidth}, ${88 / columns.length}%)`;
    const length = Math.max(
      getLongestLength(cells.map((cell) => cell?.text || cell?.alert)),
      getLongestLength([label, ...cells.map((cell) => cell?.detail)]) * DETAIL_WIDTH_RATIO,
    );
    return `minmax(${minWidth}, ${Math.min(length, MAX_COLUMN_WEIGHT) + 3}fr)`;
  });
  return { gridTemplateColumns: tracks.join(' ') };
}

export function RuledLabels({ table }: { table: Table }) {
  return (
    <div className={styles.labels} style={buildGridStyle(table)}>
      {table.columns.map(({ label, isAmount }, index) => (
        <p key={index} data-amount={isAmount}>
          <bdi>{label}</bdi>
        </p>
      ))}
    </div>
  );
}

export function RuledRows({ table }: { table: Table }) {
  const gridStyle = buildGridStyle(table);
  return table.rows.map(({ cells, isCurrent }, rowIndex) => (
    <div key={rowIndex} className={styles.row} style={gridStyle} data-current={isCurrent}>
      {cells.map(({ text, detail, alert }, index) => (
        <div key={index} data-amount={table.columns[index]?.isAmount}>
          <p dir="auto">{text}</p>
          {alert ? <mark>{alert}</mark> : detail && <small dir="auto">{detail}</small>}
        </div>
      ))}
    </div>
  ));
}
