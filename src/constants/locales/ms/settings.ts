export const settings = {
  thisPhone: 'Telefon ini',
  committee: 'Jawatankuasa',
  language: 'Bahasa aplikasi',
  appearance: 'Rupa',
  colorSchemes: {
    system: 'Ikut telefon',
    light: 'Cerah',
    dark: 'Gelap',
  },
};
