import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation, usePagedQuery } from './useApi';

export type User = Schemas['UserResponse'];

export const {
  useRecord: useUser,
  useSave: useSaveUser,
  useDelete: useDeleteUser,
  useRestore: useRestoreUser,
} = createResourceHooks('/users', {
  entities: ['User', 'Device'],
  deletedMessage: 'users.deleted',
});

export function useUsers({ deleted = false } = {}) {
  return usePagedQuery('/users', { query: { deleted }, entities: ['User'], loadsAllPages: true });
}

export function useCreateInvitation({ handlesErrors = false } = {}) {
  return useApiMutation({
    mutationFn: (id: string) => api.post('/users/{id}/invitations', { path: { id } }),
    entities: ['JoinCode'],
    handlesErrors,
  });
}

export function useShowInvitationOnTv() {
  return useApiMutation({
    mutationFn: (id: string) => api.post('/invitations/{id}/show-on-tv', { path: { id } }),
    entities: ['JoinCode'],
  });
}
