import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Tone, tones } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';
import { type ChipState, type Destination } from '@/lib/live';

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

export function DestinationChip({ destination, state, onPress }: ChipProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const fill = FILLED_STATES[state];
  const { foreground, background } = tones[fill?.tone ?? 'neutral'];
  const name = t(`live.destinations.${destination}.name`);
  const stateText =
    state === 'waiting' || state === 'active' || state === 'failed'
      ? t(`live.destinations.${destination}.${state}`)
      : t(`live.destinations.${state}`);
  const isStacked = useIsSingleColumn();
  const icon = <Icon name={ICONS[destination]} color={foreground} size={24} />;
  const stateIcon = fill && <Icon name={fill.icon} color={foreground} size={18} />;
  const labels = (
    <>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </Text>
      <Text variant="caption" color={foreground}>
        {stateText}
      </Text>
    </>
  );
  return (
    <Touchable
      role="switch"
      aria-label={`${name}: ${stateText}`}
      aria-checked={fill !== undefined}
      disabled={state === 'unknown'}
      onPress={onPress}
      style={[
        styles.chip,
        isStacked ? styles.chipInColumn : styles.chipInRow,
        fill
          ? { backgroundColor: colors[background], borderColor: colors[foreground] }
          : { borderColor: colors.border, borderStyle: 'dashed' },
      ]}
    >
      {isStacked ? (
        <>
          {icon}
          <Row grows style={styles.labels}>
            {labels}
          </Row>
          {stateIcon}
        </>
      ) : (
        <>
          <Row style={styles.icons}>
            {icon}
            {stateIcon}
          </Row>
          {labels}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    padding: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  icons: { justifyContent: 'space-between', marginBottom: spacing.xs },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  chipInRow: { flex: 1, paddingHorizontal: spacing.sm, justifyContent: 'flex-start' },
  chipInColumn: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
