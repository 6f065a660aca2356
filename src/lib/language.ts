import type { Language } from '@core/api/types';
import { getLanguageDirection } from '@core/text/direction';

import { getServices } from '@/services';
import { LANGUAGE_NAMES, usePreferences } from '@/stores/preferences';

export const LANGUAGES = ['ms', 'en', 'ar'] as const satisfies Language[];

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export async function changeLanguage(language: Language): Promise<void> {
  // The write must finish first, because a change of direction restarts the app.
  await usePreferences.setState({ language });
  await getServices().layoutDirection.apply(getLanguageDirection(language));
}
