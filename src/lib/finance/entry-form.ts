/** The entry form's rules and defaults. */
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Schemas } from '@core/api/types';
import type { Currency } from '@core/finance/currencies';
import type { EntryCategory, EntryType } from '@core/finance/entries';
import { formatPlainAmount } from '@core/finance/money';
import { isMonthClosed } from '@core/finance/months';
import { getYearMonth } from '@core/schedule/calendar';
import { addDays, getWeekday } from '@core/time/site-time';

import { createTextSchema, withMessage } from '@/lib/validation';

import { createAmountSchema } from './amount-schema';

const FRIDAY = 5;
export const ENTRY_LIMITS = fieldLimits.FinanceEntryCreate;

export function createEntrySchema(currency: Currency) {
  return z
    .object({
      type: z.custom<EntryType>(),
      amount: createAmountSchema(currency, ENTRY_LIMITS.amountSen),
      fundId: z.string().min(1, withMessage('finance.entry.chooseFund')),
      destinationFundId: z.string().nullable(),
      category: z.custom<EntryCategory>().nullable(),
      date: z.string(),
      note: createTextSchema(ENTRY_LIMITS.note),
      paymentMethod: z.custom<Schemas['PaymentMethod']>().nullable(),
      voucherNumber: createTextSchema(ENTRY_LIMITS.voucherNumber),
      denominations: z.array(z.object({ valueSen: z.number(), count: z.number() })),
      witnesses: z.array(z.string().trim()),
      photoKeys: z.array(z.string()),
    })
    .refine(({ type, category }) => type === 'transfer' || category !== null, {
      path: ['category'],
      ...withMessage('finance.entry.chooseCategory'),
    })
    .refine(
      ({ type, fundId, destinationFundId }) =>
        type !== 'transfer' || (destinationFundId !== null && destinationFundId !== fundId),
      { path: ['destinationFundId'], ...withMessage('finance.entry.chooseDestination') },
    )
    .transform(({ amount, ...fields }) => ({
      ...fields,
      amountSen: amount,
      destinationFundId: fields.type === 'transfer' ? fields.destinationFundId : null,
      denominations: fields.type === 'collection' ? fields.denominations : [],
      witnesses: fields.type === 'collection' ? fields.witnesses.filter(Boolean) : [],
    }));
}

export type EntryInput = z.input<ReturnType<typeof createEntrySchema>>;
export type EntryOutput = z.output<ReturnType<typeof createEntrySchema>>;
export type EntryFormApi = UseFormReturn<EntryInput, unknown, EntryOutput>;

/** A Friday collection is often recorded over the weekend, so it defaults to the latest Friday. */
export function getDefaultDate(
  { category, fundId }: Pick<EntryInput, 'category' | 'fundId'>,
  today: string,
  { lastClosedMonth, funds }: Schemas['FinanceOverview'],
): string {
  const friday = addDays(today, -((getWeekday(today) - FRIDAY + 7) % 7));
  const openingDate = funds.find(({ id }) => id === fundId)?.openingDate ?? friday;
  const isUsable = openingDate <= friday && !isMonthClosed(getYearMonth(friday), lastClosedMonth);
  return category === 'friday' && isUsable ? friday : today;
}

export function buildNewEntryInput(
  overview: Schemas['FinanceOverview'],
  today: string,
  requestedFundId?: string,
): EntryInput {
  const category = overview.defaultCategory;
  const activeIds = overview.funds.filter((fund) => !fund.archived).map((fund) => fund.id);
  const candidateIds = [requestedFundId, overview.defaultFundId, activeIds[0]];
  const fundId = candidateIds.find((id) => id && activeIds.includes(id)) ?? '';
  return {
    type: 'collection',
    amount: '',
    fundId,
    destinationFundId: null,
    category,
    date: getDefaultDate({ category, fundId }, today, overview),
    note: '',
    paymentMethod: null,
    voucherNumber: '',
    denominations: [],
    witnesses: [],
    photoKeys: [],
  };
}

export function buildEntryInput(
  entry: Schemas['FinanceEntryResponse'],
  currency: Currency,
): EntryInput {
  return {
    type: entry.type,
    amount: formatPlainAmount(entry.amountSen, currency),
    fundId: entry.fundId,
    destinationFundId: entry.destinationFundId,
    category: entry.category,
    date: entry.date,
    note: entry.note,
    paymentMethod: entry.paymentMethod,
    voucherNumber: entry.voucherNumber,
    denominations: entry.denominations,
    witnesses: entry.witnesses,
    photoKeys: entry.photoKeys,
  };
}
