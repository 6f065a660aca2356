import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, usePagedQuery } from './useApi';

export type Device = Schemas['DeviceResponse'];

export function useDevices({ includeRevoked = false } = {}) {
  return usePagedQuery('/devices', {
    query: { includeRevoked },
    entities: ['Device', 'User'],
    loadsAllPages: true,
  });
}

export function useRenameDevice(id: string) {
  return useApiMutation({
    mutationFn: (body: Schemas['DeviceUpdate']) => api.put('/devices/{id}', { path: { id }, body }),
    entities: ['Device'],
  });
}

export function useRevokeDevice(id: string) {
  return useApiMutation({
    mutationFn: () => api.delete('/devices/{id}', { path: { id } }),
    entities: ['Device'],
  });
}

export function useRevokeInactiveDevices() {
  return useApiMutation({
    mutationFn: () => api.post('/devices/remove-inactive'),
    entities: ['Device'],
  });
}
