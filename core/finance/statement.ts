/** The lines of a statement, in the order that the month screen and the report both show. */
import type { Language, Schemas } from '../api/types';
import { CATEGORY_LABELS } from './labels';
import { STATEMENT_LABELS } from './statement-labels';

export interface StatementLine {
  kind: 'balance' | 'heading' | 'item' | 'total' | 'memo';
  label: string;
  amountSen?: number;
}

function listOpeningLines(statement: Schemas['Statement'], language: Language): StatementLine[] {
  const labels = STATEMENT_LABELS[language];
  const { openingBalanceSen, broughtForwardSen } = statement;
  // Nothing precedes books that start inside the period: the funds' balances open the statement.
  if (openingBalanceSen === 0 || broughtForwardSen === 0) {
    const amountSen = openingBalanceSen + broughtForwardSen;
    return [{ kind: 'balance', label: labels.openingBalance, amountSen }];
  }
  return [
    { kind: 'balance', label: labels.openingBalance, amountSen: openingBalanceSen },
    { kind: 'item', label: labels.broughtForward, amountSen: broughtForwardSen },
  ];
}

function listCategoryLines(
  totals: Schemas['CategoryTotal'][],
  language: Language,
): StatementLine[] {
  if (totals.length === 0) return [{ kind: 'item', label: STATEMENT_LABELS[language].none }];
  return totals.map(({ category, amountSen }) => ({
    kind: 'item',
    label: CATEGORY_LABELS[language][category],
    amountSen,
  }));
}

function listTransferLines(statement: Schemas['Statement'], language: Language): StatementLine[] {
  const labels = STATEMENT_LABELS[language];
  const { transfersInSen, transfersOutSen } = statement;
  if (transfersInSen === 0 && transfersOutSen === 0) return [];
  if (statement.fundId === null) {
    return [{ kind: 'memo', label: labels.transfersBetweenFunds, amountSen: transfersInSen }];
  }
  return [
    { kind: 'heading', label: labels.transfers },
    { kind: 'item', label: labels.transfersIn, amountSen: transfersInSen },
    { kind: 'item', label: labels.transfersOut, amountSen: -transfersOutSen },
  ];
}

export function listStatementLines(
  statement: Schemas['Statement'],
  language: Language,
): StatementLine[] {
  const labels = STATEMENT_LABELS[language];
  return [
    ...listOpeningLines(statement, language),
    { kind: 'heading', label: labels.receipts },
    ...listCategoryLines(statement.collections, language),
    { kind: 'total', label: labels.totalReceipts, amountSen: statement.collectionsSen },
    { kind: 'heading', label: labels.payments },
    ...listCategoryLines(statement.expenses, language),
    { kind: 'total', label: labels.totalPayments, amountSen: statement.expensesSen },
    ...listTransferLines(statement, language),
    { kind: 'balance', label: labels.closingBalance, amountSen: statement.closingBalanceSen },
  ];
}
