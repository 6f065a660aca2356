/** The report's front part: title, statement, funds and signatures. */
import { renderUserText } from '../../text/html';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../time/format';
import { getSiteDate } from '../../time/site-time';
import { formatMonthRange } from '../months';
import { listStatementLines } from '../statement';
import {
  addCurrencyUnit,
  buildRow,
  buildTableHead,
  renderAmountCell,
  type ReportContext,
} from './markup';
import { estimateLineCount, type Section } from './pagination';
import { SIGNATURES_HEIGHT_MM, TITLE_HEIGHT_MM } from './styles';

type Statement = Schemas['Statement'];

const FUND_NAME_WIDTH_MM = 38;
const TITLE_WRAP_HEIGHT_MM = 7.5;
const TITLE_LINE_LENGTH = 36;

function buildBlockSection(className: string, cells: string, heightMm: number): Section {
  return {
    head: { html: '<table><tbody>', heightMm: 0 },
    rows: [{ html: `<tr class="${className}">${cells}</tr>`, heightMm }],
  };
}

function renderStatus({ close }: Statement, { labels, language, timeZone }: ReportContext): string {
  if (!close) return `<p class="status draft">${labels.draft}</p>`;
  const date = formatDate(getSiteDate(close.closedAt, timeZone), 'dayMonthYear', language);
  return `<p class="status">${labels.closedBy} ${renderUserText(close.closedByName)} · ${date}</p>`;
}

export function buildTitleSection(statement: Statement, context: ReportContext): Section {
  const { labels, language, siteName } = context;
  const fundName = statement.fundId === null ? labels.allFunds : (statement.funds[0]?.name ?? '');
  const period = formatMonthRange(statement.firstMonth, statement.lastMonth, language);
  const cell = `<td><h1>${renderUserText(siteName)}</h1><p><b>${labels.title}</b> · ${period}</p>
    <p>${renderUserText(fundName)}</p>${renderStatus(statement, context)}</td>`;
  const wrapHeightMm = siteName.length > TITLE_LINE_LENGTH ? TITLE_WRAP_HEIGHT_MM : 0;
  return buildBlockSection('title', cell, TITLE_HEIGHT_MM + wrapHeightMm);
}

export function buildStatementSection(statement: Statement, context: ReportContext): Section {
  const { labels, language, currency } = context;
  return {
    head: buildTableHead([
      { label: labels.details, widthPercent: 75 },
      { label: renderUserText(currency.symbol), widthPercent: 25, isAmount: true },
    ]),
    rows: listStatementLines(statement, language).map(({ kind, label, amountSen }) =>
      buildRow(kind, [`<td>${label}</td>`, renderAmountCell(amountSen, currency)]),
    ),
  };
}

export function buildFundSection(statement: Statement, context: ReportContext): Section {
  const { labels, currency } = context;
  const amountLabels = [
    labels.openingBalance,
    labels.receipts,
    labels.payments,
    labels.transfers,
    labels.closingBalance,
  ];
  const rows = statement.funds.map((fund) => {
    const amounts = [
      fund.openingBalanceSen + fund.broughtForwardSen,
      fund.collectionsSen,
      fund.expensesSen,
      fund.transfersInSen - fund.transfersOutSen,
      fund.closingBalanceSen,
    ];
    const cells = amounts.map((amountSen) => renderAmountCell(amountSen, currency));
    const lineCount = estimateLineCount(fund.name, FUND_NAME_WIDTH_MM);
    return buildRow('', [`<td>${renderUserText(fund.name)}</td>`, ...cells], lineCount);
  });
  const columns = amountLabels.map((label) => ({ label, widthPercent: 15.5, isAmount: true }));
  return {
    head: buildTableHead(
      [{ label: labels.fund, widthPercent: 22.5 }, ...columns],
      addCurrencyUnit(labels.byFund, currency),
    ),
    rows,
  };
}

export function buildSignatureSection({ labels }: ReportContext): Section {
  const signatories = [
    [labels.preparedBy, labels.treasurer],
    [labels.approvedBy, labels.chair],
    [labels.auditedBy, `${labels.auditor} 1`],
    [labels.auditedBy, `${labels.auditor} 2`],
  ];
  const cells = signatories.map(
    ([action, role]) =>
      `<td>${action}<b>${role}</b><p class="field">${labels.name}:</p><p class="field">${labels.date}:</p></td>`,
  );
  return buildBlockSection('signatures', cells.join(''), SIGNATURES_HEIGHT_MM);
}
