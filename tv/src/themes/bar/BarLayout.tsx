import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { PrayerTimes } from '../../board/PrayerTimes';
import { SiteName } from '../../board/SiteName';
import { Star } from '../../components/Star';
import { ToneLayers } from '../ToneLayers';
import type { LayoutProps } from '../types';
import styles from './BarLayout.module.css';
import { StarRings } from './StarRings';

export function BarLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <main className={styles.slide} data-urgent={tone === 'urgent'}>
        <ToneLayers tone={tone}>
          <StarRings width={1920} height={780} />
        </ToneLayers>
        <header className={styles.header} data-tone={tone}>
          <SiteName />
        </header>
        {tone === 'urgent' && (
          <Star size={400} className={styles.alertStar} data-tone={tone}>
            <path d="M-7,-27H7L4.5,10H-4.5ZM0,15a6,6 0 1 0 0.01,0Z" />
          </Star>
        )}
        {slide}
      </main>
      <footer className={styles.footer}>
        <div className={styles.dates}>
          <Dates isInline />
        </div>
        {footer}
      </footer>
      <aside className={styles.bar}>
        <Clock />
        <PrayerTimes className={styles.prayers} arrangement="stack" />
      </aside>
    </div>
  );
}
