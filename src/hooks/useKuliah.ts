import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Schemas } from '@core/api/types';
import { getWeekEnd } from '@core/schedule/calendar';
import { KULIAH_ENTITIES, type KuliahSession } from '@core/schedule/types';

import { api } from '@/lib/api';
import { showToast } from '@/stores/toasts';

import { createResourceHooks, showUndoToast } from './createResourceHooks';
import { useApiMutation, usePagedQuery } from './useApi';
import { useToday } from './useToday';

/** Which sessions of a series a change applies to. */
export type SeriesScope = 'single' | 'following';

export type SessionChanges = Partial<Omit<Schemas['KuliahSessionUpdate'], 'version'>>;

export const {
  useRecord: useKuliahSession,
  useSave: useSaveKuliahSession,
  useDelete: useDeleteKuliahSession,
} = createResourceHooks('/kuliah-sessions', {
  entities: KULIAH_ENTITIES,
  deletedMessage: 'kuliah.deleted',
});

export const { useSave: useSaveFollowingSessions, useDelete: useDeleteFollowingSessions } =
  createResourceHooks('/kuliah-sessions', {
    entities: ['KuliahSession'],
    deletedMessage: 'kuliah.deletedFollowing',
    writePathSuffix: '/following',
  });

export const {
  useRecord: useSuspension,
  useSave: useSaveSuspension,
  useDelete: useDeleteSuspension,
} = createResourceHooks('/kuliah-suspensions', {
  entities: ['KuliahSuspension'],
  deletedMessage: 'kuliah.suspensions.deleted',
});

export function useKuliahSessions(range: { from: string; to: string }) {
  return usePagedQuery('/kuliah-sessions', {
    query: { ...range, limit: 200 },
    entities: KULIAH_ENTITIES,
    loadsAllPages: true,
  });
}

/** The sessions of today and the next six days. */
export function useWeekSessions() {
  const today = useToday();
  return useKuliahSessions({ from: today, to: getWeekEnd(today) });
}

export function useSuspensions() {
  return usePagedQuery('/kuliah-suspensions', {
    entities: ['KuliahSuspension'],
    loadsAllPages: true,
  });
}

/** Call it once per form: a repeated attempt reuses the id and adds no second series. */
export function useCreateSeries() {
  const [id] = useState(randomUUID);
  return useApiMutation({
    mutationFn: (fields: Omit<Schemas['KuliahSeriesCreate'], 'id'>) =>
      api.post('/kuliah-series', { body: { ...fields, id } }),
    entities: ['KuliahSession'],
    handlesErrors: true,
  }).mutateAsync;
}

interface SessionChange {
  session: KuliahSession;
  changes: SessionChanges;
  scope?: SeriesScope;
  /** The text of the toast that confirms the change. */
  message: string;
}

/** Saves changes to a listed session without a form. A change to one date can be undone. */
export function useChangeSession(): (change: SessionChange) => void {
  const { mutate: putSession } = useApiMutation({
    mutationFn: (body: KuliahSession) =>
      api.put('/kuliah-sessions/{id}', { path: { id: body.id }, body }),
    entities: ['KuliahSession'],
  });

  async function changeSession({ session, changes, scope, message }: SessionChange) {
    const request = { path: { id: session.id }, body: { ...session, ...changes } };
    if (scope === 'following') {
      const query = { includesSpeaker: 'speakerId' in changes };
      await api.put('/kuliah-sessions/{id}/following', { ...request, query });
      showToast({ message });
    } else {
      const { version } = await api.put('/kuliah-sessions/{id}', request);
      showUndoToast(message, () => putSession({ ...session, version }));
    }
  }

  return useApiMutation({ mutationFn: changeSession, entities: ['KuliahSession'] }).mutate;
}
