import type { PropsWithChildren } from 'react';

import styles from './ToneLayers.module.css';
import { SLIDE_TONES, type SlideTone } from './types';

/**
 * Draws children, an ornament, once in each tone and shows the copy for tone. The other copies are
 * already rasterized, so an urgent slide does not wait for its background. No ancestor may set a tone.
 */
export function ToneLayers({ tone, children }: PropsWithChildren<{ tone: SlideTone }>) {
  return (
    <div className={styles.layers}>
      {SLIDE_TONES.map((layerTone) => (
        <div key={layerTone} data-tone={layerTone} data-active={layerTone === tone}>
          {children}
        </div>
      ))}
    </div>
  );
}
