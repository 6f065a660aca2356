import type { Language } from '@core/api/types';
import type { Currency } from '@core/finance/currencies';
import { CATEGORY_LABELS } from '@core/finance/labels';
import { parseAmount } from '@core/finance/parse-amount';

import { ENTRY_LIMITS } from './entry-form';

/** The box knows neither the language nor the amount notation, so the phone reads both for it. */
export function buildSearchQuery(text: string, language: Language, currency: Currency) {
  const search = text.trim();
  if (!search) return {};
  const parsed = parseAmount(search, currency);
  const isAmount = 'amountSen' in parsed && parsed.amountSen <= ENTRY_LIMITS.amountSen.maximum;
  const categories = Object.entries(CATEGORY_LABELS[language])
    .filter(([, label]) => label.toLowerCase().includes(search.toLowerCase()))
    .map(([category]) => category);
  return {
    search,
    searchAmountSen: isAmount ? parsed.amountSen : undefined,
    searchCategories: categories.join(','),
  };
}
