import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';

import { useApiMutation, useApiQuery } from './useApi';

export type Backup = Schemas['BackupResponse'];
export type BackupStatus = Schemas['BackupStatus'];
export type RecoverySheet = Schemas['RecoverySheet'];

export function useBackupStatus() {
  return useApiQuery('/backups', { entities: ['Backup', 'RecoveryKey', 'CloudLink'] });
}

export function useStartBackup() {
  return useApiMutation({ mutationFn: () => api.post('/backups'), entities: ['Backup'] });
}

/** A mutation, so that the key never enters the persisted query cache. */
export function useIssueRecoverySheet() {
  return useApiMutation({
    mutationFn: ({ rotatesKey }: { rotatesKey: boolean }) =>
      api.post(rotatesKey ? '/recovery-key/rotate' : '/recovery-sheet'),
    entities: ['RecoveryKey', 'Backup'],
  });
}
