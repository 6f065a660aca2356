import { router } from 'expo-router';

import { MANUAL_PRAYER_NAMES } from '@core/prayer/names';
import type { ManualPrayer } from '@core/prayer/types';
import { getScheduleStatus } from '@core/time/schedule';

import { ControlRow } from '@/components/ui/ControlRow';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import { useTimeContext } from '@/hooks/useNow';
import { useDeleteManualPrayer } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSchedule } from '@/lib/schedule';

export function ManualPrayerSection({ manualPrayers }: { manualPrayers: ManualPrayer[] }) {
  const { t, language } = useTranslation();
  const context = useTimeContext();
  const isOnline = useIsOnline();
  const deletePrayer = useDeleteManualPrayer();
  return (
    <Section title={t('prayer.manual.section')}>
      {manualPrayers.map((prayer) => {
        const status = getScheduleStatus(prayer, context.now);
        if (status === 'ended') return null;
        return (
          <ControlRow
            key={prayer.id}
            icon={status === 'showing' ? 'tv' : 'time'}
            tone="accent"
            title={MANUAL_PRAYER_NAMES[prayer.kind][language]}
            subtitle={describeSchedule(prayer, context)}
          >
            <OnlineButton
              isCompact
              variant="plainDestructive"
              label={t(status === 'showing' ? 'prayer.manual.end' : 'common.delete')}
              onPress={() => deletePrayer(prayer)}
            />
          </ControlRow>
        );
      })}
      <ListRow
        icon="moon"
        title={t('prayer.manual.title')}
        subtitle={t('prayer.manual.summary')}
        isDisabled={!isOnline}
        onPress={() => router.push('/prayer/manual')}
      />
    </Section>
  );
}
