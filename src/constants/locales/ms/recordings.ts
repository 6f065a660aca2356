export const recordings = {
  title: 'Rakaman',
  item: 'Rakaman',
  emptyTitle: 'Belum ada rakaman',
  emptyMessage: 'Setiap siaran yang dirakam disimpan di sini sehingga anda memadamnya.',
  length: 'Tempoh %{time}',
  deleted: 'Rakaman dipadam',
  usage: '%{used} digunakan · %{free} kosong',
  status: {
    recording: 'Sedang dirakam',
    processing: 'Sedang disiapkan',
    failed: 'Gagal disiapkan',
    absent: 'Tiada dalam kotak ini',
  },
  statusHint: {
    recording: 'Boleh dimainkan selepas siaran tamat.',
    processing: 'Biasanya siap dalam beberapa minit.',
    failed: 'Bahagian yang dirakam masih disimpan. Kosongkan ruang, kemudian cuba lagi.',
    absent: 'Sandaran tidak mengandungi video, jadi rakaman ini tidak dipulihkan.',
  },
};

export const uploads = {
  title: 'Muat naik ke YouTube',
  start: 'Muat naik',
  queue: 'Masukkan dalam giliran',
  retry: 'Muat naik gagal. Cuba lagi',
  cancel: 'Batalkan muat naik',
  wifiHint: 'Muat naik bermula apabila anda membuka Tabuh melalui Wi-Fi masjid.',
  boxHint:
    'Kotak TV yang memuat naik, jadi anda boleh menutup aplikasi. Muat naik berhenti seketika semasa siaran.',
  status: {
    waitingForWifi: 'Menunggu Wi-Fi masjid',
    queued: 'Dalam giliran muat naik',
    uploading: 'Memuat naik %{percent}%',
    done: 'Ada di YouTube',
    failed: 'Muat naik gagal',
  },
};

export const clips = {
  title: 'Potong klip',
  hint: 'Tayangkan sebahagian rakaman ini di TV',
  pickHint: 'Pilih rakaman yang hendak dipotong.',
  clipStart: 'Mula',
  clipEnd: 'Tamat',
  length: 'Panjang klip %{time}',
  step: '%{seconds} s',
  sound: 'Mainkan bunyi di TV',
  save: 'Simpan klip',
  saved: 'Klip sedang disiapkan untuk TV',
};
