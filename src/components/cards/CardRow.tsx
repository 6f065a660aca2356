import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Card } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';

import { ArabicText } from './ArabicText';

const KIND_TONES = { hadith: 'primary', zikir: 'success', quran: 'accent' } as const;

export function CardRow({ card }: { card: Card }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/cards/${card.id}`)} style={styles.row}>
      <Row>
        <Badge tone={KIND_TONES[card.kind]} label={t(`content.values.${card.kind}`)} />
        <Text variant="subhead" color="textSecondary" style={styles.reference}>
          {card.reference}
        </Text>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
      {card.arabicText !== '' && (
        <ArabicText isCentered numberOfLines={2}>
          {card.arabicText}
        </ArabicText>
      )}
      {card.text !== '' && (
        <Text
          isCentered
          numberOfLines={2}
          style={{ writingDirection: getTextDirection(card.text) }}
        >
          {card.text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  reference: { flex: 1 },
});
