import { StyleSheet } from 'react-native';

import { fieldLimits } from '@core/api/generated/limits';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { SlideSetting } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';

const ICONS: Record<SlideSetting['kind'], IconName> = {
  announcements: 'megaphone',
  kuliahToday: 'book',
  posters: 'image',
  kuliahWeek: 'library',
  programmes: 'sparkles',
  cards: 'albums',
  funds: 'wallet',
  donation: 'qr-code',
  rosters: 'people',
  calendar: 'calendar',
  worldTime: 'earth',
  videos: 'play',
  tasks: 'checkbox',
};
const { minimum, maximum } = fieldLimits.SlideSetting.durationSec;
const DURATION_STEPS_SEC = [minimum, 8, 10, 12, 15, 20, 30, 45, 60, 90, maximum];

interface SlideSettingRowProps {
  slide: SlideSetting;
  isReadOnly: boolean;
  onChange: (slide: SlideSetting) => void;
  /** Undefined at that end of the list. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

function StepButton(props: { label: string; icon: IconName; onPress?: () => void }) {
  const { onPress = () => undefined } = props;
  return (
    <Button
      {...props}
      variant="secondary"
      isIconOnly
      isDisabled={!props.onPress}
      onPress={onPress}
    />
  );
}

export function SlideSettingRow(props: SlideSettingRowProps) {
  const { slide, isReadOnly, onChange } = props;
  const { kind, enabled, durationSec } = slide;
  const { t } = useTranslation();
  const name = t(`themes.values.${kind}`);
  const hasOwnDuration = kind === 'posters' || kind === 'videos';
  const duration = hasOwnDuration
    ? t(`themes.slides.ownDuration.${kind}`)
    : t('content.seconds', { count: durationSec });
  const hasControls = enabled && !isReadOnly;
  const stepTo = (step: number | undefined) =>
    step === undefined ? undefined : () => onChange({ ...slide, durationSec: step });

  return (
    <Column>
      <SwitchRow
        title={name}
        subtitle={enabled ? (isReadOnly ? duration : undefined) : t('themes.slides.hidden')}
        icon={ICONS[kind]}
        tone={enabled ? 'primary' : 'neutral'}
        value={enabled}
        isDisabled={isReadOnly}
        onChange={(value) => onChange({ ...slide, enabled: value })}
      />
      {hasControls && (
        <Row gap="xs" style={styles.controls}>
          {!hasOwnDuration && (
            <StepButton
              icon="remove"
              label={t('themes.slides.shorten', { name })}
              onPress={stepTo(DURATION_STEPS_SEC.findLast((step) => step < durationSec))}
            />
          )}
          <Text
            variant={hasOwnDuration ? 'subhead' : 'label'}
            color={hasOwnDuration ? 'textSecondary' : 'text'}
            isCentered={!hasOwnDuration}
            style={styles.duration}
          >
            {duration}
          </Text>
          {!hasOwnDuration && (
            <StepButton
              icon="add"
              label={t('themes.slides.lengthen', { name })}
              onPress={stepTo(DURATION_STEPS_SEC.find((step) => step > durationSec))}
            />
          )}
          <Column grows />
          <StepButton
            icon="arrow-up"
            label={t('themes.slides.moveUp', { name })}
            onPress={props.onMoveUp}
          />
          <StepButton
            icon="arrow-down"
            label={t('themes.slides.moveDown', { name })}
            onPress={props.onMoveDown}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  duration: { flexShrink: 1, minWidth: 68 },
});
