import type { PropsWithChildren } from 'react';

import { Hero } from '@/components/ui/Hero';

/** children is the row with the site's name and the connection status. */
export function PrayerHero({ children }: PropsWithChildren) {
  return <Hero gradient="day">{children}</Hero>;
}
