import type { Schemas } from '@core/api/types';
import type { PrayerSettings } from '@core/prayer/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type LocationSelection = Schemas['DistrictSelection'] | Schemas['CitySelection'];

/** Applies changes to the box's current settings, so a change to another field is never undone. */
async function saveSettings(changes: Partial<PrayerSettings>): Promise<void> {
  const current = await api.get('/prayer/settings');
  await api.put('/prayer/settings', { body: { ...current, ...changes } });
}

export function useSavePrayerSettings({ handlesErrors = false } = {}) {
  return useApiMutation({ mutationFn: saveSettings, entities: ['PrayerSettings'], handlesErrors });
}

export function useDistricts() {
  return useApiQuery('/prayer/districts', { entities: [], isPersisted: false });
}

export function useSaveLocation() {
  const saveLocation = (body: LocationSelection) =>
    'cityId' in body ? api.put('/prayer/city', { body }) : api.put('/prayer/district', { body });
  return useApiMutation({ mutationFn: saveLocation, entities: ['PrayerSettings', 'Box'] });
}
