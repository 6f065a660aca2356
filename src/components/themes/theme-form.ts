import { z } from 'zod';

import type { Schemas } from '@core/api/types';
import type { ThemeBase, ThemeChoice } from '@core/theme/definitions';

import { imageKeySchema, UPLOADING_KEY } from '@/lib/image-key';
import { withMessage } from '@/lib/validation';

const TYPED_COLOUR = /^#?([0-9a-f]{6})$/i;

/** Returns '#RRGGBB', or null for an empty or unfinished text. */
export function parseColour(text: string): string | null {
  const digits = TYPED_COLOUR.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** An empty text selects the theme's own colour. */
const colourSchema = z
  .string()
  .refine((text) => !text.trim() || parseColour(text), withMessage('themes.invalidColour'));

export const themeSchema = z.object({
  background: colourSchema,
  text: colourSchema,
  accent: colourSchema,
  font: z.custom<Schemas['ThemeFont'] | null>(),
  backgroundKey: imageKeySchema,
});

export type ThemeValues = z.input<typeof themeSchema>;

export function toThemeValues({ colours, font, backgroundKey }: ThemeChoice): ThemeValues {
  return {
    background: colours.background ?? '',
    text: colours.text ?? '',
    accent: colours.accent ?? '',
    font,
    backgroundKey,
  };
}

export function toThemeChoice(base: ThemeBase, values: ThemeValues): ThemeChoice {
  return {
    base,
    colours: {
      background: parseColour(values.background),
      text: parseColour(values.text),
      accent: parseColour(values.accent),
    },
    font: values.font,
    backgroundKey: values.backgroundKey === UPLOADING_KEY ? null : values.backgroundKey,
  };
}
