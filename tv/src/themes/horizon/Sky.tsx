import { memo } from 'react';

import type { OrnamentProps } from '../types';
import { Landscape } from './Landscape';
import styles from './Sky.module.css';

const MAX_LANDSCAPE_WIDTH = 1080;

/** The sky above a low landscape. Its colours follow the nearest data-sky attribute. */
export const Sky = memo(function Sky({ width }: OrnamentProps) {
  // On a wide screen the mosque stands aside, clear of the centred text.
  const mosqueX = width > MAX_LANDSCAPE_WIDTH ? 190 : 960;
  return (
    <div className={styles.sky}>
      <Landscape mosqueX={mosqueX} palmXs={[420, 1690, 1810]} />
    </div>
  );
});
