import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import {
  createScreenSaver,
  openScreen,
  PHONE_VARIANTS,
  saveLoadingAndError,
  saveScreenshot,
} from './capture';

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('announcements', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('announcement list and form', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/announcements' });
        await phone.getByText('Gotong-royong perdana').waitFor();
        await saveScreen(phone, 'list');

        await phone.getByText('Bekalan air terputus').click();
        await saveScreen(phone, 'form', t('announcements.urgentHint'));

        await pressButton(phone, t('common.delete'));
        await phone.getByText(t('announcements.deleted')).waitFor();
        await saveScreenshot(phone, `announcements/undo-${name}`);

        await pressButton(phone, t('common.add'));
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
