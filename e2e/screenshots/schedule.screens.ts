import type { Page } from '@playwright/test';

import { setBoxTime } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';
import { stopBoxAndWait } from './states';

// Each list's path, and the title of one sample row.
const LISTS = {
  speakers: 'Ustaz Zulkifli Omar',
  kitabs: 'Bidayatul Hidayah',
  programmes: 'Kursus Pengurusan Jenazah',
  calendar: 'Mesyuarat AJK',
  tasks: 'Baiki paip tempat wuduk',
  rosters: 'Haji Kamarul',
};
const LONG_NAME_DATE = '2027-01-11';
const LONG_NAME = 'Dato’ Ustaz Dr. Haji Muhammad Syamsuddin bin Abdurrahman';
const LONG_TITLE = 'Persediaan Menghadapi Ramadan Menurut Al-Quran dan As-Sunnah';
const LIST_REQUESTS = /\/(kuliah-sessions|programmes|calendar|tasks|roster-slots)\?/;

function openRow(phone: Page, text: string): Promise<void> {
  return phone.getByRole('button').getByText(text).first().click();
}

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('schedule', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('kuliah', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/display' });

        await openRow(phone, t('kuliah.hubTitle'));
        await phone.getByText('Menjaga Hati dan Lisan').first().waitFor();
        await saveScreen(phone, 'kuliah-list');

        await openRow(phone, 'Menjaga Hati dan Lisan');
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'kuliah-actions');

        await openRow(phone, t('kuliah.actions.changeSpeaker'));
        await phone.getByRole('radio', { name: 'Ustaz Fauzan Noh' }).waitFor();
        await saveScreen(phone, 'kuliah-change-speaker');

        await phone.getByRole('radio', { name: 'Ustaz Fauzan Noh' }).click();
        await phone.getByText(t('kuliah.changed.speaker')).waitFor();
        await saveScreen(phone, 'kuliah-undo');

        await openRow(phone, 'Menjaga Hati dan Lisan');
        await openRow(phone, t('kuliah.actions.edit'));
        await phone.getByRole('dialog').waitFor({ state: 'detached' });
        await phone.getByLabel(t('kuliah.optionalTopic')).waitFor();
        await openScreen(phone, phone.url());
        await saveScreen(phone, 'kuliah-edit', t('kuliah.optionalTopic'));
        await openScreen(phone, `${phone.url()}/replacement`);
        await phone.getByLabel(t('kuliah.optionalTopic')).waitFor();
        await saveScreen(phone, 'kuliah-replacement');

        await openScreen(phone, '/kuliah/new');
        await phone.getByRole('radio', { name: t('schedule.start.clock') }).click();
        await phone.getByRole('radio').last().click();

        await saveScreen(phone, 'kuliah-repeat');

        await openScreen(phone, '/kuliah/suspensions');
        await pressButton(phone, t('kuliah.suspensions.addFirst'));
        await openRow(phone, t('kuliah.suspensions.ramadan'));
        await saveScreen(phone, 'suspension-form');

        await pressButton(phone, t('common.save'));
        await phone.getByText(t('kuliah.suspensions.emptyTitle')).waitFor({ state: 'detached' });
        await saveScreen(phone, 'suspension-list');

        await openScreen(phone, '/kuliah/new');
        await openRow(phone, t('kuliah.kitabs.none'));
        await phone.getByLabel(t('kuliah.picker.search')).fill('Riyadhus');
        await saveScreen(phone, 'kuliah-new-kitab');
      });

      test('lists and forms', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media' });
        for (const [list, rowTitle] of Object.entries(LISTS)) {
          await openScreen(phone, `/${list}`);
          await phone.getByText(rowTitle).first().waitFor({ state: 'attached' });
          await saveScreen(phone, `${list}-list`);

          await openRow(phone, rowTitle);
          await phone.getByRole('button', { name: t('common.save') }).waitFor();
          await saveScreen(phone, `${list}-form`);
        }
        await openScreen(phone, '/tasks/new');
        await openRow(phone, t('schedule.tasks.unassigned'));
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'tasks-assignee');

        await openScreen(phone, '/rosters/new');
        await phone.getByRole('checkbox').nth(4).click();
        await saveScreen(phone, 'rosters-new');

        for (const list of Object.keys(LISTS)) {
          await openScreen(phone, `/${list}/new`);
          await phone
            .getByRole('button', {
              name: list === 'programmes' ? t('announcements.publish') : t('common.save'),
            })
            .click();
          await phone.getByText(t('common.checkFields')).waitFor();
          await saveScreen(phone, `${list}-invalid`);
        }
      });

      test('read-only screens', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Committee', path: '/kuliah' });
        await openRow(phone, 'Menjaga Hati dan Lisan');
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'kuliah-read-only');
        for (const list of ['programmes', 'tasks', 'rosters'] as const) {
          await openScreen(phone, `/${list}`);
          await openRow(phone, LISTS[list]);
          await phone.getByText(t('common.readOnly')).waitFor();
          await saveScreen(phone, `${list}-read-only`);
        }
      });
    });

    test('long names', async ({ box, adminApi, openPhone }) => {
      setBoxTime(box, `${LONG_NAME_DATE}T10:00+08:00`);
      const date = LONG_NAME_DATE;
      const speaker = await adminApi.post('/speakers', { body: { name: LONG_NAME } });
      await adminApi.post('/kuliah-sessions', {
        body: { date, afterPrayer: 'maghrib', speakerId: speaker.id, topic: LONG_TITLE },
      });
      await adminApi.post('/rosters/assign', {
        body: { duty: 'Imam tarawih dan qiamullail', personName: LONG_NAME, dates: [date] },
      });
      const phone = await openPhone({ ...options, role: 'Media', path: '/rosters' });
      await phone.getByText(LONG_NAME).waitFor();
      await saveScreen(phone, 'long-rosters');

      await openScreen(phone, '/kuliah');
      await openRow(phone, LONG_TITLE);
      await phone.getByRole('dialog').waitFor();
      await saveScreen(phone, 'long-kuliah-actions');
      await openRow(phone, t('kuliah.actions.postpone'));
      await phone.getByText(t('kuliah.changed.postponed')).waitFor();
      await saveScreen(phone, 'long-kuliah');

      await adminApi.post('/kuliah-suspensions', {
        body: { startDate: date, endDate: date, reason: 'Kerja membaik pulih dewan solat' },
      });
      await openScreen(phone, '/kuliah');
      await saveScreen(phone, 'kuliah-suspended', t('kuliah.suspensions.view'));
    });

    test('list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media' });
      for (const list of [
        'kuliah',
        'kuliah/suspensions',
        'speakers',
        'kitabs',
        'programmes',
        'tasks',
        'rosters',
      ]) {
        await openScreen(phone, `/${list}`);
        await saveScreen(phone, `${list.replace('/', '-')}-empty`);
      }

      await phone.route(LIST_REQUESTS, () => undefined);
      await openScreen(phone, '/calendar');
      await saveScreenshot(phone, `schedule/calendar-loading-${name}`, { isLoading: true });

      await phone.route(LIST_REQUESTS, (route) => route.abort());
      await openScreen(phone, '/kuliah');
      await pressButton(phone, t('schedule.period.month.next'));
      await phone.getByText(t('common.loadFailed')).waitFor();
      await saveScreen(phone, 'kuliah-error');

      await stopBoxAndWait(box, phone, t);
      await saveScreen(phone, 'kuliah-offline');
    });
  });
}
