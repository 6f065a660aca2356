import type { Schemas } from '../../api/types';
import { getBalanceEffect } from '../entries';

export type FinanceReport = Schemas['FinanceReport'];

/** A row of the ledger: an entry, or a fund's opening balance inside the period. */
export interface LedgerLine {
  date: string;
  fundId: string | null;
  entry?: Schemas['ReportEntry'];
  effectSen: number;
  balanceSen: number;
}

export function listLedgerLines({ statement, openings, entries }: FinanceReport): LedgerLine[] {
  const unsortedLines = [
    ...openings.map(({ date, fundId, amountSen }) => ({ date, fundId, effectSen: amountSen })),
    ...entries.map((entry) => ({
      date: entry.date,
      fundId: entry.fundId,
      entry,
      effectSen: getBalanceEffect(entry, statement.fundId),
    })),
  ];
  let balanceSen = statement.openingBalanceSen;
  // The sort is stable, so an opening balance precedes the entries of its date.
  return unsortedLines
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .map((line) => ({ ...line, balanceSen: (balanceSen += line.effectSen) }));
}
