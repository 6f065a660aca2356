import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type CloudLink = Schemas['CloudLinkResponse'];

export function useCloudStatus() {
  return useApiQuery('/cloud-link', { entities: ['CloudLink'] });
}

export function useLinkRelay() {
  return useApiMutation({
    mutationFn: (body: Schemas['CloudLinkRequest']) => api.put('/cloud-link', { body }),
    entities: ['CloudLink'],
    handlesErrors: true,
  });
}

export function useUnlinkRelay() {
  return useApiMutation({ mutationFn: () => api.delete('/cloud-link'), entities: ['CloudLink'] });
}
