import { test } from '../support/fixtures';
import { chooseFile, createVideoFile, setPhoneNetwork } from '../support/media';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

for (const { name, options, t } of PHONE_VARIANTS) {
  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('video forms and the upload queue', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/videos' });
        const titleField = phone.getByLabel(t('announcements.fields.title'));
        await phone.getByRole('button', { name: 'Selamat Datang' }).click();
        await phone.locator('video[src]').waitFor();
        await saveScreenshot(phone, `videos/form-${name}`);
        await pressButton(phone, t('common.cancel'));

        await pressButton(phone, t('videos.values.link'));
        await phone.getByLabel(t('videos.fields.url'), { exact: true }).fill('youtube.com/@surau');
        await phone.getByText(t('videos.errors.invalid_video_link')).waitFor();
        await saveScreenshot(phone, `videos/link-invalid-${name}`);
        await phone
          .getByLabel(t('videos.fields.url'), { exact: true })
          .fill('youtu.be/aB3_dE6-gH9');
        await phone.getByText(t('videos.linkHint')).waitFor();
        await phone.getByText(t('videos.checkingLink')).waitFor({ state: 'hidden' });
        await saveScreenshot(phone, `videos/link-${name}`);
        await pressButton(phone, t('common.save'));

        await pressButton(phone, t('videos.upload'));
        await titleField.fill('Sambutan Maulidur Rasul');
        await saveScreenshot(phone, `videos/upload-empty-${name}`);
        await chooseFile(phone, t('videos.chooseFile'), createVideoFile());
        await phone.locator('video[src]').waitFor();
        await saveScreenshot(phone, `videos/upload-${name}`);

        await phone.route('**/media?*', () => undefined);
        await pressButton(phone, t('videos.startUpload'));
        await phone.getByText(t('videos.queue.keepOpen')).waitFor();
        await saveScreenshot(phone, `videos/uploading-${name}`);

        await setPhoneNetwork(phone, 'cellular');
        await phone.getByText(t('videos.queue.waitingForWifi')).waitFor();
        await saveScreenshot(phone, `videos/mobile-data-${name}`);

        await phone.route('**/media?*', (route) => route.abort());
        await setPhoneNetwork(phone, 'wifi');
        await phone.getByText(t('videos.queue.failed')).waitFor({ timeout: 60_000 });
        await saveScreenshot(phone, `videos/upload-failed-${name}`);

        await phone.unrouteAll();
        await pressButton(phone, t('common.retry'));
        await phone.getByText(t('videos.converting')).waitFor();
        await saveScreenshot(phone, `videos/converting-${name}`);
      });
    });

    test('video list states', async ({ box, gateway, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media', path: '/connection' });
      const isListRequest = (url: URL) => url.pathname === '/videos' && url.origin !== gateway.url;
      await phone.route(isListRequest, () => undefined);
      await openScreen(phone, '/videos');
      await saveScreenshot(phone, `videos/loading-${name}`, { isLoading: true });

      await phone.route(isListRequest, (route) => route.abort());
      await openScreen(phone, '/videos');
      await phone.getByText(t('common.loadFailed')).waitFor();
      await saveScreenshot(phone, `videos/error-${name}`);

      await phone.unrouteAll();
      await pressButton(phone, t('common.retry'));
      await phone.getByText(t('videos.addFirst')).waitFor();
      await saveScreenshot(phone, `videos/empty-${name}`);

      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await saveScreenshot(phone, `videos/offline-${name}`);
    });
  });
}
