import { use, useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@core/time/site-time';

import { getBoxTime } from '@core/time/box-clock';
import type { TimeContext } from '@/lib/schedule';

import { SessionContext, useSession } from './useSession';
import { useTranslation } from './useTranslation';

/** Returns the box's current time and renders again at each multiple of intervalMs. */
export function useNow(intervalMs = MINUTE_MS): number {
  // Each new session also corrects the box's time, so it must cause a render.
  use(SessionContext);
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(incrementTickCount, intervalMs - (getBoxTime() % intervalMs));
    return () => clearTimeout(timer);
  }, [tickCount, intervalMs]);
  return getBoxTime();
}

export function useTimeContext(): TimeContext {
  const { language } = useTranslation();
  return { now: useNow(), timeZone: useSession().box.timeZone, language };
}
