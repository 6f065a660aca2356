import type { Schemas } from '@core/api/types';

import { BOX_ADDRESS, BOX_FINGERPRINT, FakeBox } from '../fakes/box';

export const RECOVERY_KEY = 'K7M4Q9XDABCDEFGH23456789';
export const JOIN_LINK = `tabuh://join?address=${BOX_ADDRESS}&code=${RECOVERY_KEY}&fingerprint=${BOX_FINGERPRINT}`;
export const BACKUP_TIME = '2027-01-05T18:30:00Z';

export function buildBackup(state: Schemas['BackupState']): Schemas['BackupResponse'] {
  const fields = { id: 'backup', createdAt: BACKUP_TIME, sizeBytes: 48e6, encrypted: true };
  return { ...fields, state, kind: 'nightly', copies: [] };
}

/** Returns a box and its backup status, which a test may change. */
export function createBackupBox(fields: Partial<Schemas['BackupStatus']> = {}) {
  const box = new FakeBox();
  const status: Schemas['BackupStatus'] = {
    locations: [{ location: 'box', isAvailable: true, lastSuccessAt: null, errorCode: null }],
    recentBackups: [buildBackup('succeeded')],
    hasRecentOffBoxCopy: true,
    isRecoverySheetCurrent: true,
    ...fields,
  };
  box.addRoute('get', '/backups', () => status);
  return { box, status };
}
