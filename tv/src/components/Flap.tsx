import { type CSSProperties, type ReactNode, useState } from 'react';

import styles from './Flap.module.css';

interface FlapProps {
  value: string;
  /** The value that shows before the first flip. Without it, the flap starts at rest. */
  initialValue?: string;
  delayMs?: number;
  renderFace?: (value: string) => ReactNode;
}

/** A split flap. When value changes, the old upper half falls and lands as the new lower half. */
export function Flap({ value, initialValue = value, delayMs = 0, renderFace = String }: FlapProps) {
  const [restingValue, setRestingValue] = useState(initialValue);
  return (
    <span className={styles.flap} style={{ '--flip-delay': `${delayMs}ms` } as CSSProperties}>
      <span className={styles.face}>{renderFace(value)}</span>
      {restingValue !== value && (
        <span key={value} aria-hidden>
          <span className={styles.oldLowerHalf}>{renderFace(restingValue)}</span>
          <span className={styles.fallingLeaf}>{renderFace(restingValue)}</span>
          <span className={styles.landingLeaf} onAnimationEnd={() => setRestingValue(value)}>
            {renderFace(value)}
          </span>
        </span>
      )}
    </span>
  );
}
