import type { EntityName, Schemas } from '@core/api/types';
import { type Currency, getCurrency } from '@core/finance/currencies';

import { api } from '@/lib/api';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useSession } from './useSession';

export type Overview = Schemas['FinanceOverview'];
export type Fund = Schemas['FundResponse'];
export type Entry = Schemas['FinanceEntryResponse'];
export type Statement = Schemas['Statement'];

export interface StatementQuery {
  firstMonth: string;
  lastMonth: string;
  fundId?: string;
}

export interface LedgerQuery {
  fundId?: string;
  yearMonth?: string;
  deleted?: boolean;
  search?: string;
  searchAmountSen?: number;
  searchCategories?: string;
}

const TOTAL_ENTITIES: EntityName[] = ['Fund', 'FinanceEntry', 'MonthClose'];
// The arrival of a photo changes an entry's pendingPhotoKeys.
const ENTRY_ENTITIES: EntityName[] = ['FinanceEntry', 'MediaFile'];

export const { useSave: useSaveFund, useDelete: useDeleteFund } = createResourceHooks('/funds', {
  entities: ['Fund'],
  deletedMessage: 'finance.funds.deleted',
});

export const {
  useRecord: useEntry,
  useSave: useSaveEntry,
  useDelete: useDeleteEntry,
  useRestore: useRestoreEntry,
} = createResourceHooks('/finance-entries', {
  entities: ENTRY_ENTITIES,
  deletedMessage: 'finance.entry.deleted',
});

export function useCurrency(): Currency {
  return getCurrency(useSession().box.currency);
}

export function useSetCurrency() {
  const mutationFn = (currency: string) => api.put('/finance/currency', { body: { currency } });
  return useApiMutation({ mutationFn, entities: ['Box'] });
}

export function useOverview() {
  return useApiQuery('/finance/overview', { entities: [...TOTAL_ENTITIES, 'PrayerSettings'] });
}

/** Returns a function that gives a fund's name, or '' until the funds have loaded. */
export function useFundName(): (fundId: unknown) => string {
  const funds = useOverview().data?.funds;
  return (fundId) => funds?.find((fund) => fund.id === fundId)?.name ?? '';
}

export function useStatement(query: StatementQuery) {
  return useApiQuery('/finance/statement', { query, entities: TOTAL_ENTITIES });
}

export function useLedger(query: LedgerQuery) {
  return usePagedQuery('/finance-entries', {
    query,
    entities: [...ENTRY_ENTITIES, 'Fund'],
    isPersisted: !query.search,
  });
}

export function useEntryHistory(id: string) {
  return usePagedQuery('/finance-entries/{id}/history', {
    path: { id },
    entities: ['FinanceEntry'],
    loadsAllPages: true,
    isPersisted: false,
  });
}

export function useRemovePhoto(entry: Entry) {
  const mutationFn = (photoKey: string) =>
    api.put('/finance-entries/{id}', {
      path: { id: entry.id },
      body: { ...entry, photoKeys: entry.photoKeys.filter((key) => key !== photoKey) },
    });
  return useApiMutation({ mutationFn, entities: ['FinanceEntry'] });
}

export function useMonths() {
  return useApiQuery('/months', { entities: TOTAL_ENTITIES });
}

export function useClosePreview(yearMonth: string) {
  return useApiQuery('/months/{yearMonth}/close', {
    path: { yearMonth },
    entities: [...TOTAL_ENTITIES, 'MediaFile'],
    isPersisted: false,
  });
}

export function useCloseMonth(yearMonth: string) {
  const mutationFn = (digest: string) =>
    api.post('/months/{yearMonth}/close', { path: { yearMonth }, body: { digest } });
  return useApiMutation({ mutationFn, entities: ['MonthClose'], handlesErrors: true });
}

export function useReopenMonth(yearMonth: string) {
  const mutationFn = (reason: string) =>
    api.post('/months/{yearMonth}/reopen', { path: { yearMonth }, body: { reason } });
  return useApiMutation({ mutationFn, entities: ['MonthClose'], handlesErrors: true });
}

export function useReopenings(yearMonth: string) {
  return useApiQuery('/months/{yearMonth}/reopenings', {
    path: { yearMonth },
    entities: ['MonthClose'],
  });
}
