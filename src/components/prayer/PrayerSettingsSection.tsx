import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

export function PrayerSettingsSection() {
  const { t } = useTranslation();
  return (
    <Section>
      <ListRow
        icon="moon"
        tone="accent"
        title={t('prayer.title')}
        subtitle={usePrayerSchedule().data?.settings.locationName ?? undefined}
        onPress={() => router.push('/prayer')}
      />
    </Section>
  );
}
