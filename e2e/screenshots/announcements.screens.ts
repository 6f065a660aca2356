import path from 'node:path';

import type { Page } from '@playwright/test';

import { type Direction, getLanguageDirection } from '@core/text/direction';

import { ROOT_DIRECTORY } from '../../dev/box/paths';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import {
  createScreenSaver,
  openScreen,
  PHONE_VARIANTS,
  saveLoadingAndError,
  saveScreenshot,
} from './capture';

const SWIPE_OFFSETS = [20, 40, 60, 80, 100, 120];

/** Swipes the row that holds text towards its start. A mouse drag would also click the row. */
async function swipeRowOpen(phone: Page, text: string, direction: Direction): Promise<void> {
  const bounds = (await phone.getByText(text).boundingBox())!;
  const [x, y] = [phone.viewportSize()!.width / 2, bounds.y + bounds.height / 2];
  const session = await phone.context().newCDPSession(phone);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const offset of SWIPE_OFFSETS) {
    const touchPoints = [{ x: direction === 'rtl' ? x + offset : x - offset, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('announcements', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('swipe to delete', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/announcements' });
        await swipeRowOpen(
          phone,
          'Pendaftaran kelas mengaji',
          getLanguageDirection(options.language!),
        );
        // An open row clips its text, which saveScreenshot would report as a fault.
        await phone.screenshot({
          path: path.join(ROOT_DIRECTORY, `screenshots/announcements/swipe-${name}.png`),
        });
      });

      test('announcement list and form', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/announcements' });
        await phone.getByText('Gotong-royong perdana').waitFor();
        await saveScreen(phone, 'list');

        await phone.getByText('Bekalan air terputus').click();
        await saveScreen(phone, 'form', t('announcements.urgentHint'));

        await pressButton(phone, t('common.delete'));
        await phone.getByText(t('announcements.deleted')).waitFor();
        await saveScreenshot(phone, `announcements/undo-${name}`);

        await openScreen(phone, '/announcements/new');
        await pressButton(phone, t('announcements.publish'));
        await saveScreen(phone, 'form-invalid', t('common.required'));

        await phone.getByRole('radio', { name: t('announcements.values.death') }).click();
        await phone.getByRole('dialog').waitFor();
        await saveScreenshot(phone, `announcements/death-template-${name}`);
        await phone.getByLabel(t('announcements.death.name')).fill('Haji Ahmad bin Fulan');
        await pressButton(phone, t('announcements.death.apply'));
        await saveScreen(phone, 'death-notice');

        await pressButton(phone, t('common.cancel'));
        await phone.getByText(t('common.discardTitle')).waitFor();
        await saveScreenshot(phone, `announcements/discard-${name}`);

        const reader = await openPhone({ ...options, role: 'Committee', path: '/announcements' });
        await reader.getByText('Gotong-royong perdana').click();
        await saveScreen(reader, 'read-only', t('common.readOnly'));
      });
    });

    test('announcement list states', async ({ box, openPhone }) => {
      const reader = await openPhone({ ...options, role: 'Committee', path: '/announcements' });
      await saveScreen(reader, 'empty-read-only', t('common.emptyForReader'));

      const phone = await openPhone({ ...options, role: 'Media', path: '/connection' });
      await saveLoadingAndError(phone, variant, {
        name: 'announcements/list',
        path: '/announcements',
        apiPath: '/announcements',
      });
      await openScreen(phone, '/announcements/00000000-0000-4000-8000-000000000000');
      await saveScreen(phone, 'not-found', t('common.errors.not_found'));

      await openScreen(phone, '/announcements');
      await saveScreen(phone, 'empty', t('announcements.emptyTitle'));

      await box.stopService('api', 'SIGKILL');
      await saveScreen(phone, 'offline', t('connection.offlineBanner'));
    });
  });
}
