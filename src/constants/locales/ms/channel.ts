export const channel = {
  title: 'Saluran YouTube',
  introduction: 'Sambungkan saluran masjid untuk bersiaran ke YouTube dan memuat naik rakaman.',
  clientSecret: 'Rahsia klien (Client secret)',
  secretHint: 'Biarkan kosong untuk menggunakan rahsia yang disimpan.',
  connect: 'Sambungkan saluran',
  setupTitle: 'Cara mendapatkannya',
  setupHint: 'Percuma, dan dibuat sekali sahaja. Lebih mudah pada komputer.',
  steps: {
    api: {
      title: '1. Hidupkan API YouTube',
      detail: 'Cipta projek Google Cloud, kemudian tekan Enable.',
    },
    consent: {
      title: '2. Terbitkan projek',
      detail: 'Tekan Publish app. Jika tidak, sambungan tamat selepas 7 hari.',
    },
    client: {
      title: '3. Cipta klien',
      detail: 'Pilih jenis “TVs and Limited Input devices”, kemudian salin ID dan rahsianya.',
    },
  },
  enterCode: 'Masukkan kod ini di %{address}',
  waiting: 'Menunggu Google',
  codeHint:
    'Log masuk dengan akaun pemilik saluran masjid, beri kebenaran, kemudian kembali ke sini.',
  openGoogle: 'Salin kod dan buka Google',
  connected: 'Disambung',
  connectedHint: 'Hidupkan YouTube dalam tab Siaran untuk bersiaran ke saluran ini.',
  disconnect: 'Putuskan saluran',
  disconnectTitle: 'Putuskan saluran ini?',
  disconnectMessage: 'Siaran dan muat naik ke YouTube akan terhenti. Video yang sedia ada kekal.',
  disconnectConfirm: 'Putuskan',
  failures: {
    unreachable: 'YouTube tidak dapat dihubungi. Semak internet di masjid.',
    notConnected: 'Saluran YouTube belum disambung. Minta Pentadbir menyambungkannya.',
    consentExpired: 'Kebenaran Google telah tamat. Pentadbir perlu menyambungkan saluran semula.',
    invalidClient:
      'Google tidak menerima ID atau rahsia klien ini. Semak kedua-duanya dan jenis kliennya.',
    accessDenied: 'Kebenaran tidak diberikan di Google. Sila cuba lagi.',
    codeExpired: 'Kod telah tamat tempoh. Sambungkan semula untuk kod baharu.',
    apiDisabled: 'API YouTube belum dihidupkan dalam projek Google.',
    noChannel: 'Akaun Google itu tiada saluran YouTube. Cipta saluran dahulu.',
    liveNotEnabled:
      'Siaran langsung belum diaktifkan untuk saluran ini. Aktifkan di youtube.com/features; ia boleh mengambil 24 jam.',
    liveBlocked:
      'YouTube menyekat siaran langsung saluran ini. Lihat sebabnya di youtube.com/features.',
    quotaExceeded: 'Had harian YouTube telah dicapai. Cuba lagi esok.',
    longUploadNotAllowed:
      'Video melebihi 15 minit memerlukan saluran yang disahkan. Sahkan di youtube.com/verify.',
    rejected: 'YouTube menolak permintaan ini. Semak saluran di YouTube Studio.',
  },
};
