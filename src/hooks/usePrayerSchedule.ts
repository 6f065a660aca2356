import { buildMonthSheetHtml } from '@core/prayer/month-sheet';
import { getPrayerName } from '@core/prayer/names';
import { PRAYER_SCHEDULE_ENTITIES, type PrayerDay, type TimeLabel } from '@core/prayer/types';
import { getMonthRange } from '@core/schedule/calendar';
import { formatClockTime, formatDate, formatTimeOfDay } from '@core/time/format';

import { joinDetails } from '@/lib/activities';
import { getServices } from '@/services';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation, useApiQuery } from './useApi';
import { useSession } from './useSession';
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
  return {
    data: data?.items ?? (scheduleDays?.length ? scheduleDays : undefined),
    /** False while data is the fallback, which may lack part of the month. */
    isComplete: data !== undefined,
    error,
    refetch,
  };
}

export function useSharePrayerMonth() {
  const { t, language } = useTranslation();
  const siteName = useSession().box.name;
  const schedule = usePrayerSchedule().data;

  async function shareMonth({ yearMonth, days }: { yearMonth: string; days: PrayerDay[] }) {
    if (!schedule) return;
    const month = formatDate(yearMonth, 'monthYear', language);
    const subtitle = joinDetails(t('prayer.title'), month, schedule.settings.locationName);
    const html = buildMonthSheetHtml({
      siteName,
      subtitle,
      dateHeadings: [t('prayer.file.dateColumn'), t('prayer.display.hijri')],
      language,
      schedule,
      days,
    });
    await getServices().documents.sharePdf(`waktu-solat-${yearMonth}.pdf`, html);
  }

  return useApiMutation({ mutationFn: shareMonth, entities: [] });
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
