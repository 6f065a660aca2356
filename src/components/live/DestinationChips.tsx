import { router } from 'expo-router';

import { Column, Row } from '@/components/ui/Layout';
import { PickerRow } from '@/components/ui/PickerRow';
import { Section, SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useUpdateBroadcast } from '@/hooks/useLive';
import { usePermission } from '@/hooks/useSession';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import {
  type ChipState,
  type Destination,
  DESTINATIONS,
  formatTimeLeft,
  getChipState,
  listPrivacyChoices,
  toggleDestination,
} from '@/lib/live';
import { requestConfirmation } from '@/stores/confirmation';
import { useLiveSetup } from '@/stores/live-setup';
import { showToast } from '@/stores/toasts';

import { DestinationChip } from './DestinationChip';

export function DestinationChips({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const canManageChannel = usePermission('manageChannel');
  const { mutate: updateBroadcast } = useUpdateBroadcast();
  const isSingleColumn = useIsSingleColumn();
  const ChipGroup = isSingleColumn ? Column : Row;
  const { session, setup, overview } = studio;

  async function handlePress(destination: Destination, state: ChipState): Promise<void> {
    const destinations = toggleDestination(setup.destinations, destination);
    const confirmRemoval = () =>
      requestConfirmation({
        title: t(`live.destinations.${destination}.confirmOff`),
        confirmLabel: t('live.destinations.turnOff'),
        isDestructive: true,
      });
    if (state === 'notConnected') {
      if (canManageChannel) router.push('/channel');
      else showToast({ tone: 'error', message: t('live.channel.failures.notConnected') });
    } else if (destinations.length === 0) {
      showToast({ tone: 'error', message: t('live.destinations.chooseOne') });
    } else if (!session) {
      useLiveSetup.setState({ destinations });
    } else if (destinations.includes(destination) || (await confirmRemoval())) {
      updateBroadcast({ id: session.id, destinations });
    }
  }

  const timeLeft = overview && setup.destinations.includes('record') && (
    <Text variant="caption" color="textSecondary">
      {t('live.recordingTimeLeft', { time: formatTimeLeft(overview.recordingSecondsLeft) })}
    </Text>
  );
  return (
    <Column gap="sm">
      <SectionTitle title={t('live.fields.destinations')} trailing={!isSingleColumn && timeLeft} />
      <ChipGroup gap="sm" align="stretch">
        {DESTINATIONS.map((destination) => {
          const state = getChipState(destination, setup.destinations, overview);
          return (
            <DestinationChip
              key={destination}
              destination={destination}
              state={studio.isOnline ? state : 'unknown'}
              onPress={() => handlePress(destination, state)}
            />
          );
        })}
      </ChipGroup>
      {isSingleColumn && timeLeft}
      {!session && setup.destinations.includes('platform') && (
        <Section>
          <PickerRow
            icon="eye"
            title={t('live.fields.privacy')}
            choices={listPrivacyChoices(t)}
            value={setup.privacy}
            onChange={(privacy) => useLiveSetup.setState({ privacy })}
          />
        </Section>
      )}
    </Column>
  );
}
