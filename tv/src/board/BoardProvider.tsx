import type { PropsWithChildren } from 'react';

import { getSiteDate } from '@core/time/site-time';

import { useBoxTime } from '../hooks/useBoxTime';
import { usePrayerState } from '../prayer/usePrayerState';
import { useSite } from '../site';
import { getSkyPeriod } from '../themes/horizon/sky-period';
import { BoardContext } from './board-state';

export function BoardProvider({ children }: PropsWithChildren) {
  const { timeZone } = useSite();
  const now = useBoxTime();
  const prayer = usePrayerState(now);
  if (!prayer) return null;
  return (
    <BoardContext value={{ now, prayer, today: getSiteDate(now, timeZone) }}>
      <div data-sky={getSkyPeriod(prayer.times, now)}>{children}</div>
    </BoardContext>
  );
}
