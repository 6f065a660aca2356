import type { PropsWithChildren } from 'react';

import { PagedSlide } from './PagedSlide';
import { Text } from './Text';

interface HeroSlideProps extends PropsWithChildren {
  eyebrow: string;
  title: string;
  isUrgent?: boolean;
  contentKey?: string;
}

/** A slide about one thing: a label, a large title, and details under it. */
export function HeroSlide({ eyebrow, title, isUrgent, contentKey, children }: HeroSlideProps) {
  const header = (
    <>
      <Text variant={isUrgent ? 'urgentLabel' : 'eyebrow'}>{eyebrow}</Text>
      <Text variant="title">{title}</Text>
    </>
  );
  return (
    <PagedSlide header={header} contentKey={`${eyebrow} ${title} ${contentKey}`} isProse>
      {children}
    </PagedSlide>
  );
}
