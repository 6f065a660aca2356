export const connection = {
  title: 'Sambungan',
  status: {
    connecting: 'Menyambung…',
    local: 'Bersambung',
    cloud: 'Melalui awan',
    offline: 'Luar talian',
    identityChanged: 'Identiti kotak berubah',
  },
  explanation: {
    connecting: 'Sedang mencari kotak TV.',
    local: 'Telefon ini bersambung terus ke kotak TV melalui Wi-Fi.',
    cloud:
      'Anda boleh mengurus paparan dan kewangan. Muat naik video dan siaran memerlukan Wi-Fi masjid atau surau.',
    offline: 'Pastikan kotak TV hidup dan telefon ini menggunakan Wi-Fi masjid atau surau.',
    identityChanged:
      'Peranti lain menjawab di alamat kotak TV, jadi tiada apa-apa dihantar. Jika anda di Wi-Fi lain, abaikan sahaja. Jika kotak TV telah diganti, sertai semula.',
  },
  offlineBanner: 'Data terakhir dipaparkan. Tidak boleh disunting.',
  identityChangedBanner: 'Sambungan disekat demi keselamatan.',
  review: 'Semak',
  cloudLink: 'Pautan awan',
  linked: 'Dipautkan. Boleh diurus dari luar.',
  notLinked: 'Belum dipautkan',
  changeAddress: 'Tukar alamat kotak TV',
  newAddress: 'Alamat baharu kotak TV',
  newAddressHint: 'Isi jika alamat kotak TV sudah bertukar. Tidak perlu menyertai semula.',
  addressExample: 'Contoh: 192.168.1.20:8443',
  connect: 'Sambung',
  joinAgain: 'Sertai semula',
};
