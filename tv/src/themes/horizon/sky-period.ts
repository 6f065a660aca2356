import type { DayEntries } from '@core/prayer/types';
import { MINUTE_MS } from '@core/time/site-time';

export type SkyPeriod = 'night' | 'dawn' | 'day' | 'dusk';

const DUSK_LEAD_MS = 50 * MINUTE_MS;

export function getSkyPeriod(times: DayEntries | null, now: number): SkyPeriod {
  if (!times) return 'dusk';
  if (now < times.subuh.at || now >= times.isyak.at) return 'night';
  if (now < times.dhuha.at) return 'dawn';
  return now < times.maghrib.at - DUSK_LEAD_MS ? 'day' : 'dusk';
}
