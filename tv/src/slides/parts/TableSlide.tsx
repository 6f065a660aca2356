import type { ReactNode } from 'react';

import type { ThemeBase } from '@core/theme/definitions';

import { useSite } from '../../site';
import { FlapLabels, FlapRows } from '../../themes/flipboard/FlapTable';
import { ListHeading } from './ListHeading';
import { PagedSlide } from './PagedSlide';
import { RuledLabels, RuledRows } from './RuledTable';
import { flattenTable, type Table } from './table';
import styles from './TableSlide.module.css';

// Their slide areas are wide and low, so a row takes one line instead of two.
const WIDE_THEMES: ThemeBase[] = ['bar', 'flipboard', 'horizon'];

interface Highlight {
  label: string;
  detail: string;
  value: string;
}

interface TableSlideProps {
  title: string;
  subtitle?: string;
  table: Table;
  /** Shown as banners after the rows. */
  highlights?: Highlight[];
}

function renderHighlight({ label, detail, value }: Highlight, index: number): ReactNode {
  return (
    <div key={index} className={styles.highlight}>
      <p>
        <b dir="auto">{label}</b>
        {detail}
      </p>
      <strong dir="auto">{value}</strong>
    </div>
  );
}

export function TableSlide({ title, subtitle, table: source, highlights = [] }: TableSlideProps) {
  const { theme, orientation } = useSite();
  const isWide = orientation === 'landscape' && WIDE_THEMES.includes(theme.base);
  const table = isWide ? flattenTable(source) : source;
  const hasFlaps = isWide && theme.base === 'flipboard';
  const [Labels, Rows] = hasFlaps ? [FlapLabels, FlapRows] : [RuledLabels, RuledRows];
  const header = (
    <>
      <ListHeading title={title} subtitle={subtitle} />
      {table.rows.length > 0 && <Labels table={table} />}
    </>
  );
  return (
    <PagedSlide header={header} contentKey={JSON.stringify([table, highlights])}>
      <Rows table={table} />
      {highlights.map(renderHighlight)}
    </PagedSlide>
  );
}
