import type { Language } from '@core/api/types';
import { getPrayerName, MANUAL_PRAYER_NAMES } from '@core/prayer/names';
import type { ManualPrayer, PrayerPhaseLabel } from '@core/prayer/types';

import type { TvPrayerState } from './usePrayerState';

const ms = {
  azan: 'Azan',
  timeHasCome: (prayer: string) => `Telah masuk waktu ${prayer}`,
  breakFast: 'Selamat berbuka puasa',
  now: 'Sekarang',
  iqamah: (prayer: string) => `Iqamah ${prayer}`,
  iqamahIn: (prayer: string) => `Iqamah ${prayer} dalam`,
  silencePhone: 'Senyapkan telefon bimbit',
  straightenRows: 'Luruskan dan rapatkan saf',
  prayerOf: (prayer: string) => `Solat ${prayer}`,
  inProgress: (prayer: string) => `${prayer} sedang didirikan`,
  khutbah: 'Khutbah sedang disampaikan',
  listenQuietly: 'Sila diam dan dengar',
};

const en: typeof ms = {
  azan: 'Adhan',
  timeHasCome: (prayer) => `It is time for ${prayer}`,
  breakFast: 'It is time to break the fast',
  now: 'Now',
  iqamah: (prayer) => `${prayer} iqamah`,
  iqamahIn: (prayer) => `${prayer} iqamah in`,
  silencePhone: 'Please silence your phone',
  straightenRows: 'Straighten the rows and close the gaps',
  prayerOf: (prayer) => `${prayer} prayer`,
  inProgress: (prayer) => `${prayer} in progress`,
  khutbah: 'The khutbah is being delivered',
  listenQuietly: 'Please listen in silence',
};

const ar: typeof ms = {
  azan: 'أذان',
  timeHasCome: (prayer) => `حان الآن وقت صلاة ${prayer}`,
  breakFast: 'حان وقت الإفطار',
  now: 'الآن',
  iqamah: (prayer) => `إقامة صلاة ${prayer}`,
  iqamahIn: (prayer) => `إقامة صلاة ${prayer} بعد`,
  silencePhone: 'يرجى كتم صوت الهاتف',
  straightenRows: 'سوّوا الصفوف وتراصّوا',
  prayerOf: (prayer) => `صلاة ${prayer}`,
  inProgress: (prayer) => `تُقام الآن ${prayer}`,
  khutbah: 'خطبة الجمعة الآن',
  listenQuietly: 'يرجى الإنصات',
};

export const PHASE_TEXT: Record<Language, typeof ms> = { ms, en, ar };

function isManualLabel(label: PrayerPhaseLabel): label is ManualPrayer['kind'] {
  return label in MANUAL_PRAYER_NAMES;
}

/** Names the phase in a few words, or returns '' outside the full-screen phases. */
export function getPhaseTitle({ phase, schedule }: TvPrayerState, language: Language): string {
  const text = PHASE_TEXT[language];
  const getName = (label: Exclude<PrayerPhaseLabel, ManualPrayer['kind']>) =>
    getPrayerName(label, language, schedule.isInternational);
  switch (phase.name) {
    case 'azan':
      return text.timeHasCome(getName(phase.prayer.label));
    case 'iqamah_countdown':
      return text.iqamah(getName(phase.prayer.label));
    case 'khutbah':
      return text.khutbah;
    case 'prayer':
      return text.inProgress(
        isManualLabel(phase.label)
          ? MANUAL_PRAYER_NAMES[phase.label][language]
          : text.prayerOf(getName(phase.label)),
      );
    default:
      return '';
  }
}
