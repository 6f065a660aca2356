import { useEffectEvent, useLayoutEffect } from 'react';

export const FIT_SCALES = [1, 0.88, 0.77, 0.67, 0.58, 0.5, 0.42];

/**
 * Lowers the CSS variable --fit-scale on box until its only child fits, and returns whether it does.
 * Each font size that uses the variable sets its own minimum.
 */
export function shrinkToFit(box: HTMLElement): boolean {
  const content = box.firstElementChild as HTMLElement;
  // scrollWidth counts overflow at the end side only, which differs for text of the other direction.
  const blocks = [content, ...content.querySelectorAll('[dir=auto]')];
  const isFitting = () =>
    content.offsetHeight <= box.clientHeight &&
    blocks.every((block) => block.scrollWidth <= block.clientWidth);
  box.style.overflowWrap = 'normal';
  for (const scale of FIT_SCALES) {
    box.style.setProperty('--fit-scale', String(scale));
    if (isFitting()) return true;
  }
  // A word is broken only if it is wider than the box at the smallest size.
  box.style.overflowWrap = 'anywhere';
  return isFitting();
}

/** Calls measure before the first paint, when contentKey changes, and when a font arrives. */
export function useMeasurement(measure: () => void, contentKey: string): void {
  const onMeasure = useEffectEvent(measure);
  useLayoutEffect(() => {
    const listener = () => onMeasure();
    listener();
    document.fonts.addEventListener('loadingdone', listener);
    return () => document.fonts.removeEventListener('loadingdone', listener);
  }, [contentKey]);
}
