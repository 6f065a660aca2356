import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

// Each list's path, and the title of one sample row.
const LISTS = {
  speakers: 'Ustaz Zulkifli Omar',
  kitabs: 'Bidayatul Hidayah',
  programmes: 'Kursus Pengurusan Jenazah',
  calendar: 'Mesyuarat AJK',
  tasks: 'Baiki paip tempat wuduk',
  rosters: 'Haji Kamarul',
};
const LIST_REQUESTS = /\/(kuliah-sessions|programmes|calendar|tasks|roster-slots)\?/;

function openRow(phone: Page, text: string): Promise<void> {
  return phone.getByRole('button').getByText(text).first().click();
}

for (const { name, options, t } of PHONE_VARIANTS) {
  const save = (phone: Page, screen: string, isLoading = false) =>
    saveScreenshot(phone, `schedule/${screen}-${name}`, { isLoading });

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('kuliah', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/display' });
        await phone.getByText(t('schedule.tasks.title')).scrollIntoViewIfNeeded();
        await save(phone, 'hub');

        await openRow(phone, t('kuliah.hubTitle'));
        await phone.getByText('Menjaga Hati dan Lisan').first().waitFor();
        await save(phone, 'kuliah-list');

        await openRow(phone, 'Menjaga Hati dan Lisan');
        await phone.getByRole('dialog').waitFor();
        await save(phone, 'kuliah-actions');

        await openRow(phone, t('kuliah.actions.changeSpeaker'));
        await phone.getByRole('radio', { name: 'Ustaz Fauzan Noh' }).waitFor();
        await save(phone, 'kuliah-change-speaker');

        await phone.getByRole('radio', { name: 'Ustaz Fauzan Noh' }).click();
        await phone.getByText(t('kuliah.changed.speaker')).waitFor();
        await save(phone, 'kuliah-undo');

        await openRow(phone, 'Menjaga Hati dan Lisan');
        await openRow(phone, t('kuliah.actions.edit'));
        await phone.getByLabel(t('kuliah.optionalTopic')).waitFor();
        await save(phone, 'kuliah-edit');

        await openScreen(phone, '/kuliah/new');
        await phone.getByRole('radio', { name: t('schedule.start.clock') }).click();
        await phone.getByRole('radio').last().click();
        await phone.getByText(t('kuliah.repeat.untilHint')).scrollIntoViewIfNeeded();
        await save(phone, 'kuliah-repeat');

        await openScreen(phone, '/kuliah/suspensions');
        await pressButton(phone, t('kuliah.suspensions.addFirst'));
        await openRow(phone, t('kuliah.suspensions.ramadan'));
        await save(phone, 'suspension-form');

        await pressButton(phone, t('common.save'));
        await phone.getByText(t('kuliah.suspensions.emptyTitle')).waitFor({ state: 'detached' });
        await save(phone, 'suspension-list');
      });

      test('lists and forms', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media' });
        for (const [list, rowTitle] of Object.entries(LISTS)) {
          await openScreen(phone, `/${list}`);
          await phone.getByText(rowTitle).first().waitFor({ state: 'attached' });
          await save(phone, `${list}-list`);

          await openRow(phone, rowTitle);
          await phone.getByRole('button', { name: t('common.save') }).waitFor();
          await save(phone, `${list}-form`);
        }
        await openScreen(phone, '/rosters/new');
        await phone.getByRole('checkbox').nth(4).click();
        await save(phone, 'rosters-new');
      });
    });

    test('list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media' });
      for (const list of ['kuliah', 'programmes', 'tasks', 'rosters']) {
        await openScreen(phone, `/${list}`);
        await save(phone, `${list}-empty`);
      }

      await phone.route(LIST_REQUESTS, () => undefined);
      await openScreen(phone, '/calendar');
      await save(phone, 'calendar-loading', true);

      await phone.route(LIST_REQUESTS, (route) => route.abort());
      await openScreen(phone, '/kuliah');
      await pressButton(phone, t('schedule.period.month.next'));
      await phone.getByText(t('common.loadFailed')).waitFor();
      await save(phone, 'kuliah-error');

      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await save(phone, 'kuliah-offline');
    });
  });
}
