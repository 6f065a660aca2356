import { z } from 'zod';

import type { Currency } from '@core/finance/currencies';
import { parseAmount } from '@core/finance/parse-amount';

import type { TranslationKey } from '@/lib/translator';

/** Typed text to integer sen. When limits.minimum is 0, an empty field means 0. */
export function createAmountSchema(
  currency: Currency,
  limits: { minimum: number; maximum: number },
) {
  return z.string().transform((text, context) => {
    const rejectAmount = (message: TranslationKey) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const result = parseAmount(text, currency);
    if ('error' in result) {
      const isOmitted = result.error === 'empty' && limits.minimum === 0;
      return isOmitted ? 0 : rejectAmount(`finance.amount.${result.error}`);
    }
    if (result.amountSen < limits.minimum) return rejectAmount('finance.amount.zero');
    return result.amountSen > limits.maximum
      ? rejectAmount('finance.amount.tooLarge')
      : result.amountSen;
  });
}
