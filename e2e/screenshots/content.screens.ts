import { expect, test } from '../support/fixtures';
import { chooseFile, createImageFile } from '../support/media';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

const LISTS = [
  { path: 'posters', key: 'content.posters', sampleText: 'Kelas Tajwid' },
  { path: 'tickers', key: 'content.tickers', sampleText: 'Kelas mengaji dewasa' },
  { path: 'cards', key: 'content.cards', sampleText: 'Maha Suci Allah' },
  { path: 'world-clocks', key: 'content.worldClocks', sampleText: 'Makkah' },
] as const;

for (const { name, options, t } of PHONE_VARIANTS) {
  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('content lists and forms', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/branding' });
        await phone.getByLabel(t('content.branding.name')).waitFor();
        await saveScreenshot(phone, `content/branding-${name}`);

        for (const { path, sampleText } of LISTS) {
          await openScreen(phone, `/${path}`);
          const row = phone.getByRole('button', { name: sampleText });
          await row.waitFor();
          await saveScreenshot(phone, `content/${path}-list-${name}`);

          await row.click();
          await phone.getByRole('button', { name: t('common.save'), exact: true }).waitFor();
          await saveScreenshot(phone, `content/${path}-form-${name}`);
        }

        const reader = await openPhone({ ...options, role: 'Committee', path: '/posters' });
        await reader.getByRole('button', { name: LISTS[0].sampleText }).click();
        await reader.getByText(t('common.readOnly')).waitFor();
        await saveScreenshot(reader, `content/posters-read-only-${name}`);
      });
    });

    test('new content and list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media', path: '/posters/new' });
      await pressButton(phone, t('announcements.publish'));
      await saveScreenshot(phone, `content/posters-invalid-${name}`);

      await chooseFile(phone, t('media.chooseImage'), {
        ...createImageFile(),
        buffer: Buffer.of(0),
      });
      await phone.getByText(t('media.errors.unsupported_image')).waitFor();
      await saveScreenshot(phone, `content/posters-upload-failed-${name}`);

      await phone.route('**/media?*', () => undefined);
      await chooseFile(phone, t('media.chooseImage'), createImageFile());
      await phone.getByText(t('media.uploading')).waitFor();
      await saveScreenshot(phone, `content/posters-uploading-${name}`);
      await pressButton(phone, t('media.cancelUpload'));

      await openScreen(phone, '/world-clocks/new');
      await saveScreenshot(phone, `content/city-suggestions-${name}`);
      await phone.getByLabel(t('content.cities.search')).fill('Lond');
      await expect(phone.getByText('United Kingdom').first()).toBeVisible({ timeout: 90_000 });
      await saveScreenshot(phone, `content/city-results-${name}`);

      for (const { path, key } of LISTS) {
        await openScreen(phone, `/${path}`);
        await phone.getByText(t(`${key}.emptyTitle`)).waitFor();
        await saveScreenshot(phone, `content/${path}-empty-${name}`);
      }

      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await saveScreenshot(phone, `content/offline-${name}`);
    });
  });
}
