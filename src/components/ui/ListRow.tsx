import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { Icon, IconBox, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A count always fits beside the title.
const MAX_SHORT_VALUE_LENGTH = 4;
const DETAIL_STYLE = { variant: 'subhead', color: 'textSecondary' } as const;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box, for example with a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. It is outside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  /** Shows title as a small label above subtitle, as for a field and its value. */
  isField?: boolean;
  /** Draws title in the regular weight, as suits a whole sentence. */
  isSentence?: boolean;
  /** The row acts when pressed and opens nothing, so it has no chevron. */
  isImmediate?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, value, trailing, isDestructive, onPress } = props;
  const enabledColor = isDestructive ? 'danger' : 'text';
  const mainStyle = {
    variant: props.isSentence ? 'body' : 'headline',
    color: props.isDisabled && !props.isField ? 'textSecondary' : enabledColor,
  } as const;
  const [titleStyle, subtitleStyle] = props.isField
    ? [DETAIL_STYLE, mainStyle]
    : [mainStyle, DETAIL_STYLE];
  const wrappingStyle = useIsSingleColumn() ? styles.fullWidth : styles.partialWidth;
  const isValueShort = (value?.length ?? 0) <= MAX_SHORT_VALUE_LENGTH;
  const valueText = value ? (
    <Text color="textSecondary" style={!isValueShort && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <Row gap="md" style={styles.content}>
      {leading ?? (icon && <IconBox name={icon} tone={isDestructive ? 'danger' : tone} />)}
      {/* With large text, a long value moves below the title instead of breaking its words. */}
      <View style={styles.texts}>
        <Column style={[styles.titles, Boolean(subtitle) && wrappingStyle]}>
          <Text {...titleStyle}>{title}</Text>
          {subtitle ? <Text {...subtitleStyle}>{subtitle}</Text> : null}
        </Column>
        {!isValueShort && valueText}
      </View>
      {isValueShort && valueText}
      {onPress && !trailing && !isDestructive && !props.isImmediate && !props.isDisabled && (
        <Icon name="chevron-forward" color="textSecondary" />
      )}
    </Row>
  );
  return (
    <Row gap="xs" style={trailing ? styles.withTrailing : undefined}>
      {onPress ? (
        <Touchable disabled={props.isDisabled} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <Column grows>{content}</Column>
      )}
      {trailing}
    </Row>
  );
}

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps) {
  const colors = useColors();
  const activeColor = row.tone === 'danger' ? colors.dangerFill : colors.primary;
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Column aria-hidden style={styles.inert}>
        <ListRow
          {...row}
          trailing={
            <Switch
              value={value}
              disabled={isDisabled}
              trackColor={{ false: colors.border, true: activeColor }}
              thumbColor={colors.white}
              ios_backgroundColor={colors.border}
              style={isDisabled && styles.disabled}
            />
          }
        />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  content: { minHeight: sizes.row, paddingHorizontal: spacing.md, paddingVertical: 10 },
  withTrailing: { paddingEnd: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  // A subtitle wraps, so its full length must not push the value down.
  partialWidth: { flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  value: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  inert: { pointerEvents: 'none' },
});
