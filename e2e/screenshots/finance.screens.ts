import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { CATEGORY_LABELS, ENTRY_TYPE_LABELS } from '@core/finance/labels';

import { attachCountSheet } from '../support/finance';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

const getRow = (phone: Page, name: string) => phone.getByRole('button', { name }).first();

for (const { name, options, t } of PHONE_VARIANTS) {
  const language = options.language ?? 'en';
  const save = (phone: Page, screen: string, isLoading = false) =>
    saveScreenshot(phone, `finance/${screen}-${name}`, { isLoading });

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('finance entries', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Treasurer', path: '/finance' });
        await getRow(phone, 'Tabung Am').waitFor();
        await save(phone, 'overview');
        await phone.getByText(t('finance.recordsOnly')).scrollIntoViewIfNeeded();
        await save(phone, 'overview-months');

        await getRow(phone, t('finance.ledger.title')).click();
        await getRow(phone, CATEGORY_LABELS[language].friday).waitFor();
        await save(phone, 'ledger');

        await pressButton(phone, t('common.add'));
        const amount = phone.getByLabel(t('finance.entry.amountLabel.collection'));
        await amount.fill('1,245.50');
        await save(phone, 'form');
        await amount.fill('1,234');
        await pressButton(phone, t('finance.entry.save.collection'));
        await save(phone, 'form-invalid');

        await getRow(phone, t('finance.count.title')).click();
        const counts = phone.getByRole('dialog').getByRole('textbox');
        for (const [index, count] of [3, 7, 11, 15].entries())
          await counts.nth(index).fill(`${count}`);
        await phone.getByLabel(t('finance.count.witness', { number: 1 })).fill('Haji Kamarul');
        await counts.first().scrollIntoViewIfNeeded();
        await save(phone, 'counter');
        await pressButton(phone, t('common.done'));

        await attachCountSheet(phone, getRow(phone, t('finance.photos.camera')));
        await phone.waitForResponse(/thumbnail/);
        await phone.route('**/media?*', (route) => route.abort());
        await attachCountSheet(phone, getRow(phone, t('finance.photos.gallery')));
        await getRow(phone, t('finance.photos.failed')).waitFor();
        await phone
          .getByRole('textbox', { name: t('finance.fields.note'), exact: true })
          .fill('Peti luar');
        await save(phone, 'form-photos');
        await pressButton(phone, t('finance.entry.save.collection'));

        await getRow(phone, t('finance.photos.pending')).click();
        await phone.getByText(t('finance.entry.history')).waitFor();
        await save(phone, 'entry');
        await getRow(phone, t('finance.photos.failed')).click();
        await phone.getByText(t('finance.photos.retake')).waitFor();
        await save(phone, 'photo-retry');
        await pressButton(phone, t('finance.photos.remove'));
        await getRow(phone, t('finance.photos.failed')).waitFor({ state: 'detached' });
        await pressButton(phone, t('finance.photos.numbered', { number: 1 }));
        await getRow(phone, t('finance.photos.zoom')).waitFor();
        await save(phone, 'photo');
        await pressButton(phone, t('finance.photos.zoom'));
        await save(phone, 'photo-zoomed');
        await pressButton(phone, t('common.close'));

        await pressButton(phone, t('finance.entry.editAction'));
        await phone.getByRole('radio', { name: ENTRY_TYPE_LABELS[language].transfer }).click();
        await getRow(phone, t('finance.fields.destinationFundId')).click();
        await phone.getByRole('radio', { name: 'Pembangunan' }).click();
        await save(phone, 'form-transfer');
        await pressButton(phone, t('finance.entry.save.transfer'));
        await getRow(phone, t('common.delete')).scrollIntoViewIfNeeded();
        await save(phone, 'entry-history');

        await pressButton(phone, t('common.delete'));
        await getRow(phone, t('common.undo')).waitFor();
        await openScreen(phone, '/finance-entries/deleted');
        await save(phone, 'deleted');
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
        await save(phone, 'funds');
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
          await save(phone, screen);
        }
        await pressButton(phone, t('finance.reopen.title'));
        await phone.getByLabel(t('finance.fields.reopenReason')).waitFor();
        await save(phone, 'reopen');

        const entry = {
          fundId,
          type: 'expense',
          amountSen: 12_000,
          date: `${endedMonth}-20`,
        } as const;
        await adminApi.post('/finance-entries', { body: { ...entry, photoKeys: [randomUUID()] } });
        await openScreen(phone, screens.close);
        await save(phone, 'close-blocked');

        const committeePhone = await openPhone({ ...options, role: 'Committee', path: '/finance' });
        await getRow(committeePhone, 'Tabung Am').waitFor();
        await save(committeePhone, 'committee');
      });
    });

    test('finance states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Treasurer', path: '/connection' });
      await phone.route('**/finance/overview', () => undefined);
      await openScreen(phone, '/finance');
      await save(phone, 'loading', true);

      await phone.route('**/finance/overview', (route) => route.abort());
      await openScreen(phone, '/finance');
      await phone.getByText(t('common.loadFailed')).waitFor();
      await save(phone, 'error');

      await phone.unrouteAll();
      await pressButton(phone, t('common.retry'));
      await phone.getByText(t('finance.funds.emptyTitle')).waitFor();
      await save(phone, 'empty');

      await pressButton(phone, t('finance.funds.addFirst'));
      await phone.getByRole('radio', { name: t('finance.funds.common.general') }).click();
      await save(phone, 'fund-new');
      await pressButton(phone, t('common.save'));
      await getRow(phone, t('finance.entry.new')).waitFor();

      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await save(phone, 'offline');
    });
  });
}
