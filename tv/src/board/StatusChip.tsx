import { getRemainingTime } from '@core/prayer/countdown';

import { useSite } from '../site';
import { useBoardState } from './board-state';
import styles from './Footer.module.css';
import { usePrayerName } from './usePrayerName';

/** The most important of: a fault in the clock or the times, the coming azan, and the fast. */
export function StatusChip() {
  const { text, formatTime } = useSite();
  const { now, prayer } = useBoardState();
  const getName = usePrayerName();
  const { phase, fastBoundary } = prayer;

  if (!prayer.isClockTrusted || !prayer.times) {
    return (
      <p className={styles.faultChip} role="status">
        {prayer.isClockTrusted ? text.noPrayerTimes : text.clockUntrusted}
      </p>
    );
  }
  if (phase.name === 'pre_azan') {
    const { hours, minutes } = getRemainingTime(phase.prayer.at, now);
    return (
      <p className={styles.accentChip} role="status">
        {text.formatAzanNotice(getName(phase.prayer.label), hours * 60 + minutes)}
      </p>
    );
  }
  if (!fastBoundary) return null;
  return (
    <p className={styles.accentChip} role="status">
      {fastBoundary.key === 'imsak' ? getName('imsak') : text.iftar} {formatTime(fastBoundary.time)}
      <small>{text.formatRemainingTime(getRemainingTime(fastBoundary.at, now))}</small>
    </p>
  );
}
