/** Translation into the language that the app is set to. */
import { ApiError } from '@core/api/client';

import { usePreferences } from '@/stores/preferences';

import { createTranslator, fillPlaceholders, findTranslation, type Translate } from './translator';

/** For code outside components. Components use useTranslation, which follows a language change. */
export const translate: Translate = (key, options) =>
  createTranslator(usePreferences.getState().language)(key, options);

/** Returns the user's text for an error. The error's details fill its placeholders. */
export function describeError(error: unknown): string {
  const { language } = usePreferences.getState();
  if (error instanceof ApiError) {
    const text = findTranslation('errors', error.code, language);
    if (text) return fillPlaceholders(text, error.details);
  }
  return translate('common.errors.internal_error');
}
