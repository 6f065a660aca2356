export const media = {
  chooseImage: 'Pilih gambar',
  changeImage: 'Tukar gambar',
  removeImage: 'Buang',
  takePhoto: 'Kamera',
  uploading: 'Sedang dimuat naik…',
  cancelUpload: 'Batalkan muat naik',
  imageRequired: 'Sila pilih gambar.',
  waitForUpload: 'Tunggu sehingga gambar siap dimuat naik.',
  pickFailed: 'Fail itu tidak dapat dibuka. Cuba lagi atau pilih yang lain.',
  cameraDeniedTitle: 'Benarkan kamera',
  cameraDeniedMessage:
    'Untuk mengambil gambar, benarkan Tabuh menggunakan kamera dalam Tetapan telefon.',
  errors: {
    unsupported_image: 'Fail ini rosak atau bukan gambar. Pilih gambar JPEG, PNG, HEIC atau WebP.',
    unsupported_sound: 'Fail ini rosak atau tiada bunyi. Pilih fail MP3, M4A atau WAV.',
    unsupported_video: 'Fail ini rosak atau bukan video. Sila pilih video lain.',
    file_too_large: 'Fail ini melebihi %{maxMegabytes} MB. Sila pilih yang lebih kecil.',
    image_too_large: 'Gambar ini terlalu besar. Ambil semula dengan resolusi biasa.',
    sound_too_long: 'Bunyi ini melebihi 10 minit. Sila pilih yang lebih pendek.',
    media_missing: 'Fail itu sudah tiada di kotak TV. Sila muat naik semula.',
    file_unreadable: 'Fail itu sudah tiada dalam telefon ini. Sila pilih semula.',
  },
};
