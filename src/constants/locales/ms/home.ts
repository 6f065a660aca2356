export const home = {
  tabs: {
    index: 'Utama',
    display: 'Paparan',
    live: 'Siaran',
    finance: 'Kewangan',
    more: 'Lagi',
  },
  onTvNow: 'Di TV sekarang',
  viewTv: 'Lihat TV',
  rotate: 'Putar',
  previewImage: 'Gambar TV: %{title}',
  preview: {
    waiting: 'Menunggu gambar TV…',
    unavailable: 'Tiada gambar dari TV',
  },
  previewHint: 'Dikemas kini setiap 5 saat.',
  previewUnavailableHint:
    'Pastikan kotak TV hidup. Gambar juga tidak dihantar semasa kod sertai dipaparkan.',
  tvMockup: 'Pratonton di TV',
  messagesAndMedia: 'Mesej dan media',
  cardsAndSettings: 'Kad dan tetapan TV',
};
