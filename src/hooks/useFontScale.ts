import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

// Below this width, in points divided by the font scale, two columns break their words.
const MIN_TWO_COLUMN_WIDTH = 320;

/** Replaces the system's font scale in a subtree, such as a sketch of the TV. */
export const FontScaleOverride = createContext<number | null>(null);

/** True when the text is so large for the screen that side-by-side parts must be stacked. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (use(FontScaleOverride) ?? fontScale) < MIN_TWO_COLUMN_WIDTH;
}
