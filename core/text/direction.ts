import type { Language } from '../api/types';

export type Direction = 'ltr' | 'rtl';

const ARABIC_LETTER = /[\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB50-\uFEFC]/;
const ANY_LETTER = new RegExp(`[A-Za-z]|${ARABIC_LETTER.source}`);

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the direction of the first letter, as dir="auto" does. */
export function getTextDirection(text: string): Direction {
  return ARABIC_LETTER.test(ANY_LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Keeps a code, an address or a signed amount in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
