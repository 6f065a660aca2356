import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { PickerRow } from '@/components/ui/PickerRow';
import { Section, SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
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

const ICONS: Record<Destination, IconName> = {
  screen: 'tv',
  platform: 'logo-youtube',
  record: 'radio-button-on',
};
// The other states are drawn as an empty outline.
const FILLED_STATES: Partial<Record<ChipState, { tone: Tone; icon: IconName }>> = {
  ready: { tone: 'primary', icon: 'checkmark-circle' },
  waiting: { tone: 'accent', icon: 'time' },
  active: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

interface ChipProps {
  destination: Destination;
  state: ChipState;
  onPress: () => void;
}

function DestinationChip({ destination, state, onPress }: ChipProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const fill = FILLED_STATES[state];
  const { foreground, background } = tones[fill?.tone ?? 'neutral'];
  const name = t(`live.destinations.${destination}.name`);
  const stateText =
    state === 'waiting' || state === 'active' || state === 'failed'
      ? t(`live.destinations.${destination}.${state}`)
      : t(`live.destinations.${state}`);
  return (
    <Touchable
      role="switch"
      aria-label={`${name}: ${stateText}`}
      aria-checked={fill !== undefined}
      disabled={state === 'unknown'}
      onPress={onPress}
      style={[
        styles.chip,
        fill
          ? { backgroundColor: colors[background], borderColor: colors[foreground] }
          : { borderColor: colors.border, borderStyle: 'dashed' },
      ]}
    >
      <Row style={styles.icons}>
        <Icon name={ICONS[destination]} color={foreground} size={24} />
        {fill && <Icon name={fill.icon} color={foreground} size={18} />}
      </Row>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      <Text variant="caption" color={foreground}>
        {stateText}
      </Text>
    </Touchable>
  );
}

export function DestinationChips({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const canManageChannel = usePermission('manageChannel');
  const { mutate: updateBroadcast } = useUpdateBroadcast();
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
    <Text variant="caption" color="textSecondary" style={styles.timeLeft}>
      {t('live.recordingTimeLeft', { time: formatTimeLeft(overview.recordingSecondsLeft) })}
    </Text>
  );
  return (
    <Column gap="sm">
      <SectionTitle title={t('live.fields.destinations')} trailing={timeLeft} />
      <Row align="stretch">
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
      </Row>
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

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  icons: { justifyContent: 'space-between', marginBottom: spacing.xs },
  timeLeft: { maxWidth: '70%' },
});
