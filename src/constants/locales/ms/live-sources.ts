export const sources = {
  title: 'Kamera dan bunyi',
  phoneCamera: 'Kamera telefon',
  kind: 'Jenis',
  kinds: {
    camera: 'Kamera IP',
    audio: 'Strim bunyi',
  },
  choose: {
    camera: 'Pilih kamera',
    audio: 'Pilih bunyi tambahan',
  },
  add: {
    camera: 'Tambah kamera IP',
    audio: 'Tambah strim bunyi',
  },
  addFirst: 'Tambah kamera pertama',
  emptyTitle: 'Belum ada kamera',
  emptyMessage: 'Simpan kamera IP atau CCTV untuk bersiaran tanpa memegang telefon.',
  deleted: 'Sumber dipadam',
  addressHint: 'Lihat manual peranti, atau tanya orang yang memasangnya.',
  savedAddressHint: 'Biarkan kosong untuk mengekalkan alamat dan kata laluan yang disimpan.',
  username: 'Nama pengguna (jika ada)',
  password: 'Kata laluan (jika ada)',
  test: 'Uji sambungan',
  testPassed: 'Sambungan berjaya',
  testPicture: 'Gambar daripada kamera',
  withSound: 'Ada bunyi',
  withoutSound: 'Tiada bunyi',
  transcoded:
    'Kotak TV akan menukar format video ini. Untuk siaran lebih lancar, tetapkan kamera kepada H.264, 1080p atau kurang.',
  failures: {
    invalidAddress:
      'Ini bukan alamat strim. Alamat bermula dengan rtsp, rtmp atau http, dan tiada ruang kosong.',
    forbiddenAddress: 'Alamat ini tidak dibenarkan. Masukkan alamat kamera, bukan alamat kotak TV.',
    unreachable: 'Peranti tidak menjawab. Pastikan ia hidup dan alamatnya betul.',
    unauthorized: 'Peranti menolak nama pengguna atau kata laluan.',
    pathNotFound: 'Peranti menjawab, tetapi tiada strim di alamat ini. Semak hujung alamatnya.',
    noVideo: 'Strim ini tiada gambar.',
    noAudio: 'Strim ini tiada bunyi.',
  },
};
