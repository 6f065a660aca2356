import { getPrayerName } from '@core/prayer/names';
import type { TimeLabel } from '@core/prayer/types';

import { useSite } from '../site';
import { useBoardState } from './board-state';

export function usePrayerName(): (label: TimeLabel) => string {
  const { language } = useSite();
  const { isInternational } = useBoardState().prayer.schedule;
  return (label) => getPrayerName(label, language, isInternational);
}
