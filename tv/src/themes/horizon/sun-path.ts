/** Geometry of the sun's path, in stage pixels. Each time has a fixed marker on it. */
import type { DayEntries } from '@core/prayer/types';

export const MARKER_XS = {
  imsak: 120,
  subuh: 340,
  syuruk: 590,
  dhuha: 750,
  zohor: 1030,
  asar: 1300,
  maghrib: 1470,
  isyak: 1760,
};
export const HORIZON_Y = 820;
export const PATH_WIDTH = 1920;

const ARC_HEIGHT = 170;
const NIGHT_DEPTH = 32;
// The path meets the horizon at this slope from both sides, so that it has no corner.
const HORIZON_SLOPE = (Math.PI * ARC_HEIGHT) / (MARKER_XS.maghrib - MARKER_XS.syuruk);

export function getPathY(x: number): number {
  const { syuruk, maghrib } = MARKER_XS;
  const distanceOutside = Math.max(syuruk - x, x - maghrib);
  if (distanceOutside > 0) {
    return HORIZON_Y + NIGHT_DEPTH * Math.tanh((distanceOutside * HORIZON_SLOPE) / NIGHT_DEPTH);
  }
  return HORIZON_Y - ARC_HEIGHT * Math.sin((Math.PI * (x - syuruk)) / (maghrib - syuruk));
}

/** Interpolates between the markers of the times before and after now. */
export function getSunX(times: DayEntries, now: number): number {
  const stops = (['syuruk', 'dhuha', 'zohor', 'asar', 'maghrib'] as const).map((key) => ({
    at: times[key].at,
    x: MARKER_XS[key],
  }));
  const previous = stops.findLast(({ at }) => at <= now);
  const next = stops.find(({ at }) => at > now);
  if (!previous) return 0;
  if (!next) return PATH_WIDTH;
  return previous.x + ((next.x - previous.x) * (now - previous.at)) / (next.at - previous.at);
}
