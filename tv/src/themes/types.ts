import type { ReactNode } from 'react';

export const SLIDE_TONES = ['default', 'urgent', 'death'] as const;

export type SlideTone = (typeof SLIDE_TONES)[number];

/** An ornament fills its positioned parent, which has this size, and is drawn behind the text. */
export interface OrnamentProps {
  width: number;
  height: number;
  /** Allows a lamp in the top 250 px. */
  hasLamp?: boolean;
}

export interface LayoutProps {
  tone: SlideTone;
  slide: ReactNode;
  /** The ticker, or a notice in its place. */
  footer: ReactNode;
}
