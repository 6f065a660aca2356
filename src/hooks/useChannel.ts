import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

const POLL_INTERVAL_MS = 3000;

export type Channel = Schemas['ChannelResponse'];

export function useChannel() {
  return useApiQuery('/channel', { entities: ['Channel'], isPersisted: false });
}

export function useStartAuthorization() {
  const mutationFn = (body: Schemas['ChannelAuthorizationCreate']) =>
    api.post('/channel/authorization', { body });
  return useApiMutation({ mutationFn, entities: ['Channel'], handlesErrors: true });
}

/** Asks the box to check with Google. The outcome arrives as a change to the channel. */
export function useAuthorizationPolling(): void {
  useQuery({
    queryKey: ['/channel/authorization/poll'],
    queryFn: () => api.post('/channel/authorization/poll'),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { entities: [], isPersisted: false },
  });
}

export function useDisconnectChannel() {
  return useApiMutation({ mutationFn: () => api.delete('/channel'), entities: ['Channel'] });
}
