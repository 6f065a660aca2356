import { test } from '../support/fixtures';
import { chooseFile, createVideoFile, setPhoneNetwork } from '../support/media';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveLoadingAndError } from './capture';
import { patchResponses } from './states';

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('videos', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('video forms and the upload queue', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/videos' });
        const titleField = phone.getByLabel(t('announcements.fields.title'));
        await saveScreen(phone, 'list', 'Selamat Datang');
        await phone.getByRole('button', { name: 'Selamat Datang' }).click();
        await phone.locator('video[src]').waitFor();
        await saveScreen(phone, 'form');
        await pressButton(phone, t('common.cancel'));

        await pressButton(phone, t('videos.values.link'));
        await phone.getByLabel(t('videos.fields.url'), { exact: true }).fill('youtube.com/@surau');
        await saveScreen(phone, 'link-invalid', t('videos.errors.invalid_video_link'));
        await phone
          .getByLabel(t('videos.fields.url'), { exact: true })
          .fill('youtu.be/aB3_dE6-gH9');
        await phone.getByText(t('videos.linkHint')).waitFor();
        await phone.getByText(t('videos.checkingLink')).waitFor({ state: 'hidden' });
        await saveScreen(phone, 'link');
        await pressButton(phone, t('common.save'));

        await pressButton(phone, t('videos.upload'));
        await titleField.fill('Sambutan Maulidur Rasul');
        await saveScreen(phone, 'upload-empty');
        await chooseFile(phone, t('videos.chooseFile'), createVideoFile());
        await phone.locator('video[src]').waitFor();
        await saveScreen(phone, 'upload');

        await phone.route('**/media?*', () => undefined);
        await pressButton(phone, t('videos.startUpload'));
        await saveScreen(phone, 'uploading', t('videos.queue.keepOpen'));

        await setPhoneNetwork(phone, 'cellular');
        await saveScreen(phone, 'mobile-data', t('videos.queue.waitingForWifi'));

        await phone.route('**/media?*', (route) => route.abort());
        await setPhoneNetwork(phone, 'wifi');
        await saveScreen(phone, 'upload-failed', t('videos.queue.failed'));

        await phone.unrouteAll();
        await pressButton(phone, t('common.retry'));
        await saveScreen(phone, 'converting', t('videos.converting'));

        await patchResponses<{ items: object[] }>(phone, '/videos', (page) => ({
          ...page,
          items: page.items.map((item) => ({ ...item, status: 'failed', failure: 'diskFull' })),
        }));
        await openScreen(phone, '/videos');
        await saveScreen(phone, 'conversion-failed', t('videos.failures.diskFull'));
      });
    });

    test('video list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media', path: '/connection' });
      await saveLoadingAndError(phone, variant, {
        name: 'videos/list',
        path: '/videos',
        apiPath: '/videos',
      });

      await pressButton(phone, t('common.retry'));
      await saveScreen(phone, 'empty', t('videos.addFirst'));

      await box.stopService('api', 'SIGKILL');
      await saveScreen(phone, 'offline', t('connection.offlineBanner'));
    });
  });
}
