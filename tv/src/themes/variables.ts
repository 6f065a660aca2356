import { BLACK, getOppositeExtreme, mixColours } from '@core/theme/colour';
import { FONT_FAMILIES, type ThemeBase, type ThemeChoice } from '@core/theme/definitions';
import { getScrimOpacity, type Palette, resolvePalette } from '@core/theme/palette';

import { getMediaUrl } from '../api/media';

type Variables = Record<`--${string}`, string>;

/** Times keep the theme's own numeric font, for whose width each layout is drawn. */
const BASE_FONTS: Record<ThemeBase, { body: string; heading?: string; numeric?: string }> = {
  mihrab: { body: FONT_FAMILIES.sora },
  bar: { body: FONT_FAMILIES.archivo, numeric: 'Archivo Narrow' },
  flipboard: { body: FONT_FAMILIES.barlowCondensed },
  horizon: { body: FONT_FAMILIES.outfit },
  songket: { body: FONT_FAMILIES.outfit, heading: 'Fraunces' },
  paper: { body: FONT_FAMILIES.sourceSerif, heading: 'Fraunces' },
};

function buildFontStack(family: string): string {
  return `'${family}', 'IBM Plex Sans Arabic', 'Scheherazade New', sans-serif`;
}

function buildFontVariables({ base, font }: ThemeChoice): Variables {
  const { body, heading = body, numeric = body } = BASE_FONTS[base];
  const chosenFamily = font && FONT_FAMILIES[font];
  return {
    '--font-body': buildFontStack(chosenFamily ?? body),
    '--font-heading': buildFontStack(chosenFamily ?? heading),
    '--font-numeric': buildFontStack(numeric),
  };
}

function buildPhotoLayers(backgroundKey: string, palette: Palette): string {
  const scrim = `rgb(from ${palette.background} r g b / ${getScrimOpacity(palette)})`;
  return `linear-gradient(${scrim}, ${scrim}), url(${getMediaUrl(backgroundKey)}) center / cover`;
}

export function buildThemeVariables(theme: ThemeChoice): Variables {
  const palette = resolvePalette(theme.base, theme.colours);
  const { background, surface, highlight, accent, onAccent } = palette;
  const isLight = getOppositeExtreme(background) === BLACK;
  return {
    ...buildFontVariables(theme),
    '--color-background': background,
    '--color-shade': mixColours(background, surface, 0.4),
    '--color-surface': surface,
    '--color-highlight': highlight,
    // Unlike the surface, it is the same under every tone.
    '--color-lattice': surface,
    '--color-silhouette': isLight ? palette.border : background,
    '--color-border': palette.border,
    '--color-text': palette.text,
    '--color-text-muted': palette.textMuted,
    '--color-label': palette.label,
    '--color-ornament': palette.ornament,
    '--color-accent': accent,
    '--color-accent-highlight': mixColours(accent, getOppositeExtreme(onAccent), 0.5),
    '--color-accent-text': palette.accentText,
    // On a light background, correcting the default gold for contrast turns it brown.
    '--color-countdown': isLight && !theme.colours.accent ? palette.text : palette.accentText,
    '--color-on-accent': onAccent,
    '--color-urgent': '#A5131F',
    '--color-on-urgent': '#FFF7F0',
    '--photo': theme.backgroundKey ? buildPhotoLayers(theme.backgroundKey, palette) : 'none',
    // A chosen background replaces the sky that otherwise follows the time of day.
    ...(theme.colours.background && {
      '--sky': `linear-gradient(${background}, ${surface}, ${highlight})`,
    }),
  };
}
