import type { devices as source } from '../ms/devices';
import type { Translation } from '../types';

export const devices: Translation<typeof source> = {
  title: 'Phones',
  thisPhone: 'This phone',
  lastSeen: 'Last seen %{moment}',
  active: 'Active',
  inactive: 'Inactive for over 90 days',
  emptyMessage: 'Phones that have joined are listed here.',
  name: 'Phone name',
  revoke: 'Remove phone',
  revokeTitle: 'Remove %{name}?',
  revokeMessage: 'Its access ends at once. A new code is needed to join again.',
  revokeConfirm: 'Remove',
  removeInactive: 'Remove inactive',
  removeInactiveTitle: 'Remove inactive phones (%{total})?',
  removeInactiveMessage: 'Their owners remain users, and can join again with a new code.',
  entities: {
    Device: 'the phone',
  },
  fields: {
    platform: 'Phone type',
    revoked: 'Removed',
  },
};
