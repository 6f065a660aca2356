import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type Branding = Schemas['BrandingResponse'];
type BrandingChanges = Partial<Omit<Branding, 'version'> & { name: string }>;

export function useBranding() {
  return useApiQuery('/branding', { entities: ['Branding'] });
}

/** Applies changes to the stored values, so another person's edit of another field is kept. */
async function saveBranding({ name, ...changes }: BrandingChanges): Promise<void> {
  if (name !== undefined) {
    const { box } = await api.get('/session');
    await api.put('/box', { body: { ...box, name } });
  }
  await api.put('/branding', { body: { ...(await api.get('/branding')), ...changes } });
}

export function useSaveBranding() {
  return useApiMutation({
    mutationFn: saveBranding,
    entities: ['Box', 'Branding'],
    handlesErrors: true,
  }).mutateAsync;
}
