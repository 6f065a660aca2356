import { StyleSheet } from 'react-native';

import { SlideLine } from '@/components/display/SlideMockup';
import { TvMockup } from '@/components/display/TvMockup';
import { Column } from '@/components/ui/Layout';
import type { Card } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';
import { useTvTranslator } from '@/hooks/useTvTranslator';

import { ArabicText } from './ArabicText';

export function CardPreview({
  kind,
  arabicText,
  text,
  reference,
}: Pick<Card, 'kind' | 'arabicText' | 'text' | 'reference'>) {
  const { t } = useTranslation();
  const translateForTv = useTvTranslator();
  const translation = text || (arabicText ? '' : t('content.cards.placeholder'));
  return (
    <TvMockup>
      <Column gap="xs" style={styles.slide}>
        <SlideLine
          text={translateForTv(`content.values.${kind}`)}
          variant="eyebrow"
          color="heroAccent"
        />
        {arabicText !== '' && (
          <ArabicText isCentered color="onHero" numberOfLines={3}>
            {arabicText}
          </ArabicText>
        )}
        <SlideLine text={translation} variant="subhead" numberOfLines={4} />
        <SlideLine text={reference} variant="caption" color="onHeroSecondary" numberOfLines={1} />
      </Column>
    </TvMockup>
  );
}

const styles = StyleSheet.create({ slide: { flexGrow: 1, justifyContent: 'center' } });
