import { StyleSheet } from 'react-native';

import { getTextDirection } from '@core/text/direction';

import { TvMockup } from '@/components/display/TvMockup';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Card } from '@/hooks/useCards';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { createTranslator } from '@/lib/translator';

import { ArabicText } from './ArabicText';

const TEXT_PROPS = { isCentered: true, color: 'onHero' } as const;

export function CardPreview({
  kind,
  arabicText,
  text,
  reference,
}: Pick<Card, 'kind' | 'arabicText' | 'text' | 'reference'>) {
  const { t } = useTranslation();
  const translateForTv = createTranslator(useSession().box.tvLang);
  const translation = text || (arabicText ? '' : t('content.cards.placeholder'));
  return (
    <TvMockup>
      <Column gap="xs" style={styles.slide}>
        <Text {...TEXT_PROPS} variant="eyebrow" color="heroAccent">
          {translateForTv(`content.values.${kind}`)}
        </Text>
        {arabicText !== '' && (
          <ArabicText {...TEXT_PROPS} numberOfLines={3}>
            {arabicText}
          </ArabicText>
        )}
        {translation !== '' && (
          <Text
            {...TEXT_PROPS}
            variant="subhead"
            numberOfLines={4}
            style={{ writingDirection: getTextDirection(translation) }}
          >
            {translation}
          </Text>
        )}
        <Text {...TEXT_PROPS} variant="caption" color="onHeroSecondary" numberOfLines={1}>
          {reference}
        </Text>
      </Column>
    </TvMockup>
  );
}

const styles = StyleSheet.create({ slide: { flexGrow: 1, justifyContent: 'center' } });
