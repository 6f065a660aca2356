import type { ReactNode } from 'react';

export interface Slide {
  /** Changes when the content changes. */
  key: string;
  title: string;
  isUrgent: boolean;
  durationMs: number;
  content: ReactNode;
}
