import { formatCountdown } from '@core/prayer/countdown';
import { MINUTE_MS } from '@core/time/site-time';

import { Star } from '../components/Star';
import { TimeText } from '../components/TimeText';
import { useSite } from '../site';
import { Backdrop } from '../themes/Backdrop';
import styles from './PhaseScreen.module.css';

const STAR_COUNT = 10;

interface IqamahScreenProps {
  prayerName: string;
  clockText: string;
  interval: { startAt: number; endAt: number };
  now: number;
}

export function IqamahScreen({ prayerName, clockText, interval, now }: IqamahScreenProps) {
  const { text } = useSite();
  const remainingMs = interval.endAt - now;
  const filledCount = Math.ceil((STAR_COUNT * remainingMs) / (interval.endAt - interval.startAt));
  return (
    <Backdrop>
      <div className={styles.column}>
        <p className={styles.clock}>
          {text.now} <time>{clockText}</time>
        </p>
        <h1 className={styles.label}>{text.formatIqamahCountdownLabel(prayerName)}</h1>
        <p className={styles.countdown} role="timer">
          <TimeText value={formatCountdown(interval.endAt, now)} />
        </p>
        <div className={styles.stars}>
          {Array.from({ length: STAR_COUNT }, (_, index) => (
            <Star key={index} isOutline={index >= filledCount} />
          ))}
        </div>
        <p className={styles.message}>
          {remainingMs <= MINUTE_MS ? text.straightenRows : text.silencePhonesShort}
        </p>
      </div>
    </Backdrop>
  );
}
