import type { Language } from '../../api/types';
import { renderUserText } from '../../text/html';
import type { Currency } from '../currencies';
import { formatAmount } from '../money';
import type { StatementLabels } from '../statement-labels';
import type { Row } from './pagination';
import { LINE_HEIGHT_MM, ROW_PADDING_MM, SECTION_HEAD_HEIGHT_MM } from './styles';

export interface ReportContext {
  siteName: string;
  timeZone: string;
  language: Language;
  labels: StatementLabels;
  currency: Currency;
}

export function renderAmountCell(amountSen: number | undefined, currency: Currency): string {
  const text = amountSen === undefined ? '' : formatAmount(amountSen, currency);
  return `<td class="amount" dir="ltr">${text}</td>`;
}

export function buildRow(className: string, cells: string[], lineCount = 1): Row {
  return {
    html: `<tr class="${className}">${cells.join('')}</tr>`,
    heightMm: lineCount * LINE_HEIGHT_MM + ROW_PADDING_MM,
  };
}

export interface ColumnHead {
  label: string;
  widthPercent: number;
  isAmount?: boolean;
}

export function buildTableHead(columns: ColumnHead[], title?: string): Row {
  const cells = columns.map(
    ({ label, widthPercent, isAmount }) =>
      `<th class="${isAmount ? 'amount' : ''}" style="width:${widthPercent}%">${label}</th>`,
  );
  const table = `<table><thead><tr>${cells.join('')}</tr></thead><tbody>`;
  return title === undefined
    ? { html: table, heightMm: LINE_HEIGHT_MM + ROW_PADDING_MM }
    : { html: `<h2>${title}</h2>${table}`, heightMm: SECTION_HEAD_HEIGHT_MM };
}

export function addCurrencyUnit(label: string, { symbol }: Currency): string {
  return `${label} (${renderUserText(symbol)})`;
}
