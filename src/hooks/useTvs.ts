import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type Tv = Schemas['TvResponse'];

// No event announces that a TV has stopped polling.
const PRESENCE_INTERVAL_MS = 30_000;

export function useTvs() {
  return useApiQuery('/tvs', { entities: ['Tv'], refetchInterval: PRESENCE_INTERVAL_MS });
}

export function useCreateTv() {
  return useApiMutation({
    mutationFn: (body: Schemas['TvCreate']) => api.post('/tvs', { body }),
    entities: ['Tv'],
    handlesErrors: true,
  });
}

export function useUpdateTv({ id, version }: Tv) {
  return useApiMutation({
    mutationFn: (fields: Omit<Schemas['TvUpdate'], 'version'>) =>
      api.put('/tvs/{id}', { path: { id }, body: { ...fields, version } }),
    entities: ['Tv'],
    handlesErrors: true,
  });
}

export function useRevokeTv() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete('/tvs/{id}', { path: { id } }),
    entities: ['Tv'],
  });
}

export function useCreatePairingCode({ handlesErrors = false } = {}) {
  return useApiMutation({
    mutationFn: (id: string) => api.post('/tvs/{id}/pairing-codes', { path: { id } }),
    entities: ['Tv'],
    handlesErrors,
  });
}
