import type { PropsWithChildren, ReactNode } from 'react';

import { useBoardState } from './board-state';
import { Clock } from './Clock';
import styles from './MediaScreen.module.css';
import { PrayerTimes } from './PrayerTimes';
import { Ticker } from './Ticker';

interface MediaScreenProps extends PropsWithChildren {
  /** Shown beside the clock and the next prayer. Without it, the picture has the whole screen. */
  caption?: ReactNode;
}

/** Covers the layout with a poster, a video or the live feed. Nothing overlaps the picture. */
export function MediaScreen({ caption, children }: MediaScreenProps) {
  const { next } = useBoardState().prayer;
  return (
    <div className={styles.screen}>
      <div className={styles.picture}>{children}</div>
      {caption && (
        <footer className={styles.bar}>
          <Clock />
          <div className={styles.caption}>{caption}</div>
          {next && <PrayerTimes className={styles.next} arrangement="line" timeKeys={[next.key]} />}
        </footer>
      )}
    </div>
  );
}

export function Caption({ title }: { title: string }) {
  return <Ticker messages={title ? [title] : []} isStillIfShort />;
}
