import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/useFontScale';

import { useCardStyle } from './Card';
import { IconBox, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_SHORT_VALUE_LENGTH = 6;
// A longer value does not fit beside the icon of a half-width tile.
const MAX_INLINE_VALUE_LENGTH = 9;
const NUMERAL_VARIANTS = { short: 'numeral', long: 'numeralSmall' } as const;
const ARABIC_VARIANTS = { short: 'title', long: 'headline' } as const;

/** Lays tiles out two to a row, or one with large text. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

interface TileProps {
  label: string;
  icon: IconName;
  href: Href;
  tone?: Tone;
  /** A count or an amount. */
  value?: string | number;
  caption?: string;
  badge?: ReactNode;
  /** Lays the tile out as one row, for the odd tile at the end of a grid. */
  isFullWidth?: boolean;
}

export function Tile(props: TileProps) {
  const { label, icon, href, tone, value, caption, badge } = props;
  const isFullWidth = useIsSingleColumn() || props.isFullWidth;
  const isValueLong = String(value).length > MAX_SHORT_VALUE_LENGTH;
  const isValueBelowLabel = isFullWidth
    ? isValueLong
    : String(value).length > MAX_INLINE_VALUE_LENGTH;
  // The numeral font has no Arabic letters.
  const variants = getTextDirection(String(value)) === 'rtl' ? ARABIC_VARIANTS : NUMERAL_VARIANTS;
  const valueText = value !== undefined && (
    <Text variant={isValueLong ? variants.long : variants.short}>{value}</Text>
  );
  const labels = (
    <Column style={styles.labels}>
      <Text variant="headline">{label}</Text>
      {isValueBelowLabel && valueText}
      {caption ? (
        <Text variant="subhead" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      style={[useCardStyle(), styles.tile, isFullWidth && styles.fullWidth]}
    >
      {isFullWidth ? (
        <Row gap="md">
          <IconBox name={icon} tone={tone} />
          <Column grows gap="xs" align="flex-start">
            {labels}
            {badge}
          </Column>
          {!isValueBelowLabel && valueText}
        </Row>
      ) : (
        <>
          <Row style={styles.wrapping}>
            <IconBox name={icon} tone={tone} />
            {!isValueBelowLabel && valueText}
            {badge}
          </Row>
          {labels}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  wrapping: { flexWrap: 'wrap' },
  labels: { alignSelf: 'stretch' },
});
