import { type PropsWithChildren, useSyncExternalStore } from 'react';

import type { Language } from '@core/api/types';
import { getLanguageDirection } from '@core/text/direction';

const WIDTH = 1920;
const HEIGHT = 1080;

function subscribeToResize(onResize: () => void): () => void {
  addEventListener('resize', onResize);
  return () => removeEventListener('resize', onResize);
}

function getScale(): number {
  return Math.min(innerWidth / WIDTH, innerHeight / HEIGHT);
}

/** A 1920 x 1080 canvas, scaled to the TV's resolution. */
export function Stage({ language, children }: PropsWithChildren<{ language: Language }>) {
  const zoom = useSyncExternalStore(subscribeToResize, getScale);
  const direction = getLanguageDirection(language);
  return (
    <div lang={language} dir={direction} style={{ width: WIDTH, height: HEIGHT, zoom }}>
      {children}
    </div>
  );
}
