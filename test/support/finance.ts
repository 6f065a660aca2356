import type { Schemas } from '@core/api/types';
import { shiftMonth } from '@core/schedule/calendar';
import { getSiteDate } from '@core/time/site-time';

import { FakeBox, type JsonObject } from '../fakes/box';

export const TODAY = getSiteDate(Date.now(), 'Asia/Kuala_Lumpur');
const CURRENT_MONTH = TODAY.slice(0, 7);
export const ENDED_MONTH = shiftMonth(CURRENT_MONTH, -1);
export const CLOSED_MONTH = shiftMonth(CURRENT_MONTH, -2);

function buildFund(id: string, name: string, balanceSen: number): Schemas['FundResponse'] {
  const flags = { displayOnTv: false, archived: false };
  return {
    id,
    name,
    balanceSen,
    version: 1,
    createdAt: '',
    openingBalanceSen: 0,
    openingDate: null,
    ...flags,
  };
}

export function buildEntry(fields: Partial<Schemas['LedgerEntry']> = {}) {
  return {
    id: 'entry',
    version: 1,
    createdAt: '2026-01-02T04:00:00Z',
    fundId: 'general',
    destinationFundId: null,
    type: 'collection',
    category: 'friday',
    amountSen: 50_000,
    balanceSen: 100_000,
    date: TODAY,
    note: '',
    paymentMethod: null,
    voucherNumber: '',
    denominations: [],
    witnesses: [],
    photoKeys: [],
    pendingPhotoKeys: [],
    createdBy: 'user',
    createdByName: 'Noraini',
    updatedByName: null,
    updatedAt: null,
    ...fields,
  } satisfies Schemas['LedgerEntry'];
}

export function buildStatement(fields: Partial<Schemas['Statement']> = {}): Schemas['Statement'] {
  return {
    firstMonth: ENDED_MONTH,
    lastMonth: ENDED_MONTH,
    fundId: null,
    currency: 'MYR',
    entryCount: 1,
    openingBalanceSen: 50_000,
    broughtForwardSen: 0,
    collectionsSen: 50_000,
    expensesSen: 0,
    transfersInSen: 0,
    transfersOutSen: 0,
    closingBalanceSen: 100_000,
    collections: [{ category: 'friday', amountSen: 50_000 }],
    expenses: [],
    funds: [],
    close: null,
    ...fields,
  };
}

/** A box with two funds, in which CLOSED_MONTH is the latest closed month. */
export function createFinanceBox(role: Schemas['Role'], initialEntries: JsonObject[] = []) {
  const box = new FakeBox(role);
  const overview: Schemas['FinanceOverview'] = {
    totalSen: 125_000,
    funds: [buildFund('building', 'Building', 25_000), buildFund('general', 'General', 100_000)],
    months: [CURRENT_MONTH, ENDED_MONTH, CLOSED_MONTH].map((yearMonth) => ({
      yearMonth,
      collectionsSen: 50_000,
      expensesSen: 0,
      closed: yearMonth === CLOSED_MONTH,
    })),
    firstMonth: CLOSED_MONTH,
    lastClosedMonth: CLOSED_MONTH,
    defaultCategory: 'friday',
    defaultFundId: 'general',
    isCurrencyLocked: true,
  };
  box.addRoute('get', '/finance/overview', () => overview);
  box.addRoute('get', '/finance/statement', () => buildStatement());
  const entries = box.addCollection('/finance-entries', initialEntries);
  box.addRoute(
    'post',
    '/finance-entries',
    ({ body }) => entries[entries.push(buildEntry(body)) - 1],
  );
  return { box, overview, entries };
}
