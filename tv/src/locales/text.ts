import type { Language } from '@core/api/types';

const ms = {
  welcome: 'Selamat datang',
  setupTitle: 'Sambungkan telefon anda',
  setupSteps: [
    ['Sertai Wi-Fi di sini', 'Rangkaian yang sama dengan kotak TV.'],
    ['Buka aplikasi Tabuh', 'Imbas kod QR atau taip kod sertai.'],
    ['Tetapkan PIN', 'Enam angka untuk membuka aplikasi.'],
  ],
  boxAddress: 'Alamat kotak TV',
  securityCode: 'Tanda pengenalan',
  joinCode: 'Kod sertai',
  singleUse: 'Sah 24 jam, sekali guna',
};

export type TvText = typeof ms;

const en: TvText = {
  welcome: 'Welcome',
  setupTitle: 'Connect your phone',
  setupSteps: [
    ['Join the Wi-Fi here', 'The same network as the TV box.'],
    ['Open the Tabuh app', 'Scan the QR code or type the join code.'],
    ['Set a PIN', 'Six digits to open the app.'],
  ],
  boxAddress: 'TV box address',
  securityCode: 'Box identity',
  joinCode: 'Join code',
  singleUse: 'Valid for 24 hours, single use',
};

const ar: TvText = {
  welcome: 'أهلًا وسهلًا',
  setupTitle: 'اربط هاتفك',
  setupSteps: [
    ['اتصل بشبكة Wi-Fi هنا', 'الشبكة نفسها التي يستخدمها جهاز الشاشة.'],
    ['افتح تطبيق Tabuh', 'امسح رمز QR أو اكتب رمز الانضمام.'],
    ['عيّن الرقم السري', 'ستة أرقام لفتح التطبيق.'],
  ],
  boxAddress: 'عنوان جهاز الشاشة',
  securityCode: 'هوية الجهاز',
  joinCode: 'رمز الانضمام',
  singleUse: 'صالح 24 ساعة ولمرة واحدة',
};

export const TV_TEXT: Record<Language, TvText> = { ms, en, ar };
