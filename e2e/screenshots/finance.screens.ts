import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { CATEGORY_LABELS, ENTRY_TYPE_LABELS } from '@core/finance/labels';

import { attachCountSheet } from '../support/finance';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveLoadingAndError } from './capture';
import { saveSharedDocument } from './document';
import { stopBoxAndWait } from './states';

const LONG_FUND_NAME = 'Tabung Pembinaan Dewan Serbaguna dan Perpustakaan';
const LONG_NOTE =
  'Sumbangan Yayasan Kebajikan Negeri untuk fasa pertama pembinaan dewan serbaguna dan tempat wuduk';

const getRow = (phone: Page, name: string) => phone.getByRole('button', { name }).first();

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const language = options.language ?? 'en';
  const saveScreen = createScreenSaver('finance', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('finance entries', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Treasurer', path: '/finance' });
        await getRow(phone, 'Tabung Am').waitFor();
        await saveScreen(phone, 'overview');

        await getRow(phone, t('finance.ledger.title')).click();
        await getRow(phone, CATEGORY_LABELS[language].friday).waitFor();
        await saveScreen(phone, 'ledger');
        await phone.getByLabel(t('finance.ledger.search')).fill('zzz');
        await phone.getByText(t('finance.ledger.noMatchTitle')).waitFor();
        await saveScreen(phone, 'ledger-no-match');
        await phone.getByLabel(t('finance.ledger.search')).clear();

        await pressButton(phone, t('common.add'));
        const amount = phone.getByLabel(t('finance.entry.amountLabel.collection'));
        await amount.fill('1,245.50');
        await saveScreen(phone, 'form');
        await amount.fill('1,234');
        await pressButton(phone, t('finance.entry.save.collection'));
        await saveScreen(phone, 'form-invalid');

        await getRow(phone, t('finance.fields.category')).click();
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'category-sheet');
        await pressButton(phone, t('common.close'));

        await getRow(phone, t('finance.count.title')).click();
        const counts = phone.getByRole('dialog').getByRole('textbox');
        await counts.first().click();
        for (const [index, count] of [3, 7, 11, 15].entries())
          await counts.nth(index).fill(`${count}`);
        await saveScreen(phone, 'counter');
        await phone.getByLabel(t('finance.count.witness', { number: 1 })).fill('Haji Kamarul');
        await pressButton(phone, t('common.done'));

        await Promise.all([
          phone.waitForResponse(/thumbnail/),
          attachCountSheet(phone, getRow(phone, t('finance.photos.camera'))),
        ]);
        await phone.route('**/media?*', (route) => route.abort());
        await attachCountSheet(phone, getRow(phone, t('finance.photos.gallery')));
        await getRow(phone, t('finance.photos.failed')).waitFor();
        await phone
          .getByRole('textbox', { name: t('finance.fields.note'), exact: true })
          .fill('Peti luar');
        await saveScreen(phone, 'form-photos');
        await phone.getByText(t('finance.photos.failedToast')).waitFor({ state: 'detached' });
        await pressButton(phone, t('finance.entry.save.collection'));

        await getRow(phone, t('finance.photos.pending')).click();
        await phone.getByText(t('finance.entry.history')).waitFor();
        await saveScreen(phone, 'entry');
        await getRow(phone, t('finance.photos.failed')).click();
        await phone.getByText(t('finance.photos.retake')).waitFor();
        await saveScreen(phone, 'photo-retry');
        await pressButton(phone, t('finance.photos.remove'));
        await getRow(phone, t('finance.photos.failed')).waitFor({ state: 'detached' });
        await pressButton(phone, t('finance.photos.numbered', { number: 1 }));
        await getRow(phone, t('finance.photos.zoom')).waitFor();
        await saveScreen(phone, 'photo');
        await pressButton(phone, t('finance.photos.zoom'));
        await saveScreen(phone, 'photo-zoomed');
        await pressButton(phone, t('common.close'));

        await pressButton(phone, t('finance.entry.editAction'));
        await phone.getByRole('radio', { name: ENTRY_TYPE_LABELS[language].transfer }).click();
        await getRow(phone, t('finance.fields.destinationFundId')).click();
        await phone.getByRole('radio', { name: 'Pembangunan' }).click();
        await phone.getByRole('dialog').waitFor({ state: 'detached' });
        await saveScreen(phone, 'form-transfer');
        await pressButton(phone, t('finance.entry.save.transfer'));
        await getRow(phone, t('common.delete')).scrollIntoViewIfNeeded();
        await saveScreen(phone, 'entry-history');

        await pressButton(phone, t('common.delete'));
        await getRow(phone, t('common.undo')).waitFor();
        await openScreen(phone, '/finance-entries/deleted');
        await saveScreen(phone, 'deleted');
        await getRow(phone, 'Peti luar').click();
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'deleted-sheet');
      });

      test('finance months, funds and report', async ({ adminApi, openPhone }) => {
        const { funds, months } = await adminApi.get('/finance/overview');
        const [fundId = '', endedMonth, closedMonth] = [
          funds[0]?.id,
          months[1]?.yearMonth,
          months[2]?.yearMonth,
        ];
        const phone = await openPhone({ ...options, role: 'Admin', path: '/funds' });
        await getRow(phone, 'Tabung Am').waitFor();
        await saveScreen(phone, 'funds');
        const screens = {
          fund: `/funds/${fundId}`,
          months: '/months',
          report: '/finance-report',
          month: `/months/${endedMonth}`,
          close: `/months/${endedMonth}/close`,
          'month-closed': `/months/${closedMonth}`,
        };
        for (const [screen, path] of Object.entries(screens)) {
          await openScreen(phone, path);
          await saveScreen(phone, screen);
        }
        await pressButton(phone, t('finance.reopen.title'));
        await phone.getByLabel(t('finance.fields.reopenReason')).waitFor();
        await saveScreen(phone, 'reopen');

        await openScreen(phone, screens.report);
        await saveSharedDocument(phone, t('finance.report.pdf'), `finance/report-${name}`);

        const entry = {
          fundId,
          type: 'expense',
          amountSen: 12_000,
          date: `${endedMonth}-20`,
        } as const;
        await adminApi.post('/finance-entries', { body: { ...entry, photoKeys: [randomUUID()] } });
        await openScreen(phone, screens.close);
        await saveScreen(phone, 'close-blocked');

        const committeePhone = await openPhone({ ...options, role: 'Committee', path: '/finance' });
        await getRow(committeePhone, 'Tabung Am').waitFor();
        await saveScreen(committeePhone, 'committee');
        await openScreen(committeePhone, screens['month-closed']);
        await saveScreen(committeePhone, 'committee-month');

        const closed = await adminApi.get('/finance-entries', {
          query: { yearMonth: closedMonth },
        });
        await openScreen(phone, `/finance-entries/${closed.items[0]?.id}`);
        await phone.getByText(t('finance.errors.month_closed')).waitFor();
        await saveScreen(phone, 'entry-closed');

        await adminApi.post('/months/{yearMonth}/reopen', {
          path: { yearMonth: closedMonth! },
          body: { reason: 'Resit elektrik tertinggal' },
        });
        await openScreen(phone, screens['month-closed']);
        await saveScreen(phone, 'month-reopened', t('finance.reopen.history'));
      });
    });

    test('long names and large amounts', async ({ adminApi, openPhone }) => {
      const fund = await adminApi.post('/funds', { body: { name: LONG_FUND_NAME } });
      const { months } = await adminApi.get('/finance/overview');
      const yearMonth = months[0]?.yearMonth;
      const { id } = await adminApi.post('/finance-entries', {
        body: {
          fundId: fund.id,
          type: 'collection',
          category: 'grant',
          amountSen: 1_288_888_800,
          date: `${yearMonth}-01`,
          note: LONG_NOTE,
        },
      });
      const phone = await openPhone({ ...options, role: 'Treasurer', path: '/connection' });
      const screens = {
        overview: '/finance',
        ledger: '/finance-entries',
        entry: `/finance-entries/${id}`,
        form: `/finance-entries/${id}/edit`,
        month: `/months/${yearMonth}`,
      };
      for (const [screen, path] of Object.entries(screens)) {
        await openScreen(phone, path);
        await phone.getByText('12,888,888.00').filter({ visible: true }).first().waitFor();
        await saveScreen(phone, `large-${screen}`);
      }
    });

    test('finance states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Treasurer', path: '/connection' });
      await saveLoadingAndError(phone, variant, {
        name: 'finance/overview',
        path: '/finance',
        apiPath: '/finance/overview',
      });
      await pressButton(phone, t('common.retry'));
      await phone.getByText(t('finance.funds.emptyTitle')).waitFor();
      await saveScreen(phone, 'empty');

      await pressButton(phone, t('finance.funds.addFirst'));
      await pressButton(phone, t('common.save'));
      await saveScreen(phone, 'fund-invalid');
      await phone.getByRole('radio', { name: t('finance.funds.common.general') }).click();
      await saveScreen(phone, 'fund-new');
      await pressButton(phone, t('common.save'));
      await getRow(phone, t('finance.entry.new')).waitFor();
      await saveLoadingAndError(phone, variant, {
        name: 'finance/ledger',
        path: '/finance-entries',
        apiPath: '/finance-entries',
      });
      await pressButton(phone, t('common.retry'));
      await phone.getByText(t('finance.ledger.emptyTitle')).waitFor();
      await saveScreen(phone, 'ledger-empty');
      await openScreen(phone, '/finance-entries/deleted');
      await saveScreen(phone, 'deleted-empty');

      await openScreen(phone, '/finance');
      await getRow(phone, t('finance.entry.new')).waitFor();

      await stopBoxAndWait(box, phone, t);
      await saveScreen(phone, 'offline');
    });
  });
}
