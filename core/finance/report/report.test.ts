import { describe, expect, test } from 'vitest';

import type { Schemas } from '../../api/types';
import { buildReportCsv } from './csv';
import { buildReportHtml } from './html';
import { type FinanceReport, listLedgerLines } from './lines';

const OPTIONS = {
  siteName: 'Surau',
  timeZone: 'Asia/Kuala_Lumpur',
  language: 'en',
  includesLedger: true,
} as const;

function buildReport(
  entries: Partial<Schemas['ReportEntry']>[],
  statement: Partial<Schemas['Statement']> = {},
): FinanceReport {
  return {
    fundNames: { general: 'General', building: 'Building' },
    openings: [],
    statement: {
      firstMonth: '2026-12',
      lastMonth: '2026-12',
      fundId: null,
      currency: 'MYR',
      entryCount: entries.length,
      openingBalanceSen: 100_000,
      broughtForwardSen: 0,
      collectionsSen: 0,
      expensesSen: 0,
      transfersInSen: 0,
      transfersOutSen: 0,
      closingBalanceSen: 0,
      collections: [],
      expenses: [],
      funds: [],
      close: null,
      ...statement,
    },
    entries: entries.map((entry) => ({
      id: 'id',
      date: '2026-12-04',
      type: 'collection',
      category: 'friday',
      fundId: 'general',
      destinationFundId: null,
      amountSen: 123_450,
      note: '',
      paymentMethod: null,
      voucherNumber: '',
      witnesses: [],
      photoCount: 0,
      createdByName: 'Noraini',
      updatedByName: null,
      ...entry,
    })),
  };
}

const TRANSFER = { type: 'transfer', category: null, destinationFundId: 'building' } as const;

describe('ledger lines', () => {
  test.each([
    [null, 100_000],
    ['general', 99_500],
    ['building', 100_500],
  ])('a transfer in the report of fund %s leaves %i sen', (fundId, balanceSen) => {
    const lines = listLedgerLines(buildReport([{ ...TRANSFER, amountSen: 500 }], { fundId }));

    expect(lines).toMatchObject([{ balanceSen }]);
  });

  test("a fund's opening balance precedes the entries of its date", () => {
    const report = buildReport([{ date: '2026-12-03', amountSen: 1 }, { amountSen: 10 }]);
    report.openings = [{ date: '2026-12-04', fundId: 'building', amountSen: 100 }];

    expect(listLedgerLines(report).map((line) => line.effectSen)).toEqual([1, 100, 10]);
  });
});

describe('CSV', () => {
  test('rows hold plain numbers and a running balance', () => {
    const csv = buildReportCsv(buildReport([{ type: 'expense', category: 'utilities' }]), 'en');

    expect(csv.split('\r\n').slice(1)).toEqual([
      '2026-12-01,"Opening balance",,,,,1000.00,,,,1000.00,,,,,,,',
      '2026-12-04,"Expense","Utilities","General",,,,,1234.50,,-234.50,,,,0,"Noraini",,id',
      '',
    ]);
  });

  test.each([
    ['=1+1', `"'=1+1"`],
    ['+60123456789', `"'+60123456789"`],
    ['-2+3', `"'-2+3"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['water;=1+1', `"water;'=1+1"`],
    ['a, "b"\nc-d', '"a, ""b""\nc-d"'],
  ])('the note %j stays one text cell', (note, expectedCell) => {
    expect(buildReportCsv(buildReport([{ note }]), 'en')).toContain(`,${expectedCell},`);
  });

  test('the file starts with a byte order mark', () => {
    expect(buildReportCsv(buildReport([]), 'ar')).toMatch(/^\ufeff"التاريخ"/);
  });
});

describe('HTML', () => {
  test("users' text is never markup", () => {
    const markup = '<img src=x>';
    const close = { yearMonth: '2026-12', closedByName: markup, closedAt: '2027-01-02T00:00:00Z' };
    const report = buildReport([{ note: markup, voucherNumber: markup }], { close });
    report.fundNames.general = markup;

    expect(buildReportHtml(report, { ...OPTIONS, siteName: markup })).not.toContain('<img');
  });

  test('an open month is marked as a draft', () => {
    expect(buildReportHtml(buildReport([]), OPTIONS)).toContain('Draft: month not closed');
  });

  test('a summary holds no note', () => {
    const report = buildReport([{ note: 'Aid for Ali' }]);

    expect(buildReportHtml(report, { ...OPTIONS, includesLedger: false })).not.toContain('Ali');
  });

  test('every ledger page repeats the header and carries the balance forward', () => {
    const report = buildReport(Array.from({ length: 50 }, () => ({ amountSen: 100 })));

    const [, firstPage = '', secondPage = ''] = buildReportHtml(report, OPTIONS).split(
      '</section>',
    );

    const lastBalance = firstPage.match(/1,0\d\d\.00/g)?.at(-1);
    expect(secondPage).toContain('<thead>');
    expect(secondPage).toMatch(new RegExp(`Balance brought forward</td><td[^>]*>${lastBalance}<`));
  });
});
