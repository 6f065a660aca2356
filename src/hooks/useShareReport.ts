import { buildReportCsv } from '@core/finance/report/csv';
import { buildReportHtml } from '@core/finance/report/html';
import { STATEMENT_LABELS } from '@core/finance/statement-labels';

import { api } from '@/lib/api';
import { getServices } from '@/services';

import { useApiMutation } from './useApi';
import type { StatementQuery } from './useFinance';
import { useSession } from './useSession';
import { useTranslation } from './useTranslation';

export type ReportFormat = 'pdf' | 'csv';

export function useShareReport(query: StatementQuery, includesLedger: boolean) {
  const { box } = useSession();
  const { language } = useTranslation();

  async function shareReport(format: ReportFormat): Promise<void> {
    const report = await api.get('/finance/report', { query });
    const period = [...new Set([query.firstMonth, query.lastMonth])].join('_');
    const fileName = `${STATEMENT_LABELS[language].title} ${period}.${format}`;
    const { documents } = getServices();
    if (format === 'csv') return documents.shareCsv(fileName, buildReportCsv(report, language));
    const options = { siteName: box.name, timeZone: box.timeZone, language, includesLedger };
    return documents.sharePdf(fileName, buildReportHtml(report, options));
  }

  return useApiMutation({ mutationFn: shareReport, entities: [] });
}
