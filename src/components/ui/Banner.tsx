import { StyleSheet } from 'react-native';

import { tones } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Beside a longer message, an action would squeeze the text into a narrow column.
const MAX_INLINE_MESSAGE_LENGTH = 70;

const DEFAULT_ICONS = {
  primary: 'information-circle',
  accent: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
  inverse: 'information-circle',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps) {
  const { foreground, background } = tones[tone];
  const colors = useColors();
  const isInverse = tone === 'inverse';
  const actionColor = isInverse ? 'inverseAction' : foreground;
  const textColor = isInverse ? foreground : 'text';
  const isLong = (title ?? '').length + message.length > MAX_INLINE_MESSAGE_LENGTH;
  const isActionBelow = useIsSingleColumn() || isLong;
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={
        isActionBelow
          ? [styles.actionBelow, { borderColor: colors[actionColor] }]
          : styles.inlineAction
      }
    >
      <Text variant="label" color={actionColor} isCentered>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Column style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row gap="md" style={styles.row}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
        <Column grows role="alert" aria-live="polite" style={styles.text}>
          {title && (
            <Text variant="label" color={textColor}>
              {title}
            </Text>
          )}
          <Text variant="subhead" color={textColor}>
            {message}
          </Text>
        </Column>
        {!isActionBelow && actionButton}
      </Row>
      {isActionBelow && actionButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, borderRadius: radius.md },
  row: { minHeight: sizes.row },
  text: { paddingVertical: spacing.md },
  inlineAction: { maxWidth: '35%' },
  actionBelow: {
    alignSelf: 'flex-end',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
