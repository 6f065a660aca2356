import type { ReactNode } from 'react';

import type { Schemas } from '@core/api/types';

import type { SlideTone } from '../themes/types';

export type SlideKind = Schemas['SlideKind'];

export interface Slide {
  /** Identifies the slide. A slide whose key changes is shown as a new one. */
  key: string;
  /** Names the slide in the phone's preview. */
  title: string;
  content: ReactNode;
  isUrgent?: boolean;
  tone?: SlideTone;
  /** A poster takes the whole screen; a video leaves a bar for the clock and the next prayer. */
  coverage?: 'full' | 'captioned';
  /** Slides of one group take turns: each cycle shows one of them. */
  group?: string;
  /** The time for each page. Rotation fills it in from the slide settings. */
  durationMs?: number;
}
