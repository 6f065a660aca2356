import { Star } from '../components/Star';
import { useSite } from '../site';
import { Backdrop } from '../themes/Backdrop';
import styles from './PhaseScreen.module.css';
import { PHASE_TEXT } from './text';

export function KhutbahScreen({ clockText }: { clockText: string }) {
  const text = PHASE_TEXT[useSite().language];
  return (
    <Backdrop>
      <div className={styles.column}>
        <time className={styles.khutbahClock}>{clockText}</time>
        <h1 className={styles.khutbahTitle}>{text.khutbah}</h1>
        <Star size={40} className={styles.divider} />
        <p className={styles.message}>{text.listenQuietly}</p>
        <p className={styles.clock}>{text.silencePhone}</p>
      </div>
    </Backdrop>
  );
}
