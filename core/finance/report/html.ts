/** The A4 financial statement as a self-contained HTML document. */
import { renderUserText } from '../../text/html';
import type { Language } from '../../api/types';
import { getLanguageDirection } from '../../text/direction';
import { getCurrency } from '../currencies';
import { formatMonthRange } from '../months';
import { STATEMENT_LABELS } from '../statement-labels';
import { buildLedgerSection } from './ledger-section';
import type { FinanceReport } from './lines';
import { type ReportContext } from './markup';
import { paginateSections } from './pagination';
import { PAGE_HEIGHT_MM, REPORT_STYLES } from './styles';
import {
  buildFundSection,
  buildSignatureSection,
  buildStatementSection,
  buildTitleSection,
} from './summary-sections';

export interface ReportOptions {
  siteName: string;
  timeZone: string;
  language: Language;
  includesLedger: boolean;
}

export function buildReportHtml(report: FinanceReport, options: ReportOptions): string {
  const { statement } = report;
  const { language, siteName } = options;
  const labels = STATEMENT_LABELS[language];
  const context: ReportContext = { ...options, labels, currency: getCurrency(statement.currency) };
  const hasLedger = options.includesLedger && report.entries.length > 0;
  const sections = [
    buildTitleSection(statement, context),
    buildStatementSection(statement, context),
    ...(statement.funds.length > 1 ? [buildFundSection(statement, context)] : []),
    buildSignatureSection(context),
    ...(hasLedger ? [buildLedgerSection(report, context)] : []),
  ];
  const period = formatMonthRange(statement.firstMonth, statement.lastMonth, language);
  const pages = paginateSections(sections, PAGE_HEIGHT_MM).map((content, index, { length }) => {
    const caption = index === 0 ? '' : `${renderUserText(siteName)} · ${labels.title} · ${period}`;
    const pageNumber = `${labels.page} ${index + 1} / ${length}`;
    return `<section><header><span>${caption}</span><span>${pageNumber}</span></header>${content}</section>`;
  });
  return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${labels.title} ${period}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
