import { SECOND_MS } from '@core/time/site-time';

import { Star } from '../components/Star';
import { useSite } from '../site';
import styles from './PhaseScreen.module.css';

/** How long the rows take to form after the iqamah. */
const ROW_REMINDER_MS = 30 * SECOND_MS;

interface PrayerScreenProps {
  title: string;
  clockText: string;
  elapsedMs: number;
}

/** Nearly black in every theme, so that it does not distract from the prayer. */
export function PrayerScreen({ title, clockText, elapsedMs }: PrayerScreenProps) {
  const { text } = useSite();
  return (
    <div className={styles.dimmed}>
      <Star size={96} isOutline className={styles.dimmedStar} />
      <time className={styles.dimmedClock}>{clockText}</time>
      <h1 className={styles.dimmedTitle}>{title}</h1>
      <p className={styles.rowReminder} aria-hidden={elapsedMs >= ROW_REMINDER_MS}>
        {text.straightenRows}
      </p>
    </div>
  );
}
