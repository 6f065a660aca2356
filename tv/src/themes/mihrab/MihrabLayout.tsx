import type { PropsWithChildren } from 'react';

import type { Schemas } from '@core/api/types';
import { formatClockTime, formatDate } from '@core/time/format';
import { getSiteDate, getSiteTime } from '@core/time/site-time';

import styles from './MihrabLayout.module.css';

interface MihrabLayoutProps extends PropsWithChildren {
  box: Schemas['BoxResponse'];
  now: number;
}

export function MihrabLayout({ box, now, children }: MihrabLayoutProps) {
  return (
    <main className={styles.layout}>
      <aside className={styles.sidebar}>
        <p className={styles.siteName}>
          <bdi>{box.name}</bdi>
        </p>
        <time className={styles.clock}>{formatClockTime(getSiteTime(now, box.timeZone))}</time>
        <p className={styles.date}>
          {formatDate(getSiteDate(now, box.timeZone), 'full', box.tvLang)}
        </p>
      </aside>
      <section className={styles.slideArea}>{children}</section>
    </main>
  );
}
