export const users = {
  title: 'Pengguna',
  new: 'Pengguna baharu',
  edit: 'Pengguna',
  addAndInvite: 'Tambah dan jemput',
  notJoined: 'Belum menyertai',
  secondAdmin: 'Lantik Pentadbir kedua, supaya urusan tidak tergendala jika telefon anda hilang.',
  newCode: 'Kod sertai baharu',
  newCodeHint: 'Untuk telefon baharu, atau jika terlupa PIN',
  deleteTitle: 'Padam %{name}?',
  deleteMessage:
    'Telefonnya dikeluarkan serta-merta. Pengguna ini boleh dipulihkan dalam 30 hari, dan perlu menyertai semula.',
  deleted: 'Pengguna dipadam',
  bin: 'Dipadam · disimpan 30 hari',
  restore: 'Pulihkan',
  restored: 'Pengguna dipulihkan. Berikan kod sertai baharu.',
  roleDescriptions: {
    Admin: 'Semua urusan, termasuk pengguna',
    Treasurer: 'Merekod kutipan dan membuat penyata',
    Media: 'Mengurus semua paparan di TV',
    Live: 'Membuat siaran langsung dan rakaman',
    Committee: 'Melihat paparan dan ringkasan kewangan',
  },
  invitation: {
    qrCode: 'Kod QR jemputan',
    validity:
      'Sekali guna, sah hingga %{expiry}. Penerima perlu menggunakan Wi-Fi masjid atau surau.',
    shareText: 'Hantar jemputan',
    shareQrCode: 'Kongsi kod QR',
    showOnTv: 'Papar di TV',
    shownOnTv: 'Kod dipaparkan di TV selama 2 minit',
    copied: 'Jemputan disalin',
    message:
      'Assalamualaikum %{name}. Anda dijemput menyertai %{site} di Tabuh.\n\nSambung ke Wi-Fi masjid atau surau, salin mesej ini, buka Tabuh dan tekan "Tampal jemputan".\n\nKod: %{code}\nAlamat: %{address}\nTanda pengenalan: %{identity}\nSah hingga %{expiry}.',
  },
  entities: {
    User: 'pengguna',
  },
  fields: {
    displayName: 'Nama',
    role: 'Peranan',
  },
  values: {
    Admin: 'Pentadbir',
    Treasurer: 'Bendahari',
    Media: 'Media',
    Live: 'Siaran Langsung',
    Committee: 'Ahli Jawatankuasa',
  },
  errors: {
    last_admin:
      'Mesti ada sekurang-kurangnya seorang Pentadbir yang telefonnya sudah menyertai. Lantik Pentadbir lain dahulu.',
  },
};
