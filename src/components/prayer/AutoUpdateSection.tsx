import type { Schemas } from '@core/api/types';

import type { IconName } from '@/components/ui/Icon';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/colors';
import { useIsOnline } from '@/hooks/useConnection';
import { useTimeContext } from '@/hooks/useNow';
import { usePrayerUpdateStatus, useRequestPrayerUpdate } from '@/hooks/usePrayerImports';
import { useSavePrayerSettings } from '@/hooks/usePrayerSettings';
import { useTranslation } from '@/hooks/useTranslation';
import { formatMoment } from '@/lib/schedule';

const SUCCESS = { icon: 'checkmark-circle', tone: 'success' } as const;
const SKIPPED = { icon: 'hand-left', tone: 'neutral' } as const;
const FAILURE = { icon: 'alert-circle', tone: 'danger' } as const;

const OUTCOME_STYLES: Record<Schemas['PrayerUpdateOutcome'], { icon: IconName; tone: Tone }> = {
  updated: SUCCESS,
  unchanged: SUCCESS,
  keptUpload: SKIPPED,
  keptUndo: SKIPPED,
  notPublished: { icon: 'hourglass', tone: 'neutral' },
  unreachable: FAILURE,
  refused: FAILURE,
  invalidReply: FAILURE,
};

export function AutoUpdateSection({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const context = useTimeContext();
  const isOnline = useIsOnline();
  const status = usePrayerUpdateStatus().data;
  const saveSettings = useSavePrayerSettings();
  const requestUpdate = useRequestPrayerUpdate();
  const isChecking = isOnline && (status?.isPending || requestUpdate.isPending);
  const checkedAt = status?.checkedAt;
  return (
    <Section
      hint={
        checkedAt
          ? t('prayer.update.checkedAt', { moment: formatMoment(checkedAt, context) })
          : undefined
      }
    >
      <SwitchRow
        icon="sync"
        title={t('prayer.fields.autoUpdate')}
        subtitle={t('prayer.update.source')}
        value={isEnabled}
        isDisabled={!isOnline || saveSettings.isPending}
        onChange={(autoUpdate) => saveSettings.mutate({ autoUpdate })}
      />
      {status?.outcomes.map(({ year, outcome }) => (
        <ListRow
          key={year}
          {...OUTCOME_STYLES[outcome]}
          title={t('prayer.imports.year', { year })}
          subtitle={t(`prayer.update.outcomes.${outcome}`)}
        />
      ))}
      <OnlineButton
        variant="plain"
        icon="refresh"
        label={t(isChecking ? 'prayer.update.checking' : 'prayer.update.checkNow')}
        isLoading={isChecking}
        onPress={requestUpdate.mutate}
      />
    </Section>
  );
}
