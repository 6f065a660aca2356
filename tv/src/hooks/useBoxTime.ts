import { useEffect, useReducer } from 'react';

import { getBoxTime } from '@core/time/box-clock';
import { SECOND_MS } from '@core/time/site-time';

/** Returns the box's current time and renders again at each full second. */
export function useBoxTime(): number {
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(incrementTickCount, SECOND_MS - (getBoxTime() % SECOND_MS));
    return () => clearTimeout(timer);
  }, [tickCount]);
  return getBoxTime();
}
