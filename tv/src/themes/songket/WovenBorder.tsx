import type { OrnamentProps } from '../types';
import styles from './WovenBorder.module.css';

const MIN_WIDTH_FOR_SIDES = 1500;

/** Bands of bunga pecah lapan above and below, and pucuk rebung at the sides. */
export function WovenBorder({ width }: OrnamentProps) {
  return (
    <div className={styles.cloth}>
      {width >= MIN_WIDTH_FOR_SIDES && (
        <>
          <div className={styles.leftBand} />
          <div className={styles.rightBand} />
        </>
      )}
    </div>
  );
}
