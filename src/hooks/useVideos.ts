import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';

export type Video = Schemas['VideoResponse'];

export const {
  useRecord: useVideo,
  useSave: useSaveVideo,
  useDelete: useDeleteVideo,
} = createResourceHooks('/videos', { entities: ['Video'], deletedMessage: 'videos.deleted' });

export function useVideos() {
  return usePagedQuery('/videos', { entities: ['Video'], loadsAllPages: true });
}

export function useRetryVideo() {
  const mutationFn = (id: string) => api.post('/videos/{id}/retry', { path: { id } });
  return useApiMutation({ mutationFn, entities: ['Video'] });
}

/** The box checks the link's form and asks YouTube whether the video can be embedded. */
export function useVideoLink(url: string) {
  return useApiQuery('/video-link', {
    query: { url },
    entities: [],
    enabled: url !== '',
    isPersisted: false,
  });
}

export function inspectVideoLink(url: string) {
  return api.get('/video-link', { query: { url } });
}
