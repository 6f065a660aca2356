import { PRAYERS } from '@core/prayer/types';

import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes, SECONDARY_TIMES } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { ToneLayers } from '../ToneLayers';
import type { LayoutProps } from '../types';
import { Arch } from './Arch';
import styles from './MihrabLayout.module.css';

export function MihrabLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <aside className={styles.sidebar}>
        <SiteName />
        <Clock />
        <Dates />
        <PrayerTimes className={styles.prayers} arrangement="line" timeKeys={PRAYERS} />
        <PrayerTimes className={styles.secondary} arrangement="stack" timeKeys={SECONDARY_TIMES} />
      </aside>
      <main className={styles.slide}>
        <ToneLayers tone={tone}>
          <Arch width={1300} height={996} hasLamp />
        </ToneLayers>
        {slide}
      </main>
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
