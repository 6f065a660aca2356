import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@core/api/types';
import { getSessionTitle } from '@core/schedule/labels';
import { findNextSession, isTakingPlace } from '@core/schedule/session-time';
import { KULIAH_ENTITIES } from '@core/schedule/types';
import { getSiteDate } from '@core/time/site-time';

import { api } from '@/lib/api';
import type { LiveOverview, LiveSession } from '@/lib/live';
import { queryClient } from '@/lib/query-client';

import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useTimeContext } from './useNow';
import { usePrayerSchedule } from './usePrayerSchedule';

// The recording time left changes without an event.
const OVERVIEW_INTERVAL_MS = 30_000;

export type BroadcastDetails = Pick<LiveSession, 'title' | 'speakerName'>;

// Neither is persisted: a broadcast remembered from yesterday must not show as live.
export function useLiveStatus() {
  return useApiQuery('/live/status', { entities: ['LiveSession'], isPersisted: false });
}

export function useLiveOverview() {
  return useApiQuery('/live/overview', {
    entities: ['LiveSession', 'Channel'],
    isPersisted: false,
    refetchInterval: OVERVIEW_INTERVAL_MS,
  });
}

export function useLiveStill(id: string) {
  return useApiQuery('/live-sessions/{id}/still', {
    path: { id },
    entities: [],
    isPersisted: false,
  });
}

/** Shows the reply at once, without waiting for the overview to be fetched again. */
function useSessionMutation<Input>(sendRequest: (input: Input) => Promise<LiveSession>) {
  async function mutationFn(input: Input): Promise<void> {
    const session = await sendRequest(input);
    queryClient.setQueriesData<LiveOverview>(
      { queryKey: ['/live/overview'] },
      (overview) => overview && { ...overview, session },
    );
  }
  return useApiMutation({ mutationFn, entities: ['LiveSession'] });
}

export function useStartBroadcast() {
  return useSessionMutation((body: Schemas['LiveSessionCreate']) =>
    api.post('/live-sessions', { body: { ...body, id: randomUUID() } }),
  );
}

export function useUpdateBroadcast() {
  return useSessionMutation(({ id, ...body }: Schemas['LiveSessionUpdate'] & { id: string }) =>
    api.patch('/live-sessions/{id}', { path: { id }, body }),
  );
}

export function useBroadcastAction(action: 'stop' | 'extend' | 'take-over' | 'retry-platform') {
  return useSessionMutation((id: string) =>
    api.post(`/live-sessions/{id}/${action}`, { path: { id } }),
  );
}

/** Returns the title and speaker of today's current or next kuliah, or else of its last one. */
export function useKuliahDetails(): BroadcastDetails | undefined {
  const { now, timeZone, language } = useTimeContext();
  const today = getSiteDate(now, timeZone);
  const { data = [] } = usePagedQuery('/kuliah-sessions', {
    query: { from: today, to: today },
    entities: KULIAH_ENTITIES,
  });
  const sessions = data.filter(isTakingPlace);
  const schedule = usePrayerSchedule().data;
  const session = (schedule && findNextSession(sessions, schedule, now)) ?? sessions.at(-1);
  return (
    session && {
      title: getSessionTitle(session, language, schedule?.isInternational),
      speakerName: session.speaker?.name ?? '',
    }
  );
}
