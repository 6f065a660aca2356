import type { Language } from '../api/types';

/** Joins the parts that are not empty with the language's comma. */
export function joinWithCommas(parts: (string | null | undefined)[], language: Language): string {
  return parts.filter(Boolean).join(language === 'ar' ? '، ' : ', ');
}
