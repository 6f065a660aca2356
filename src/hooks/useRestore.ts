import type { Schemas } from '@core/api/types';
import { MINUTE_MS } from '@core/time/site-time';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type Restore = Schemas['RestoreResponse'];
export type RestoreSource = Schemas['RestoreSource'];
export type Snapshot = Schemas['Snapshot'];

// These requests wait for restic, which can exceed the usual timeout on a USB drive or a relay.
const LISTING_TIMEOUT_MS = 2 * MINUTE_MS;
const CONFIRMATION_TIMEOUT_MS = 15 * MINUTE_MS;

export function useRestoreStatus() {
  return useApiQuery('/restore', { entities: ['Restore'], isPersisted: false });
}

export function useListSnapshots() {
  return useApiMutation({
    mutationFn: (body: RestoreSource) =>
      api.post('/restore/snapshots', { body, timeoutMs: LISTING_TIMEOUT_MS }),
    entities: [],
    handlesErrors: true,
  });
}

export function useStartRestore() {
  return useApiMutation({
    mutationFn: (body: Schemas['RestoreRequest']) => api.post('/restore', { body }),
    entities: ['Restore'],
  });
}

export function useCancelRestore() {
  return useApiMutation({ mutationFn: () => api.delete('/restore'), entities: ['Restore'] });
}

export function useConfirmRestore(id: string) {
  return useApiMutation({
    mutationFn: (body: Schemas['RestoreConfirmation']) =>
      api.post('/restore/{id}/confirm', { path: { id }, body, timeoutMs: CONFIRMATION_TIMEOUT_MS }),
    entities: ['Restore'],
    handlesErrors: true,
  });
}
