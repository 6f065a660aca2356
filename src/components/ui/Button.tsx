import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, tones } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: tones.solid,
  secondary: tones.primary,
  plain: { foreground: 'primary', background: 'transparent' },
  destructive: tones.urgent,
  plainDestructive: { foreground: 'danger', background: 'transparent' },
  hero: { foreground: 'onHero', background: 'heroControl' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows only the icon. The label is still announced. */
  isIconOnly?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isIconOnly, isLoading } = props;
  const colors = useColors();
  const hasFill = VARIANTS[variant].background !== 'transparent';
  const { foreground, background } = props.isDisabled ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact || isIconOnly) && styles.compact,
        isCompact && !hasFill && styles.inline,
        isIconOnly && styles.iconOnly,
        hasFill && { backgroundColor: colors[background] },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon name={icon} color={foreground} size={isIconOnly ? sizes.largeIcon : sizes.icon} />
      )}
      {!isIconOnly && (
        <Text variant="headline" color={foreground} isCentered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  inline: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
