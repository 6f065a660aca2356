/** The report's cash book: every entry with a running balance. */
import { renderUserText } from '../../text/html';
import { getEntryLabel } from '../labels';
import { formatAmount } from '../money';
import { type FinanceReport, type LedgerLine, listLedgerLines } from './lines';
import {
  addCurrencyUnit,
  buildRow,
  buildTableHead,
  renderAmountCell,
  type ReportContext,
} from './markup';
import { estimateLineCount, type Row, type Section } from './pagination';

const DETAILS_WIDTH_MM = 76;

function buildBalanceRow(label: string, balanceSen: number, { currency }: ReportContext): Row {
  const cells = [`<td colspan="4">${label}</td>`, renderAmountCell(balanceSen, currency)];
  return buildRow('balance', cells);
}

/** Returns the parts of a row's first paragraph and of its second, muted one. */
function describeLine(
  { entry, fundId, effectSen }: LedgerLine,
  { statement, fundNames }: FinanceReport,
  { labels, language, currency }: ReportContext,
): [string[], string[]] {
  const getFundName = (id: string | null) => (id && fundNames[id]) ?? '';
  if (!entry) return [[labels.fundOpening], [getFundName(fundId)]];
  const label = getEntryLabel(entry, language);
  if (entry.type !== 'transfer') {
    const fundName = statement.fundId === null ? getFundName(fundId) : '';
    return [
      [label, entry.note],
      [fundName, entry.voucherNumber],
    ];
  }
  // Across all funds a transfer is neither in nor out, so its amount stands in the description.
  const amount = effectSen === 0 ? ` ${formatAmount(entry.amountSen, currency)}` : '';
  const destination = `${labels.destinationFund}: ${getFundName(entry.destinationFundId)}`;
  return [
    [label + amount, entry.note],
    [getFundName(fundId), destination, entry.voucherNumber],
  ];
}

function buildLineRow(line: LedgerLine, report: FinanceReport, context: ReportContext): Row {
  const { date, effectSen, balanceSen } = line;
  const { currency, labels } = context;
  const paragraphs = describeLine(line, report, context)
    .map((parts) => parts.filter(Boolean))
    .filter((parts) => parts.length > 0);
  const details = paragraphs.map(
    (parts, index) =>
      `<p class="${index > 0 ? 'muted' : ''}">${parts.map(renderUserText).join(' · ')}</p>`,
  );
  const lineCount = paragraphs.reduce(
    (total, parts) => total + estimateLineCount(parts.join(' - '), DETAILS_WIDTH_MM),
    0,
  );
  const cells = [
    `<td>${date.split('-').reverse().join('/')}</td>`,
    `<td>${details.join('')}</td>`,
    renderAmountCell(effectSen > 0 ? effectSen : undefined, currency),
    renderAmountCell(effectSen < 0 ? -effectSen : undefined, currency),
    renderAmountCell(balanceSen, currency),
  ];
  return {
    ...buildRow('', cells, lineCount),
    continuation: buildBalanceRow(labels.previousPage, balanceSen - effectSen, context),
  };
}

export function buildLedgerSection(report: FinanceReport, context: ReportContext): Section {
  const { labels, currency } = context;
  const { openingBalanceSen, closingBalanceSen } = report.statement;
  const columns = [
    { label: labels.date, widthPercent: 13 },
    { label: labels.details, widthPercent: 43 },
    { label: labels.moneyIn, widthPercent: 14, isAmount: true },
    { label: labels.moneyOut, widthPercent: 14, isAmount: true },
    { label: labels.balance, widthPercent: 16, isAmount: true },
  ];
  const isStartOfBooks = openingBalanceSen === 0 && report.openings.length > 0;
  return {
    startsPage: true,
    head: buildTableHead(columns, addCurrencyUnit(labels.ledger, currency)),
    rows: [
      ...(isStartOfBooks
        ? []
        : [buildBalanceRow(labels.openingBalance, openingBalanceSen, context)]),
      ...listLedgerLines(report).map((line) => buildLineRow(line, report, context)),
      buildBalanceRow(labels.closingBalance, closingBalanceSen, context),
    ],
  };
}
