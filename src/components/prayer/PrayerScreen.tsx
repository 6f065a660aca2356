import { router } from 'expo-router';

import { formatHijriDate } from '@core/prayer/hijri';
import { getAwaitedPrayer, getPrayerState } from '@core/prayer/state';
import type { PrayerSchedule } from '@core/prayer/types';
import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useTrustedNow } from '@/hooks/useBoxClock';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

import { DayTimetable } from './DayTimetable';
import { ManualPrayerSection } from './ManualPrayerSection';
import { PrayerBanners } from './PrayerBanners';
import { SettingsLinks } from './SettingsLinks';

function NoLocationState() {
  const { t } = useTranslation();
  const canManage = usePermission('managePrayer');
  return (
    <EmptyState
      icon="location"
      title={t('prayer.expiry.noLocation')}
      message={t(canManage ? 'prayer.expiry.chooseLocation' : 'prayer.expiry.tellAdmin')}
    >
      {canManage && (
        <OnlineButton
          label={t('prayer.location.choose')}
          onPress={() => router.push('/prayer/location')}
        />
      )}
    </EmptyState>
  );
}

function TodayView({ schedule }: { schedule: PrayerSchedule }) {
  const { t, language } = useTranslation();
  const now = useTrustedNow();
  const canEditContent = usePermission('editContent');
  const canManage = usePermission('managePrayer');
  const state = getPrayerState(schedule, now);
  const { times, hijriDate } = state;
  const title = joinDetails(
    formatDate(getSiteDate(now, schedule.timeZone), 'weekdayDayMonth', language),
    hijriDate && formatHijriDate(hijriDate, language),
  );
  const { isInternational, settings } = schedule;
  const source = t(isInternational ? 'prayer.cityTimes' : 'prayer.zoneTimes', {
    name: settings.locationName,
    zone: settings.zone,
  });
  return (
    <>
      <PrayerBanners />
      {times && (
        <DayTimetable
          times={times}
          nextKey={getAwaitedPrayer(state)?.key}
          title={title}
          hint={canManage ? undefined : source}
        />
      )}
      <Button
        variant="secondary"
        icon="calendar"
        label={t('prayer.month.title')}
        onPress={() => router.push('/prayer/month')}
      />
      {canManage && <SettingsLinks schedule={schedule} />}
      {canEditContent && <ManualPrayerSection manualPrayers={schedule.manualPrayers} />}
    </>
  );
}

export function PrayerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('prayer.title')} isRefreshable>
      <QueryView query={usePrayerSchedule()}>
        {(schedule) =>
          schedule.settings.zone === null ? <NoLocationState /> : <TodayView schedule={schedule} />
        }
      </QueryView>
    </Screen>
  );
}
