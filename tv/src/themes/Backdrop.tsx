import type { PropsWithChildren } from 'react';

import { STAGE_SIZES } from '../components/Stage';
import { useSite } from '../site';
import styles from './Backdrop.module.css';
import { Ornament } from './Ornament';

interface BackdropProps extends PropsWithChildren {
  tone?: 'default' | 'accent';
}

/** The theme's full-screen ornament. It centres children on the screen. */
export function Backdrop({ tone = 'default', children }: BackdropProps) {
  const { orientation } = useSite();
  return (
    <div className={styles.backdrop} data-tone={tone}>
      <Ornament {...STAGE_SIZES[orientation]} />
      <div className={styles.content}>{children}</div>
    </div>
  );
}
