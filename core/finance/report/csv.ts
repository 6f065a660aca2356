/** The auditor's CSV: one row per entry, with a running balance. */
import type { Language } from '../../api/types';
import { getCurrency } from '../currencies';
import type { EntryType } from '../entries';
import { CATEGORY_LABELS, ENTRY_TYPE_LABELS, PAYMENT_METHOD_LABELS } from '../labels';
import { formatPlainAmount } from '../money';
import { STATEMENT_LABELS } from '../statement-labels';
import { type FinanceReport, type LedgerLine, listLedgerLines } from './lines';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet set to another delimiter also starts a cell after a semicolon, tab or line break.
const FORMULA_START = /(^|[;\t\r\n])(?=[ "]*[=+\-@\uff1d\uff0b\uff0d\uff20])/g;

/** Quotes text, and puts an apostrophe wherever a spreadsheet could start a formula. */
function encodeText(text: string | null | undefined): string {
  return text ? `"${text.replace(FORMULA_START, "$1'").replace(/"/g, '""')}"` : '';
}

type Column = [heading: string, encodeCell: (line: LedgerLine) => string];

function listColumns({ statement, fundNames }: FinanceReport, language: Language): Column[] {
  const labels = STATEMENT_LABELS[language];
  const currency = getCurrency(statement.currency);
  const addUnit = (heading: string) => `${heading} (${currency.code})`;
  const createAmountEncoder =
    (type: EntryType) =>
    ({ entry }: LedgerLine) =>
      entry?.type === type ? formatPlainAmount(entry.amountSen, currency) : '';
  const getTypeLabel = ({ entry, fundId }: LedgerLine) => {
    if (entry) return ENTRY_TYPE_LABELS[language][entry.type];
    return fundId ? labels.fundOpening : labels.openingBalance;
  };
  return [
    [labels.date, ({ date }) => date],
    [labels.type, (line) => encodeText(getTypeLabel(line))],
    [
      labels.category,
      ({ entry }) => encodeText(entry?.category && CATEGORY_LABELS[language][entry.category]),
    ],
    [labels.fund, ({ fundId }) => encodeText(fundId && fundNames[fundId])],
    [
      labels.destinationFund,
      ({ entry }) => encodeText(entry?.destinationFundId && fundNames[entry.destinationFundId]),
    ],
    [labels.note, ({ entry }) => encodeText(entry?.note)],
    [
      addUnit(labels.openingBalance),
      ({ entry, effectSen }) => (entry ? '' : formatPlainAmount(effectSen, currency)),
    ],
    [addUnit(labels.receipts), createAmountEncoder('collection')],
    [addUnit(labels.payments), createAmountEncoder('expense')],
    [addUnit(labels.transfers), createAmountEncoder('transfer')],
    [addUnit(labels.balance), ({ balanceSen }) => formatPlainAmount(balanceSen, currency)],
    [
      labels.paymentMethod,
      ({ entry }) =>
        encodeText(entry?.paymentMethod && PAYMENT_METHOD_LABELS[language][entry.paymentMethod]),
    ],
    [labels.voucherNumber, ({ entry }) => encodeText(entry?.voucherNumber)],
    [labels.witnesses, ({ entry }) => encodeText(entry?.witnesses.join(', '))],
    [labels.photos, ({ entry }) => String(entry?.photoCount ?? '')],
    [labels.createdBy, ({ entry }) => encodeText(entry?.createdByName)],
    [labels.updatedBy, ({ entry }) => encodeText(entry?.updatedByName)],
    ['ID', ({ entry }) => entry?.id ?? ''],
  ];
}

export function buildReportCsv(report: FinanceReport, language: Language): string {
  const { firstMonth, openingBalanceSen } = report.statement;
  const openingLine: LedgerLine = {
    date: `${firstMonth}-01`,
    fundId: null,
    effectSen: openingBalanceSen,
    balanceSen: openingBalanceSen,
  };
  const columns = listColumns(report, language);
  const rows = [
    columns.map(([heading]) => encodeText(heading)),
    ...[openingLine, ...listLedgerLines(report)].map((line) =>
      columns.map(([, encodeCell]) => encodeCell(line)),
    ),
  ];
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.join(',')}\r\n`).join('');
}
