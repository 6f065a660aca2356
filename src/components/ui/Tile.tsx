import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/theme';

import { useCardStyle } from './Card';
import { IconBox, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this width, counted in units of the text size, a label would break inside a word.
const MIN_TWO_COLUMN_WIDTH = 320;

/** Lays tiles out two to a row. */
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
}

export function Tile({ label, icon, href, tone, value, caption, badge }: TileProps) {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      style={[useCardStyle(), styles.tile, isFullWidth && styles.fullWidth]}
    >
      <Row style={styles.header}>
        <IconBox name={icon} tone={tone} />
        {value !== undefined && (
          <Text variant={String(value).length > 6 ? 'numeralSmall' : 'numeral'}>{value}</Text>
        )}
        {badge}
      </Row>
      <Column>
        <Text variant="headline">{label}</Text>
        {caption ? (
          <Text variant="subhead" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Column>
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
  header: { flexWrap: 'wrap' },
});
