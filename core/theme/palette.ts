import {
  BLACK,
  correctContrast,
  findMinimumRatio,
  getOppositeExtreme,
  isReadable,
  mixColours,
  scaleColour,
  WHITE,
} from './colour';
import {
  BASE_COLOURS,
  type BaseColours,
  DEFAULT_ACCENT,
  type ThemeBase,
  type ThemeColours,
} from './definitions';

// A text colour that needs correction is taken well past the minimum, for reading across a hall.
const CORRECTED_TEXT_CONTRAST = 10;
const MIN_SCRIM_OPACITY = 0.6;
const DARK_ON_ACCENT = '#081128';

export interface Palette extends BaseColours {
  accent: string;
  onAccent: string;
  /** The accent as a text colour. */
  accentText: string;
  /** The ornament as a text colour. */
  label: string;
}

function deriveColours(base: BaseColours, background: string): BaseColours {
  const opposite = getOppositeExtreme(background);
  const isDark = opposite === WHITE;
  const shiftBackground = (ratio: number) =>
    mixColours(scaleColour(background, isDark ? 1 + ratio * 12 : 1), opposite, ratio);
  const text = isDark ? BASE_COLOURS.mihrab.text : BASE_COLOURS.paper.text;
  const isBaseTextUsable = isReadable(base.text, [background]);
  return {
    background,
    surface: shiftBackground(0.03),
    highlight: shiftBackground(0.07),
    border: mixColours(background, opposite, 0.2),
    text: isBaseTextUsable ? base.text : text,
    textMuted: mixColours(text, background, 0.22),
    ornament: correctContrast(base.ornament, opposite, [background], 3),
  };
}

/** Returns the theme's colours. Every text colour has a contrast of 4.5 with its backgrounds. */
export function resolvePalette(base: ThemeBase, chosen: ThemeColours): Palette {
  const colours = chosen.background
    ? deriveColours(BASE_COLOURS[base], chosen.background)
    : BASE_COLOURS[base];
  const { background } = colours;
  const opposite = getOppositeExtreme(background);
  const surface = correctContrast(colours.surface, background, [opposite], 6);
  const highlight = correctContrast(colours.highlight, background, [opposite], 6);
  const backgrounds = [background, surface, highlight];
  const correctText = (colour: string) => correctContrast(colour, opposite, backgrounds);

  const chosenText = chosen.text ?? colours.text;
  const text = isReadable(chosenText, backgrounds)
    ? chosenText
    : correctText(correctContrast(chosenText, opposite, [background], CORRECTED_TEXT_CONTRAST));
  const accent = chosen.accent ?? DEFAULT_ACCENT;
  const oppositeOfAccent = getOppositeExtreme(accent);
  const onAccent = oppositeOfAccent === WHITE ? WHITE : DARK_ON_ACCENT;
  return {
    background,
    surface,
    highlight,
    border: colours.border,
    ornament: colours.ornament,
    text,
    textMuted: correctText(chosen.text ? mixColours(text, background, 0.22) : colours.textMuted),
    label: correctText(mixColours(colours.ornament, text, 0.45)),
    accent,
    accentText: correctText(accent),
    onAccent: correctContrast(onAccent, oppositeOfAccent, [accent]),
  };
}

/** Returns how opaque a layer of the background must be for text to be readable on any photo. */
export function getScrimOpacity(palette: Palette): number {
  const textColours = [palette.text, palette.textMuted, palette.label, palette.accentText];
  const isSufficient = (opacity: number) =>
    opacity >= MIN_SCRIM_OPACITY &&
    [BLACK, WHITE].every((pixel) =>
      isReadable(mixColours(pixel, palette.background, opacity), textColours),
    );
  return findMinimumRatio(isSufficient);
}
