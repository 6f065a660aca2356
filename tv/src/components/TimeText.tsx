import { memo } from 'react';

import { useSite } from '../site';
import { Flap } from './Flap';
import styles from './TimeText.module.css';

interface TimeTextProps {
  value: string;
  /** Replaces a digit without turning its flap. A turn every second would double the idle CPU. */
  isStatic?: boolean;
}

/** Digits and colons. The Flipboard theme draws each digit on a flap. */
export const TimeText = memo(function TimeText({ value, isStatic }: TimeTextProps) {
  if (useSite().theme.base !== 'flipboard') return <time>{value}</time>;
  return (
    <time className={styles.flaps}>
      {[...value].map((character, index) => {
        // Counted from the end, so that the minutes keep their flaps when the hour gains a digit.
        const key = `${value.length - index}${isStatic ? character : ''}`;
        return character === ':' ? <span key={key}>:</span> : <Flap key={key} value={character} />;
      })}
    </time>
  );
});
