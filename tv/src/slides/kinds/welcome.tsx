import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { PagedSlide } from '../parts/PagedSlide';
import { Text } from '../parts/Text';

const GREETING = 'السَّلَامُ عَلَيْكُمْ';

/** The slide of a site that has nothing else to show. */
export function useWelcomeSlide(): Slide {
  const { box, text } = useSite();
  const content = (
    <PagedSlide header={<Text variant="arabic">{GREETING}</Text>} contentKey={box.name}>
      <Text variant="title">{text.welcome}</Text>
      <Text variant="detail">{box.name}</Text>
    </PagedSlide>
  );
  return { key: 'welcome', title: text.welcome, content };
}
