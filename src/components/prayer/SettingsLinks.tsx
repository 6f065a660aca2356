import { router } from 'expo-router';

import type { PrayerSchedule } from '@core/prayer/types';
import { formatDate } from '@core/time/format';
import { addDays } from '@core/time/site-time';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

export function SettingsLinks({ schedule }: { schedule: PrayerSchedule }) {
  const { t, language } = useTranslation();
  const { settings, isInternational, firstMissingDate } = schedule;
  const today = useToday();

  function describeCoverage(): string {
    if (firstMissingDate === null) return t('prayer.imports.calculated');
    if (firstMissingDate <= today) return t('prayer.expiry.noTimes');
    const date = formatDate(addDays(firstMissingDate, -1), 'dayMonthYear', language);
    return t('prayer.imports.coveredUntil', { date });
  }

  return (
    <>
      <Section title={t('prayer.onTheTv')}>
        <ListRow
          icon="timer"
          title={t('prayer.iqamah')}
          subtitle={t('prayer.iqamahSettings.summary')}
          onPress={() => router.push('/prayer/iqamah')}
        />
        <ListRow
          icon="notifications"
          title={t('prayer.sounds.title')}
          subtitle={t('prayer.sounds.summary')}
          onPress={() => router.push('/prayer/sounds')}
        />
        <ListRow
          icon="tv"
          title={t('prayer.display.title')}
          subtitle={t('prayer.display.summary')}
          onPress={() => router.push('/prayer/display')}
        />
      </Section>
      <Section title={t('prayer.source')}>
        <ListRow
          icon="location"
          tone="success"
          title={settings.locationName ?? ''}
          subtitle={joinDetails(settings.regionName, !isInternational && settings.zone)}
          onPress={() => router.push('/prayer/location')}
        />
        {isInternational && (
          <ListRow
            icon="calculator"
            tone="success"
            title={t('prayer.calculation.title')}
            subtitle={t(`prayer.values.${settings.calculationMethod}`)}
            onPress={() => router.push('/prayer/calculation')}
          />
        )}
        <ListRow
          icon="cloud-download"
          tone="success"
          title={t('prayer.imports.title')}
          subtitle={describeCoverage()}
          onPress={() => router.push('/prayer/imports')}
        />
      </Section>
    </>
  );
}
