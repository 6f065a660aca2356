export const devices = {
  title: 'Telefon',
  thisPhone: 'Telefon ini',
  lastSeen: 'Kali terakhir: %{moment}',
  active: 'Aktif',
  inactive: 'Tidak aktif melebihi 90 hari',
  emptyMessage: 'Telefon yang sudah menyertai disenaraikan di sini.',
  name: 'Nama telefon',
  revoke: 'Keluarkan telefon',
  revokeTitle: 'Keluarkan %{name}?',
  revokeMessage: 'Aksesnya ditamatkan serta-merta. Kod baharu diperlukan untuk menyertai semula.',
  revokeConfirm: 'Keluarkan',
  removeInactive: 'Keluarkan yang tidak aktif',
  removeInactiveTitle: 'Keluarkan telefon yang tidak aktif (%{total})?',
  removeInactiveMessage:
    'Pemiliknya kekal sebagai pengguna, dan boleh menyertai semula dengan kod baharu.',
  entities: {
    Device: 'telefon',
  },
  fields: {
    platform: 'Jenis telefon',
    revoked: 'Dikeluarkan',
  },
};
