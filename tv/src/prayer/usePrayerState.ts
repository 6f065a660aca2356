import { getPrayerState, type PrayerState } from '@core/prayer/state';
import { PRAYER_SCHEDULE_ENTITIES, type PrayerSchedule } from '@core/prayer/types';

import { useDisplayData } from '../hooks/useDisplayData';

// NTP synchronization emits no event.
const CLOCK_POLL_INTERVAL_MS = 30_000;

export interface TvPrayerState extends PrayerState {
  schedule: PrayerSchedule;
  /** While false, the phase is 'normal' and there is nothing to count down to. */
  isClockTrusted: boolean;
}

/** Returns undefined until the first responses arrive. */
export function usePrayerState(now: number): TvPrayerState | undefined {
  const schedule = useDisplayData('/display/prayer', PRAYER_SCHEDULE_ENTITIES);
  const status = useDisplayData('/display/status', ['ClockConfirmation'], CLOCK_POLL_INTERVAL_MS);
  if (!schedule || !status) return undefined;

  const { isClockTrusted } = status;
  const state = { ...getPrayerState(schedule, now), schedule, isClockTrusted };
  return isClockTrusted
    ? state
    : { ...state, phase: { name: 'normal' }, next: null, fastBoundary: null };
}
