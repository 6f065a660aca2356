import { z } from 'zod';

import { parseAddress } from './invitation';
import type { TranslationKey } from './translator';

/** Form schemas use a translation key as each error message. */
export function withMessage(key: TranslationKey): { error: string } {
  return { error: key };
}

/** limits comes from fieldLimits, which is generated from the server's schemas. */
export function createTextSchema(limits: { minLength?: number; maxLength: number }) {
  return z
    .string()
    .trim()
    .min(limits.minLength ?? 0, withMessage('common.required'))
    .max(limits.maxLength, withMessage('common.tooLong'));
}

export const addressSchema = z
  .string()
  .transform(parseAddress)
  .pipe(z.string(withMessage('join.addressInvalid')));
