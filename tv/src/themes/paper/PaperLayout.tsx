import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import type { LayoutProps } from '../types';
import styles from './PaperLayout.module.css';

export function PaperLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <SiteName />
        <Dates />
      </header>
      <main className={styles.slide} data-tone={tone}>
        {slide}
      </main>
      <aside className={styles.sidebar}>
        <Clock />
        <PrayerTimes className={styles.prayers} arrangement="line" />
      </aside>
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
