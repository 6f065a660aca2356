import { useQuery } from '@tanstack/react-query';

import { getBoxClockOffsetMs, synchronizeBoxClock } from '@core/time/box-clock';
import { MINUTE_MS } from '@core/time/site-time';

import { api } from '@/lib/api';

import { useApiMutation } from './useApi';
import { useNow } from './useNow';

async function fetchClockStatus() {
  const { serverTime, isTrusted } = await api.get('/clock');
  synchronizeBoxClock(serverTime);
  return { isTrusted, offsetMs: getBoxClockOffsetMs() };
}

/** offsetMs is how far the box's clock is ahead of the phone's. */
export function useClockStatus() {
  return useQuery({
    queryKey: ['/clock'],
    queryFn: fetchClockStatus,
    // NTP synchronization emits no event.
    refetchInterval: ({ state }) => (state.data?.isTrusted === false ? MINUTE_MS : false),
    meta: { entities: ['ClockConfirmation'], isPersisted: false },
  }).data;
}

/** Returns the box's time, or the phone's while the box's clock is not trusted. */
export function useTrustedNow(): number {
  const boxNow = useNow();
  return useClockStatus()?.isTrusted === false ? boxNow - getBoxClockOffsetMs() : boxNow;
}

export function useSetBoxClock() {
  const setClock = () => api.put('/clock', { body: { time: new Date().toISOString() } });
  return useApiMutation({ mutationFn: setClock, entities: ['ClockConfirmation'] });
}
