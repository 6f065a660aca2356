import { useEffect, useState } from 'react';

import type { Slide } from '../slides/types';

/** Returns the slide to show. A new or edited urgent slide interrupts the rotation. */
export function useRotation(slides: Slide[]): Slide | undefined {
  const [currentKey, setCurrentKey] = useState<string>();
  const [seenUrgentKeys, setSeenUrgentKeys] = useState<string[]>([]);

  const urgentKeys = slides.filter((slide) => slide.isUrgent).map((slide) => slide.key);
  const unseenUrgentKey = urgentKeys.find((key) => !seenUrgentKeys.includes(key));
  if (unseenUrgentKey) {
    setSeenUrgentKeys(urgentKeys);
    setCurrentKey(unseenUrgentKey);
  }

  const index = Math.max(
    0,
    slides.findIndex((slide) => slide.key === currentKey),
  );
  const slide = slides[index];
  const nextKey = slides[(index + 1) % slides.length]?.key;
  const durationMs = slide?.durationMs;

  useEffect(() => {
    const timer = setTimeout(() => setCurrentKey(nextKey), durationMs);
    return () => clearTimeout(timer);
  }, [nextKey, durationMs]);

  return slide;
}
