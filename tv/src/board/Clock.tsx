import { memo } from 'react';

import { getSiteTime } from '@core/time/site-time';

import { TimeText } from '../components/TimeText';
import { useSite } from '../site';
import { useBoardState } from './board-state';
import styles from './Header.module.css';

export const Clock = memo(function Clock() {
  const { timeZone, formatTime } = useSite();
  const { now } = useBoardState();
  return (
    <p className={styles.clock} role="timer">
      <TimeText value={formatTime(getSiteTime(now, timeZone))} />
    </p>
  );
});
