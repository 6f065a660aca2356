/** Geometry of the sun's path, in stage pixels. Each time has a fixed column. */
import type { DayEntries } from '@core/prayer/types';
import { MINUTE_MS } from '@core/time/site-time';

export type SkyPeriod = 'night' | 'dawn' | 'day' | 'dusk';

export const COLUMN_XS = {
  imsak: 155,
  subuh: 385,
  syuruk: 615,
  dhuha: 845,
  zohor: 1075,
  asar: 1305,
  maghrib: 1535,
  isyak: 1765,
};
export const NOON_X = COLUMN_XS.zohor;
export const HORIZON_Y = 790;
export const PATH_WIDTH = 1920;

const ARC_HEIGHT = 200;
const NIGHT_DEPTH = 24;
const GOLDEN_HOUR_MS = 50 * MINUTE_MS;

export function getPathY(x: number): number {
  const { syuruk, maghrib } = COLUMN_XS;
  const distanceOutside = Math.max(syuruk - x, x - maghrib);
  if (distanceOutside > 0) return HORIZON_Y + NIGHT_DEPTH * (1 - Math.exp(-distanceOutside / 36));
  return HORIZON_Y - ARC_HEIGHT * Math.sin((Math.PI * (x - syuruk)) / (maghrib - syuruk));
}

/** Interpolates between the columns of the times before and after now. */
export function getSunX(times: DayEntries, now: number): number {
  const stops = (['syuruk', 'dhuha', 'zohor', 'asar', 'maghrib'] as const).map((key) => ({
    at: times[key].at,
    x: COLUMN_XS[key],
  }));
  const previous = stops.findLast(({ at }) => at <= now);
  const next = stops.find(({ at }) => at > now);
  if (!previous) return 0;
  if (!next) return PATH_WIDTH;
  return previous.x + ((next.x - previous.x) * (now - previous.at)) / (next.at - previous.at);
}

export function getSkyPeriod(times: DayEntries | null, now: number): SkyPeriod {
  if (!times) return 'dusk';
  if (now < times.subuh.at || now >= times.isyak.at) return 'night';
  if (now < times.dhuha.at) return 'dawn';
  return now < times.maghrib.at - GOLDEN_HOUR_MS ? 'day' : 'dusk';
}
