import type { ApiClient } from '@core/api/client';
import type { FinanceReport } from '@core/finance/report/lines';
import { buildReportHtml } from '@core/finance/report/html';

import { expect, test } from './support/fixtures';

const LONG_NOTES = [
  '',
  'SUMBANGAN MEMBAIK PULIH BUMBUNG DEWAN SOLAT UTAMA DAN TEMPAT WUDUK WANITA',
  'تبرع من أهل الحي لصيانة مكيفات المصلى الرئيسي وشراء سجاد جديد قبل شهر رمضان المبارك',
  'Bayaran kepada Syarikat Maju Jaya Enterprise untuk kerja pendawaian semula. '.repeat(3),
];

async function fetchSampleReport(api: ApiClient, monthCount: number): Promise<FinanceReport> {
  const { months } = await api.get('/finance/overview');
  const [lastMonth = '', firstMonth = ''] = [2, 1 + monthCount].map(
    (index) => months[index]?.yearMonth,
  );
  return api.get('/finance/report', { query: { firstMonth, lastMonth } });
}

/** Repeats each entry with notes of every length and script. Only the layout is under test. */
function lengthenReport(report: FinanceReport): FinanceReport {
  const entries = report.entries.flatMap((entry) => [
    entry,
    ...LONG_NOTES.map((note) => ({ ...entry, note, voucherNumber: 'PV-2026/118' })),
  ]);
  return { ...report, entries };
}

test.use({ dataset: 'sample' });

test('printed pages match the page numbers of the report', async ({ adminApi, page }, testInfo) => {
  const cases = [
    { name: 'summary', report: await fetchSampleReport(adminApi, 1), includesLedger: false },
    {
      name: 'long',
      report: lengthenReport(await fetchSampleReport(adminApi, 4)),
      includesLedger: true,
    },
  ];

  for (const language of ['ms', 'en', 'ar'] as const) {
    for (const { name, report, includesLedger } of cases) {
      const site = { siteName: 'Surau Al-Ikhlas', timeZone: 'Asia/Kuala_Lumpur' };
      await page.setContent(buildReportHtml(report, { ...site, language, includesLedger }));
      const path = testInfo.outputPath(`${name}-${language}.pdf`);
      const pdf = await page.pdf({ path, preferCSSPageSize: true });

      const printedPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
      expect(printedPageCount).toBe(await page.locator('section').count());
      expect(printedPageCount === 1).toBe(name === 'summary');
    }
  }
});
