import { useEffect } from 'react';

import type { EntityName, Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { createDeletionHooks } from './createResourceHooks';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useConnectionStatus } from './useConnection';
import { usePermission } from './useSession';

export type Recording = Schemas['RecordingResponse'];

const entities: EntityName[] = ['Recording'];

export const { useDelete: useDeleteRecording } = createDeletionHooks<Recording>('/recordings', {
  entities,
  deletedMessage: 'live.recordings.deleted',
});

export function useRecording(id: string) {
  return useApiQuery('/recordings/{id}', { path: { id }, entities });
}

export function useRecordings() {
  return usePagedQuery('/recordings', { entities });
}

export function useRecordingStorage() {
  return useApiQuery('/recordings/storage', { entities });
}

export function useRetryRecording(id: string) {
  const mutationFn = () => api.post('/recordings/{id}/retry', { path: { id } });
  return useApiMutation({ mutationFn, entities });
}

export function useRequestUpload(id: string) {
  const mutationFn = (body: Schemas['RecordingUploadCreate']) =>
    api.post('/recordings/{id}/upload', { path: { id }, body });
  return useApiMutation({ mutationFn, entities, handlesErrors: true });
}

export function useCancelUpload(id: string) {
  const mutationFn = () => api.delete('/recordings/{id}/upload', { path: { id } });
  return useApiMutation({ mutationFn, entities });
}

export function useCreateClip(id: string) {
  const mutationFn = (body: Schemas['RecordingClipCreate']) =>
    api.post('/recordings/{id}/clips', { path: { id }, body });
  return useApiMutation({ mutationFn, entities: ['Video'], handlesErrors: true });
}

/** Starts the uploads that were requested away from the site, whenever this phone is back. */
export function useUploadRelease(): void {
  const canUpload = usePermission('broadcast');
  const isLocal = useConnectionStatus() === 'local';
  const { mutate: releaseUploads } = useApiMutation({
    mutationFn: () => api.post('/recordings/release-uploads'),
    entities: [],
    // Nobody asked just now, so a failure stays quiet and the next connection tries again.
    handlesErrors: true,
  });
  useEffect(() => {
    if (canUpload && isLocal) releaseUploads();
  }, [canUpload, isLocal, releaseUploads]);
}
