import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation, usePagedQuery } from './useApi';

export const {
  useRecord: useLiveSource,
  useSave: useSaveLiveSource,
  useDelete: useDeleteLiveSource,
} = createResourceHooks('/live-sources', {
  entities: ['LiveSource'],
  deletedMessage: 'live.sources.deleted',
});

export function useLiveSources() {
  return usePagedQuery('/live-sources', { entities: ['LiveSource'], loadsAllPages: true });
}

export function useTestLiveSource() {
  const mutationFn = (body: Schemas['LiveSourceTest']) => api.post('/live-sources/test', { body });
  return useApiMutation({ mutationFn, entities: [], handlesErrors: true });
}
