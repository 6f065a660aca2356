import { createContext, use } from 'react';

import type { Language, Schemas } from '@core/api/types';
import type { ThemeChoice } from '@core/theme/definitions';

import type { TvText } from './locales/ms';

export type Orientation = 'landscape' | 'portrait';

/** What every part of the page needs to know about the site and the screen. */
export interface Site {
  box: Schemas['BoxResponse'];
  language: Language;
  timeZone: string;
  is24Hour: boolean;
  orientation: Orientation;
  theme: ThemeChoice;
  text: TvText;
  /** Formats 'HH:mm' in the site's hour format. */
  formatTime: (time: string) => string;
}

export const SiteContext = createContext<Site | undefined>(undefined);

export function useSite(): Site {
  const site = use(SiteContext);
  if (!site) throw new Error('useSite requires a Stage ancestor.');
  return site;
}
