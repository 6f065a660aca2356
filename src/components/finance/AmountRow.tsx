import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBox, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useTranslation } from '@/hooks/useTranslation';

import { Amount, type AmountFormat } from './Amount';

interface AmountRowProps {
  title: string;
  subtitles?: (string | false)[];
  icon?: IconName;
  tone?: Tone;
  /** Follows the title. */
  badge?: ReactNode;
  amountSen: number;
  format?: AmountFormat;
  /** Stands under the amount. */
  caption?: string;
  /** Runs under the row's full width. */
  footnote?: string;
  onPress?: () => void;
}

/** A list row that ends in an amount. The amount is part of the touch target. */
export function AmountRow(props: AmountRowProps) {
  const { title, subtitles = [], icon, tone, badge, amountSen, format, caption, onPress } = props;
  const isStacked = useIsSingleColumn();
  // Aligns the badges that follow the names of months, which Arabic does not abbreviate.
  const titleWidth = useTranslation().language === 'ar' ? 104 : 82;
  const content = (
    <Column gap="xs" style={styles.row}>
      <Row gap="md">
        {icon && <IconBox name={icon} tone={tone} />}
        <Row grows style={styles.texts}>
          <Column align="flex-start" style={isStacked ? styles.stackedTitles : styles.titles}>
            <Row style={styles.title}>
              <Text
                variant="headline"
                style={[styles.titleText, !icon && { minWidth: titleWidth }]}
              >
                {title}
              </Text>
              {badge}
            </Row>
            {subtitles.filter(Boolean).map((subtitle, index) => (
              <Text key={index} variant="subhead" color="textSecondary" numberOfLines={4}>
                {subtitle}
              </Text>
            ))}
          </Column>
          <Column align={isStacked ? 'flex-start' : 'flex-end'}>
            <Amount amountSen={amountSen} format={format} />
            {caption && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
          </Column>
        </Row>
      </Row>
      {props.footnote && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {props.footnote}
        </Text>
      )}
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  footnote: { marginStart: sizes.iconBox + spacing.md },
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  // An amount that leaves the titles less than their basis moves below them.
  texts: { flexWrap: 'wrap', rowGap: 0 },
  titles: { flexGrow: 1, flexBasis: '45%' },
  stackedTitles: { flexBasis: '100%' },
  title: { flexWrap: 'wrap', rowGap: spacing.xs, maxWidth: '100%' },
  titleText: { flexShrink: 1 },
});
