/** Translation into a given language. It imports no React Native code, so Node can load it. */
import { I18n, type TranslateOptions, useMakePlural as createPluralizer } from 'i18n-js';
import { ar as pluralizeArabic } from 'make-plural/plurals';

import type { Language } from '@core/api/types';

import { ar } from '@/constants/locales/ar';
import { en } from '@/constants/locales/en';
import { ms } from '@/constants/locales/ms';
import type { KeyPath } from '@/constants/locales/types';

export type TranslationKey = KeyPath<typeof ms>;
export type Translate = (key: TranslationKey, options?: TranslateOptions) => string;
/** Sections that each domain's locale file may define, looked up by a name from the server. */
export type LookupSection = 'errors' | 'entities' | 'fields' | 'values';

const translations = { ms, en, ar };
const i18n = new I18n(translations);
i18n.pluralization.register('ms', () => ['other']);
i18n.pluralization.register('ar', (instance, count) => [
  ...createPluralizer({ pluralizer: pluralizeArabic })(instance, count),
  'other',
]);

export function createTranslator(language: Language): Translate {
  return (key, options) => i18n.t(key, { ...options, locale: language });
}

/** Searches every domain, starting with the one that names entity. */
export function findTranslation(
  section: LookupSection,
  name: string,
  language: Language,
  entity = '',
): string | undefined {
  const domains: Partial<Record<LookupSection, Record<string, string>>>[] = Object.values(
    translations[language] as object,
  );
  return [...domains.filter((domain) => domain.entities?.[entity]), ...domains]
    .map((domain) => domain[section]?.[name])
    .find((text) => typeof text === 'string');
}

export function fillPlaceholders(text: string, values: TranslateOptions): string {
  return i18n.interpolate(i18n, text, values);
}
