import type { Schemas } from '../api/types';

export type EntryType = Schemas['EntryType'];
export type EntryCategory = Schemas['EntryCategory'];

export const ENTRY_TYPES: readonly EntryType[] = ['collection', 'expense', 'transfer'];

/** The categories that the form offers for each type. */
export const CATEGORIES_BY_TYPE: Record<EntryType, readonly EntryCategory[]> = {
  collection: [
    'friday',
    'daily',
    'infaq',
    'ramadan',
    'qurban',
    'khairat',
    'grant',
    'rental',
    'other',
  ],
  expense: [
    'utilities',
    'allowances',
    'honorarium',
    'maintenance',
    'refreshments',
    'welfare',
    'supplies',
    'ramadan',
    'qurban',
    'khairat',
    'bankCharges',
    'other',
  ],
  transfer: [],
};

export interface Posting {
  type: EntryType;
  fundId: string;
  destinationFundId?: string | null;
  amountSen: number;
}

/** Returns the entry's effect on the balance of fundId, or of all funds when it is absent. */
export function getBalanceEffect(entry: Posting, fundId?: string | null): number {
  const sourceEffect = entry.type === 'collection' ? entry.amountSen : -entry.amountSen;
  if (!fundId) return entry.type === 'transfer' ? 0 : sourceEffect;
  if (entry.fundId === fundId) return sourceEffect;
  return entry.destinationFundId === fundId ? entry.amountSen : 0;
}

export function sumDenominations(counts: readonly Schemas['DenominationCount'][]): number {
  return counts.reduce((total, { valueSen, count }) => total + valueSen * count, 0);
}
