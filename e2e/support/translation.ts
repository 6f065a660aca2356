import { I18n, type TranslateOptions } from 'i18n-js';

import type { Language } from '@core/api/types';

import { ar } from '@/constants/locales/ar';
import { en } from '@/constants/locales/en';
import { ms } from '@/constants/locales/ms';
import type { KeyPath } from '@/constants/locales/types';

export type Translate = (key: KeyPath<typeof ms>, options?: TranslateOptions) => string;

/** The app's own translator imports React Native, which Node cannot load. */
export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ ms, en, ar }, { locale: language });
  return (key, options) => i18n.t(key, options);
}
