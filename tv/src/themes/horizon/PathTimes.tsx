import type { CSSProperties } from 'react';

import { type ListedTime, PrayerTimes } from '../../board/PrayerTimes';
import type { SlideTone } from '../types';
import styles from './PathTimes.module.css';
import { getPathY, MARKER_XS } from './sun-path';

const SKY_TIMES = ['dhuha', 'zohor', 'asar'] as const;
const GROUND_TIMES = ['imsak', 'subuh', 'syuruk', 'maghrib', 'isyak'] as const;

function getMarkerStyle(timeKey: ListedTime): CSSProperties {
  const x = MARKER_XS[timeKey];
  return { '--marker-x': `${x}px`, '--marker-y': `${getPathY(x)}px` } as CSSProperties;
}

/** Each time beside its marker on the sun's path: above the arc by day, below the horizon at night. */
export function PathTimes({ tone }: { tone: SlideTone }) {
  const shared = { arrangement: 'stack', getItemStyle: getMarkerStyle } as const;
  return (
    <>
      <div data-tone={tone}>
        <PrayerTimes {...shared} className={styles.skyTimes} timeKeys={SKY_TIMES} />
      </div>
      <PrayerTimes {...shared} className={styles.groundTimes} timeKeys={GROUND_TIMES} />
    </>
  );
}
