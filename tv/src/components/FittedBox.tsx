import { type PropsWithChildren, useRef } from 'react';

import styles from './FittedBox.module.css';
import { shrinkToFit, useMeasurement } from './fitting';

interface FittedBoxProps extends PropsWithChildren {
  /** Must give the box a height. */
  className?: string;
  /** Changes when the text changes. */
  contentKey: string;
}

/** Shrinks a short text to fit. */
export function FittedBox({ className, contentKey, children }: FittedBoxProps) {
  const boxRef = useRef<HTMLDivElement>(null);
  useMeasurement(() => shrinkToFit(boxRef.current!), contentKey);
  return (
    <div ref={boxRef} className={`${styles.box} ${className}`}>
      <div>{children}</div>
    </div>
  );
}
