import { MINUTE_MS, SECOND_MS } from '../time/site-time';

/** Rounds up, so that the last minute before a time reads 1 and never 0. */
export function getRemainingTime(at: number, now: number): { hours: number; minutes: number } {
  const minuteCount = Math.max(0, Math.ceil((at - now) / MINUTE_MS));
  return { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
}

/** Formats the time until at as 'mm:ss'. */
export function formatCountdown(at: number, now: number): string {
  const secondCount = Math.max(0, Math.ceil((at - now) / SECOND_MS));
  return [Math.floor(secondCount / 60), secondCount % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
