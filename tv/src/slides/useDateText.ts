import { formatActivityStart } from '@core/schedule/labels';
import type { PrayerAnchor } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { useBoardState } from '../board/board-state';
import { useSite } from '../site';

/** Formats the dates and start times of slides in the TV's language. */
export function useDateText() {
  const { language, text, is24Hour } = useSite();
  const { today, prayer } = useBoardState();
  return {
    /** Returns 'Hari ini' for today, else the weekday or the date. */
    formatDay(date: string, style: 'weekday' | 'dayMonth'): string {
      return date === today ? text.today : formatDate(date, style, language);
    },
    formatRange(first: string, last: string): string {
      return [first, last].map((date) => formatDate(date, 'dayMonth', language)).join(' – ');
    },
    formatStart(afterPrayer: PrayerAnchor | null, time: string | null): string {
      if (time && is24Hour) return time;
      return formatActivityStart(afterPrayer, time, language, prayer.schedule.isInternational);
    },
  };
}
