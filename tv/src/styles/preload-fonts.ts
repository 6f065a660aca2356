// One Latin and one Arabic letter select those two subsets of each font.
const SAMPLE_TEXT = 'Aع';

/** Loads every font now, so that a slide never waits for one or needs the server to draw. */
export async function preloadFonts(): Promise<void> {
  const fonts = new Set(
    [...document.fonts].map(({ weight, family }) => `${weight} 1em "${family}"`),
  );
  await Promise.all([...fonts].map((font) => document.fonts.load(font, SAMPLE_TEXT)));
}
