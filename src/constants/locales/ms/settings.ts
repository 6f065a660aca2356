export const settings = {
  thisPhone: 'Telefon ini',
  committee: 'Jawatankuasa',
  language: 'Bahasa aplikasi',
  appearance: 'Warna',
  colorSchemes: {
    system: 'Ikut telefon',
    light: 'Cerah',
    dark: 'Gelap',
  },
};
