import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

for (const { name, options, t } of PHONE_VARIANTS) {
  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('announcement list and form', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/announcements' });
        await expect(phone.getByText('Bantuan banjir')).toBeVisible();
        await saveScreenshot(phone, `announcements/list-${name}`);

        await phone.getByText('Bekalan air terputus').click();
        await phone.getByLabel(t('announcements.fields.title')).waitFor();
        await saveScreenshot(phone, `announcements/form-${name}`);

        await pressButton(phone, t('common.delete'));
        await phone.getByText(t('announcements.deleted')).waitFor();
        await saveScreenshot(phone, `announcements/undo-${name}`);

        await pressButton(phone, t('common.add'));
        await pressButton(phone, t('announcements.publish'));
        await saveScreenshot(phone, `announcements/form-invalid-${name}`);

        await pressButton(phone, t('announcements.useDeathTemplate'));
        await phone.getByLabel(t('announcements.death.name')).fill('Haji Ahmad bin Fulan');
        await saveScreenshot(phone, `announcements/death-template-${name}`);

        await pressButton(phone, t('announcements.death.apply'));
        await pressButton(phone, t('common.cancel'));
        await phone.getByText(t('common.discardTitle')).waitFor();
        await saveScreenshot(phone, `announcements/discard-${name}`);
      });
    });

    test('announcement list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media', path: '/connection' });
      await phone.route('**/announcements?*', () => undefined);
      await openScreen(phone, '/announcements');
      await phone.getByRole('heading', { name: t('announcements.title') }).waitFor();
      await saveScreenshot(phone, `announcements/loading-${name}`, { isLoading: true });

      await phone.route('**/announcements?*', (route) => route.abort());
      await openScreen(phone, '/announcements');
      await phone.getByText(t('common.loadFailed')).waitFor();
      await saveScreenshot(phone, `announcements/error-${name}`);

      await phone.unrouteAll();
      await pressButton(phone, t('common.retry'));
      await phone.getByText(t('announcements.emptyTitle')).waitFor();
      await saveScreenshot(phone, `announcements/empty-${name}`);

      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await saveScreenshot(phone, `announcements/offline-${name}`);
    });
  });
}
