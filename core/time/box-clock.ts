const MIN_CORRECTION_MS = 500;

let offsetMs = 0;

/** Returns the box's time in epoch milliseconds. */
export function getBoxTime(): number {
  return Date.now() + offsetMs;
}

export function synchronizeBoxClock(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  // A smaller difference is request latency, and applying it would make the clock jitter.
  if (Math.abs(measuredOffsetMs - offsetMs) > MIN_CORRECTION_MS) offsetMs = measuredOffsetMs;
}

/** Returns how far the box's clock is ahead of this device's. */
export function getBoxClockOffsetMs(): number {
  return offsetMs;
}
