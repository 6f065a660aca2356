import type { Language } from '@core/api/types';
import { getPrayerName } from '@core/prayer/names';
import { formatActivityStart, getSessionTitle } from '@core/schedule/labels';
import type { KuliahSession, PrayerAnchor } from '@core/schedule/types';

import { usePrayerSchedule } from './usePrayerSchedule';
import { useTranslation } from './useTranslation';

/** The wording of kuliah and programmes, in the app's language unless another is requested. */
export function useActivityLabels(requestedLanguage?: Language) {
  const appLanguage = useTranslation().language;
  const language = requestedLanguage ?? appLanguage;
  const isInternational = usePrayerSchedule().data?.isInternational;
  return {
    getPrayerName: (prayer: PrayerAnchor) => getPrayerName(prayer, language, isInternational),
    getSessionTitle: (session: Pick<KuliahSession, 'topic' | 'kitab' | 'afterPrayer'>) =>
      getSessionTitle(session, language, isInternational),
    formatStart: (afterPrayer: PrayerAnchor | null, time: string | null) =>
      formatActivityStart(afterPrayer, time, language, isInternational),
  };
}
