import { Clock } from '../../board/Clock';
import { Dates } from '../../board/Dates';
import { SiteName } from '../../board/SiteName';
import { ToneLayers } from '../ToneLayers';
import type { LayoutProps } from '../types';
import styles from './HorizonLayout.module.css';
import { Landscape } from './Landscape';
import { PathTimes } from './PathTimes';
import { MARKER_XS } from './sun-path';
import { SunPath } from './SunPath';

const PALM_XS = [84, 164, 1830, 1756, 380, 450];

export function HorizonLayout({ tone, slide, footer }: LayoutProps) {
  return (
    <div className={styles.layout}>
      <div className={styles.scene}>
        <ToneLayers tone={tone}>
          <div className={styles.sky}>
            <Landscape mosqueX={MARKER_XS.zohor} palmXs={PALM_XS} />
          </div>
        </ToneLayers>
        <header className={styles.header} data-tone={tone}>
          <SiteName />
        </header>
        <aside className={styles.clock} data-tone={tone}>
          <Clock />
          <Dates />
        </aside>
        <main className={styles.slide}>{slide}</main>
      </div>
      <SunPath />
      <PathTimes tone={tone} />
      <footer className={styles.footer}>{footer}</footer>
    </div>
  );
}
