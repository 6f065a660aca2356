import { getPrayerName } from '@core/prayer/names';
import { PRAYER_SCHEDULE_ENTITIES, type TimeLabel } from '@core/prayer/types';
import { getMonthRange } from '@core/schedule/calendar';
import { formatClockTime, formatTimeOfDay } from '@core/time/format';

import { createResourceHooks } from './createResourceHooks';
import { useApiQuery } from './useApi';
import { useTranslation } from './useTranslation';

export function usePrayerSchedule() {
  return useApiQuery('/prayer/schedule', { entities: PRAYER_SCHEDULE_ENTITIES });
}

/** Falls back to the schedule's days, which are cached even if the month was never opened. */
export function usePrayerMonth(yearMonth: string) {
  const scheduleDays = usePrayerSchedule().data?.days.filter(({ date }) =>
    date.startsWith(yearMonth),
  );
  const { data, error, refetch } = useApiQuery('/prayer/days', {
    query: getMonthRange(yearMonth),
    entities: PRAYER_SCHEDULE_ENTITIES,
  });
  return { data: data?.items ?? (scheduleDays?.length ? scheduleDays : undefined), error, refetch };
}

/** Formatters that follow the phone's language and the site's settings. */
export function usePrayerFormat() {
  const { language } = useTranslation();
  const schedule = usePrayerSchedule().data;
  const is24Hour = schedule?.settings.uses24HourClock ?? false;
  return {
    getName: (label: TimeLabel) => getPrayerName(label, language, schedule?.isInternational),
    formatTime: (time: string) => formatClockTime(time, is24Hour),
    formatSpokenTime: (time: string) => (is24Hour ? time : formatTimeOfDay(time, language)),
  };
}

export const { useSave: useSaveManualPrayer, useDelete: useDeleteManualPrayer } =
  createResourceHooks('/manual-prayers', {
    entities: ['ManualPrayer'],
    deletedMessage: 'prayer.manual.deleted',
  });
