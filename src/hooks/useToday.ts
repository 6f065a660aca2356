import { getSiteDate } from '@core/time/site-time';

import { useTimeContext } from './useNow';

/** Returns the site's current date. */
export function useToday(): string {
  const { now, timeZone } = useTimeContext();
  return getSiteDate(now, timeZone);
}
