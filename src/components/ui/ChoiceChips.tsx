import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** segmented draws one bar of equal parts, for two or three choices. */
  variant?: 'chips' | 'segmented';
  isDisabled?: boolean;
}

export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>) {
  const colors = useColors();
  const isSegmented = props.variant === 'segmented';
  const isSingleColumn = useIsSingleColumn();
  const segmentStyle = [styles.segment, !isSingleColumn && styles.equalSegment];
  const barStyle = [styles.bar, { backgroundColor: colors.surfaceMuted }];
  const outlineStyle = [
    styles.outline,
    { borderColor: colors.border, backgroundColor: colors.surface },
  ];
  return (
    <View role="radiogroup" aria-label={props.label} style={isSegmented ? barStyle : styles.group}>
      {props.choices.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={props.isDisabled}
            onPress={() => props.onChange(value)}
            style={[
              styles.chip,
              isSegmented ? segmentStyle : outlineStyle,
              isSingleColumn && props.choices.length === 4 && styles.twoByTwo,
              isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
            ]}
          >
            {icon && <Icon name={icon} color={color} size={16} />}
            <Text variant="label" color={color} isCentered style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radius.lg },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
  },
  outline: { flexGrow: 1, paddingHorizontal: 10, borderWidth: 1 },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs },
  equalSegment: { flexBasis: 0 },
  twoByTwo: { minWidth: '45%' },
  label: { flexShrink: 1 },
});
