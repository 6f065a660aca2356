import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { LISTED_TIMES, PrayerTimes } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { ToneLayers } from '../ToneLayers';
import type { LayoutProps } from '../types';
import styles from './SongketLayout.module.css';
import { WovenBorder } from './WovenBorder';

const MORNING_TIMES = LISTED_TIMES.slice(0, 4);
const EVENING_TIMES = LISTED_TIMES.slice(4);

export function SongketLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <WovenBorder width={1920} height={1080} />
      <PrayerTimes className={styles.morning} arrangement="stack" timeKeys={MORNING_TIMES} />
      <header className={styles.header}>
        <div>
          <SiteName />
          <Dates />
        </div>
        <Clock />
      </header>
      <main className={styles.slide}>
        <ToneLayers tone={tone}>
          <div className={styles.panel} />
        </ToneLayers>
        {slide}
      </main>
      <PrayerTimes className={styles.evening} arrangement="stack" timeKeys={EVENING_TIMES} />
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
