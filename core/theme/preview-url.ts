/** The address at which the TV page draws an unsaved theme for the phone. */
import type { ThemeChoice } from './definitions';

export const THEME_DRAFT_PARAMETER = 'themeDraft';

/** Only the fragment depends on draft, so a change redraws the page without loading it again. */
export function buildThemePreviewUrl(baseUrl: string, token: string, draft: ThemeChoice): string {
  const { base, colours, font, backgroundKey } = draft;
  const json = JSON.stringify({ base, colours, font, backgroundKey });
  return `${baseUrl}/tv/#token=${token}&${THEME_DRAFT_PARAMETER}=${encodeURIComponent(json)}`;
}

export function parseThemeDraft(json: string): ThemeChoice {
  return JSON.parse(json);
}
