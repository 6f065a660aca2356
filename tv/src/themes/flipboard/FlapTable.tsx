import { type CSSProperties, memo } from 'react';

import { Flap } from '../../components/Flap';
import { useSite } from '../../site';
import type { Table } from '../../slides/parts/table';
import {
  buildFlapColumns,
  FLAP_PITCH_PX,
  type FlapColumn,
  splitGraphemes,
  wrapText,
} from './flap-layout';
import styles from './FlapTable.module.css';

const ARABIC_SCRIPT = /\p{Script=Arabic}/u;
const ROW_DELAY_MS = 90;
const COLUMN_DELAY_MS = 50;
// Later rows are on later pages, where nobody would see them flip.
const ANIMATED_ROW_COUNT = 7;

interface FlapLineProps {
  text: string;
  flapCount: number;
  /** One wide flap instead of one for each letter, because Arabic letters join. */
  isJoined: boolean;
  delayMs?: number;
}

const FlapLine = memo(function FlapLine({ text, flapCount, isJoined, delayMs }: FlapLineProps) {
  const renderFace = (value: string) =>
    isJoined ? (
      <span className={styles.joinedText}>
        <bdi>{value}</bdi>
      </span>
    ) : (
      <span className={styles.letters} dir="ltr">
        {splitGraphemes(value.padEnd(flapCount)).map((letter, index) => (
          <span key={index}>{letter}</span>
        ))}
      </span>
    );
  const initialValue = delayMs === undefined ? text : '';
  return (
    <Flap value={text} initialValue={initialValue} delayMs={delayMs} renderFace={renderFace} />
  );
});

function getWidthStyle({ flapCount }: FlapColumn): CSSProperties {
  return { '--flap-width': `${flapCount * FLAP_PITCH_PX}px` } as CSSProperties;
}

export function FlapLabels({ table }: { table: Table }) {
  return (
    <div className={styles.labels}>
      {buildFlapColumns(table).map((column, index) => (
        <p key={index} style={getWidthStyle(column)} data-amount={column.isAmount}>
          <bdi>{column.label}</bdi>
        </p>
      ))}
    </div>
  );
}

function FlapRow({ columns, rowIndex }: { columns: FlapColumn[]; rowIndex: number }) {
  const { language } = useSite();
  const cells = columns.map((column) => {
    const { text, isAlert } = column.cells[rowIndex]!;
    const isJoined = language === 'ar' || ARABIC_SCRIPT.test(text);
    const isPadded = column.isAmount && !isJoined;
    const lines = wrapText(text, column.flapCount).map((line) =>
      isPadded ? line.padStart(column.flapCount) : line,
    );
    return { column, isAlert, isJoined, lines };
  });
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  const isAnimated = rowIndex < ANIMATED_ROW_COUNT;
  return (
    <div className={styles.row}>
      {cells.map(({ column, isAlert, isJoined, lines }, index) => (
        <div key={index} style={getWidthStyle(column)} data-alert={isAlert}>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <FlapLine
              key={lineIndex}
              text={lines[lineIndex] ?? ''}
              flapCount={column.flapCount}
              isJoined={isJoined}
              delayMs={isAnimated ? rowIndex * ROW_DELAY_MS + index * COLUMN_DELAY_MS : undefined}
            />
          ))}
        </div>
      ))}
    </div>
  );
}

/** Compared by content, since the slide builds an equal table every second. */
export const FlapRows = memo(
  function FlapRows({ table }: { table: Table }) {
    const columns = buildFlapColumns(table);
    return table.rows.map((_, index) => <FlapRow key={index} columns={columns} rowIndex={index} />);
  },
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);
