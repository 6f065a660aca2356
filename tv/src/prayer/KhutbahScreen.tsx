import { Star } from '../components/Star';
import { useSite } from '../site';
import { Backdrop } from '../themes/Backdrop';
import styles from './PhaseScreen.module.css';

export function KhutbahScreen({ clockText }: { clockText: string }) {
  const { text } = useSite();
  return (
    <Backdrop>
      <div className={styles.column}>
        <time className={styles.khutbahClock}>{clockText}</time>
        <h1 className={styles.khutbahTitle}>{text.khutbah}</h1>
        <Star size={40} className={styles.divider} />
        <p className={styles.message}>{text.listenQuietly}</p>
        <p className={styles.clock}>{text.silencePhonesShort}</p>
      </div>
    </Backdrop>
  );
}
