import type { users as source } from '../ms/users';
import type { Translation } from '../types';

export const users: Translation<typeof source> = {
  title: 'Users',
  new: 'New user',
  edit: 'User',
  addAndInvite: 'Add and invite',
  notJoined: 'Not joined yet',
  secondAdmin: 'Add a second Administrator, in case your phone is lost.',
  newCode: 'New join code',
  newCodeHint: 'For a new phone, or a forgotten PIN',
  deleteTitle: 'Delete %{name}?',
  deleteMessage:
    'Their phones are signed out at once. You can restore this user for 30 days, and they will need to join again.',
  deleted: 'User deleted',
  bin: 'Deleted · kept for 30 days',
  restore: 'Restore',
  restored: 'User restored. Give them a new join code.',
  roleDescriptions: {
    Admin: 'Everything, including users',
    Treasurer: 'Records collections and makes reports',
    Media: 'Manages everything on the TV',
    Live: 'Runs live broadcasts and recordings',
    Committee: 'Views content and finance summaries',
  },
  invitation: {
    qrCode: 'Invitation QR code',
    validity: "Single use, valid until %{expiry}. They must be on the mosque's Wi-Fi to join.",
    shareText: 'Send the invitation',
    shareQrCode: 'Share QR code',
    showOnTv: 'Show on the TV',
    shownOnTv: 'The code is on the TV for 2 minutes',
    copied: 'Invitation copied',
    message:
      'Assalamu alaikum %{name}. You are invited to join %{site} on Tabuh.\n\nConnect to the site\'s Wi-Fi, copy this message, open Tabuh and press "Paste an invitation".\n\nCode: %{code}\nAddress: %{address}\nBox identity: %{identity}\nValid until %{expiry}.',
  },
  entities: {
    User: 'the user',
  },
  fields: {
    displayName: 'Name',
    role: 'Role',
  },
  values: {
    Admin: 'Administrator',
    Treasurer: 'Treasurer',
    Media: 'Media',
    Live: 'Live Broadcast',
    Committee: 'Committee',
  },
  errors: {
    last_admin:
      'At least one Administrator must have a phone that has joined. Add another Administrator first.',
  },
};
