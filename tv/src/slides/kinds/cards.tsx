import type { CSSProperties } from 'react';

import type { Schemas } from '@core/api/types';

import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { PagedSlide } from '../parts/PagedSlide';
import { Text } from '../parts/Text';

const MAX_ARABIC_SIZE_PX = 190;
// The area that a text needs grows with its length, so its size falls with the square root.
const ARABIC_SIZE_FACTOR = 1100;

function CardSlide({ card }: { card: Schemas['CardResponse'] }) {
  const { text } = useSite();
  const size = Math.min(MAX_ARABIC_SIZE_PX, ARABIC_SIZE_FACTOR / Math.sqrt(card.arabicText.length));
  const style = { height: '100%', '--slide-align': 'center', '--arabic-size': `${size}px` };
  return (
    <div style={style as CSSProperties}>
      <PagedSlide header={<Text variant="eyebrow">{text.cardKinds[card.kind]}</Text>} isProse>
        <Text variant="arabic">{card.arabicText}</Text>
        <Text variant="body">{card.text}</Text>
        <Text variant="detail">{card.reference}</Text>
      </PagedSlide>
    </div>
  );
}

export function useCardSlides(): Slide[] {
  const { text } = useSite();
  const cards = useDisplayData('/display/cards', ['Card'])?.items ?? [];
  return cards.map((card) => ({
    key: `${card.id}:${card.version}`,
    title: text.cardKinds[card.kind],
    group: 'cards',
    content: <CardSlide card={card} />,
  }));
}
