import { Star } from '../components/Star';
import { useSite } from '../site';
import { Backdrop } from '../themes/Backdrop';
import styles from './PhaseScreen.module.css';

interface AzanScreenProps {
  prayerName: string;
  time: string;
  endsFast: boolean;
}

export function AzanScreen({ prayerName, time, endsFast }: AzanScreenProps) {
  const { text, formatTime } = useSite();
  return (
    <Backdrop tone="accent">
      <div className={styles.column}>
        <Star size={84} isOutline>
          <Star x={-28} y={-28} size={56} />
        </Star>
        <p className={styles.label}>{text.azan}</p>
        <h1 className={styles.prayerName}>{prayerName}</h1>
        <time className={styles.azanTime}>{formatTime(time)}</time>
        <p className={styles.message}>
          {endsFast ? text.breakFast : text.formatAzanTitle(prayerName)}
        </p>
      </div>
    </Backdrop>
  );
}
