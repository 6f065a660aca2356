import { SECOND_MS } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { TimeText } from '../../components/TimeText';
import type { LayoutProps } from '../types';
import styles from './FlipboardLayout.module.css';

function Seconds() {
  const seconds = Math.floor(useBoardState().now / SECOND_MS) % 60;
  return (
    <p className={styles.seconds}>
      <TimeText isStatic value={String(seconds).padStart(2, '0')} />
    </p>
  );
}

export function FlipboardLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <div>
          <SiteName />
          <Dates isInline />
        </div>
        <div className={styles.clock} dir="ltr">
          <Clock />
          <Seconds />
        </div>
      </header>
      <PrayerTimes className={styles.prayers} arrangement="stack" />
      <main className={styles.slide} data-tone={tone}>
        {slide}
      </main>
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
