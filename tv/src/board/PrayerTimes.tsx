import { type CSSProperties, memo } from 'react';

import { getRemainingTime } from '@core/prayer/countdown';
import { PRAYERS } from '@core/prayer/types';

import { TimeText } from '../components/TimeText';
import { useSite } from '../site';
import { useBoardState } from './board-state';
import styles from './PrayerTimes.module.css';
import { usePrayerName } from './usePrayerName';

export const LISTED_TIMES = [
  'imsak',
  'subuh',
  'syuruk',
  'dhuha',
  'zohor',
  'asar',
  'maghrib',
  'isyak',
] as const;
export const SECONDARY_TIMES = ['imsak', 'syuruk', 'dhuha'] as const;

export type ListedTime = (typeof LISTED_TIMES)[number];

const MISSING_TIME = '-:--';

function PrayerTime({ timeKey, style }: { timeKey: ListedTime; style?: CSSProperties }) {
  const { text, formatTime } = useSite();
  const { now, prayer } = useBoardState();
  const getName = usePrayerName();
  const entry = prayer.times?.[timeKey];
  const isNext = prayer.isClockTrusted && entry && prayer.next?.key === timeKey;
  const isPrimary = PRAYERS.some((key) => key === timeKey);
  const isFastBoundary = prayer.fastBoundary && (timeKey === 'imsak' || timeKey === 'maghrib');
  return (
    <li
      className={styles.item}
      style={style}
      data-time={timeKey}
      aria-current={isNext ? 'time' : undefined}
      data-rank={isPrimary ? 'primary' : 'secondary'}
      data-emphasized={isFastBoundary || undefined}
    >
      <b>{getName(entry?.label ?? timeKey)}</b>
      <TimeText value={entry ? formatTime(entry.time) : MISSING_TIME} />
      {isNext && <small>{text.formatRemainingTime(getRemainingTime(entry.at, now))}</small>}
    </li>
  );
}

interface PrayerTimesProps {
  timeKeys?: readonly ListedTime[];
  /** Each item is a line with the time at its end, or a stack with the time under the name. */
  arrangement: 'line' | 'stack';
  className?: string;
  getItemStyle?: (timeKey: ListedTime) => CSSProperties;
}

export const PrayerTimes = memo(function PrayerTimes({
  timeKeys = LISTED_TIMES,
  arrangement,
  className,
  getItemStyle,
}: PrayerTimesProps) {
  return (
    <ul className={`${styles[arrangement]} ${className}`}>
      {timeKeys.map((timeKey) => (
        <PrayerTime key={timeKey} timeKey={timeKey} style={getItemStyle?.(timeKey)} />
      ))}
    </ul>
  );
});
