import type { Schemas } from '@core/api/types';
import { MINUTE_MS } from '@core/time/site-time';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type BoxHealth = Schemas['BoxHealth'];
export type MailPreference = Schemas['MailPreferenceResponse'];

export function useBoxHealth() {
  return useApiQuery('/box/health', {
    entities: ['Backup', 'ClockConfirmation', 'CloudLink', 'PrayerImport', 'RecoveryKey', 'Tv'],
    refetchInterval: MINUTE_MS,
  });
}

export function useMailPreference() {
  return useApiQuery('/mail-preference', { entities: ['MailPreference'] });
}

export function useUpdateMailPreference() {
  return useApiMutation({
    mutationFn: (body: Schemas['MailPreferenceUpdate']) => api.put('/mail-preference', { body }),
    entities: ['MailPreference'],
    handlesErrors: true,
  });
}

export function useSendTestMail() {
  return useApiMutation({ mutationFn: () => api.post('/mail-preference/test'), entities: [] });
}
