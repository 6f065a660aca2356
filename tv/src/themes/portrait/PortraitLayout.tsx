import { PRAYERS } from '@core/prayer/types';

import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes, SECONDARY_TIMES } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { Ornament } from '../Ornament';
import { ToneLayers } from '../ToneLayers';
import type { LayoutProps } from '../types';
import styles from './PortraitLayout.module.css';

export function PortraitLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <div>
          <SiteName />
          <Dates />
        </div>
        <Clock />
      </header>
      <main className={styles.slide}>
        <ToneLayers tone={tone}>
          <Ornament width={1080} height={1012} hasLamp />
        </ToneLayers>
        {slide}
      </main>
      <aside className={styles.times}>
        <PrayerTimes className={styles.prayers} arrangement="line" timeKeys={PRAYERS} />
        <PrayerTimes className={styles.secondary} arrangement="stack" timeKeys={SECONDARY_TIMES} />
      </aside>
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
