import type { ReactNode } from 'react';

export type Tone = 'default' | 'urgent' | 'death' | 'accent';

/** An ornament fills its positioned parent, which has this size, and is drawn behind the text. */
export interface OrnamentProps {
  width: number;
  height: number;
  /** Allows a lamp in the top 250 px. */
  hasLamp?: boolean;
}

export interface LayoutProps {
  tone: Tone;
  slide: ReactNode;
  /** The ticker, or a notice in its place. */
  footer: ReactNode;
}
