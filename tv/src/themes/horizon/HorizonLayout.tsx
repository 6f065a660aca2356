import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { Landscape } from './Landscape';
import { NOON_X } from './sun-path';
import { SunPath } from './SunPath';
import type { LayoutProps } from '../types';
import styles from './HorizonLayout.module.css';

const PALM_XS = [84, 164, 1830, 1756, 420, 490];

export function HorizonLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <div className={styles.scene} data-tone={tone}>
        <div className={styles.sky}>
          <SunPath />
          <Landscape mosqueX={NOON_X} palmXs={PALM_XS} />
        </div>
        <header className={styles.header}>
          <SiteName />
        </header>
        <aside className={styles.clock}>
          <Clock />
          <Dates />
        </aside>
        <main className={styles.slide}>{slide}</main>
      </div>
      <PrayerTimes className={styles.prayers} arrangement="stack" />
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
