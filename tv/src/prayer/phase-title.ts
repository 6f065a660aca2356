import type { Language } from '@core/api/types';
import { getPrayerName, MANUAL_PRAYER_NAMES } from '@core/prayer/names';
import type { ManualPrayer, PrayerPhaseLabel } from '@core/prayer/types';

import { TV_TEXT } from '../locales/text';
import type { TvPrayerState } from './usePrayerState';

function isManualLabel(label: PrayerPhaseLabel): label is ManualPrayer['kind'] {
  return label in MANUAL_PRAYER_NAMES;
}

/** Names the phase in a few words, or returns '' outside the full-screen phases. */
export function getPhaseTitle({ phase, schedule }: TvPrayerState, language: Language): string {
  const text = TV_TEXT[language];
  const getName = (label: Exclude<PrayerPhaseLabel, ManualPrayer['kind']>) =>
    getPrayerName(label, language, schedule.isInternational);
  switch (phase.name) {
    case 'azan':
      return text.formatAzanTitle(getName(phase.prayer.label));
    case 'iqamah_countdown':
      return text.formatIqamahTitle(getName(phase.prayer.label));
    case 'khutbah':
      return text.khutbah;
    case 'prayer':
      return text.formatInProgressTitle(
        isManualLabel(phase.label)
          ? MANUAL_PRAYER_NAMES[phase.label][language]
          : text.formatPrayerName(getName(phase.label)),
      );
    default:
      return '';
  }
}
