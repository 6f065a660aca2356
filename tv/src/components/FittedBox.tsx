import { type PropsWithChildren, useLayoutEffect, useRef } from 'react';

import styles from './FittedBox.module.css';

const SCALES = [1, 0.88, 0.76, 0.66, 0.58, 0.5, 0.42, 0.34];

function fitContent(box: HTMLElement): void {
  for (const scale of SCALES) {
    box.style.setProperty('--fit-scale', String(scale));
    if (box.scrollHeight <= box.clientHeight) return;
  }
}

/** Lowers the CSS variable --fit-scale until its content fits. */
export function FittedBox({ children }: PropsWithChildren) {
  const boxRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const box = boxRef.current;
    if (!box) return;
    const refit = () => fitContent(box);
    refit();
    document.fonts.addEventListener('loadingdone', refit);
    return () => document.fonts.removeEventListener('loadingdone', refit);
  }, []);
  return (
    <div ref={boxRef} className={styles.box}>
      <div>{children}</div>
    </div>
  );
}
