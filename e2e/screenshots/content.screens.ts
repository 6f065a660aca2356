import { test } from '../support/fixtures';
import { chooseFile, createImageFile } from '../support/media';
import { pressButton } from '../support/phone';
import { showOnlyKinds } from '../support/tv-control';
import { createScreenSaver, openScreen, PHONE_VARIANTS } from './capture';

const LISTS = [
  { path: 'posters', key: 'content.posters', sampleText: 'Kelas Tajwid' },
  { path: 'tickers', key: 'content.tickers', sampleText: 'Kelas mengaji dewasa' },
  { path: 'cards', key: 'content.cards', sampleText: 'Maha Suci Allah' },
  { path: 'world-clocks', key: 'content.worldClocks', sampleText: 'Makkah' },
] as const;

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('content', name);

  test.describe(name, () => {
    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('content lists and forms', async ({ adminApi, openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Media', path: '/branding' });
        await saveScreen(phone, 'branding', t('content.branding.name'));

        for (const { path, sampleText } of LISTS) {
          await openScreen(phone, `/${path}`);
          const row = phone.getByRole('button', { name: sampleText });
          await row.waitFor();
          await saveScreen(phone, `${path}-list`);

          await row.click();
          await phone.getByRole('button', { name: t('common.save'), exact: true }).waitFor();
          await saveScreen(phone, `${path}-form`);
        }

        await showOnlyKinds(adminApi, []);
        await openScreen(phone, '/posters');
        await saveScreen(phone, 'slide-off', t('content.slideOff'));

        const reader = await openPhone({ ...options, role: 'Committee', path: '/posters' });
        await reader.getByRole('button', { name: LISTS[0].sampleText }).click();
        await saveScreen(reader, 'posters-read-only', t('common.readOnly'));
      });
    });

    test('new content and list states', async ({ box, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Media', path: '/posters/new' });
      await pressButton(phone, t('announcements.publish'));
      await saveScreen(phone, 'posters-invalid', t('media.imageRequired'));

      await chooseFile(phone, t('media.chooseImage'), {
        ...createImageFile(),
        buffer: Buffer.of(0),
      });
      await saveScreen(phone, 'posters-upload-failed', t('media.errors.unsupported_image'));

      await phone.route('**/media?*', () => undefined);
      await chooseFile(phone, t('media.chooseImage'), createImageFile());
      await saveScreen(phone, 'posters-uploading', t('media.uploading'));
      await pressButton(phone, t('media.cancelUpload'));

      await openScreen(phone, '/cards/new');
      await pressButton(phone, t('common.save'));
      await saveScreen(phone, 'cards-invalid', t('content.cards.textRequired'));

      await openScreen(phone, '/tickers/new');
      await saveScreen(phone, 'tickers-new');

      await openScreen(phone, '/world-clocks/new');
      await saveScreen(phone, 'city-suggestions');
      await phone.getByLabel(t('content.cities.search')).fill('Lond');
      await saveScreen(phone, 'city-results', 'United Kingdom');
      await phone.getByLabel(t('content.cities.search')).fill('Xyzzy');
      await saveScreen(phone, 'city-no-results', 'Xyzzy');

      for (const { path, key } of LISTS) {
        await openScreen(phone, `/${path}`);
        await saveScreen(phone, `${path}-empty`, t(`${key}.emptyTitle`));
      }

      await box.stopService('api', 'SIGKILL');
      await saveScreen(phone, 'offline', t('connection.offlineBanner'));
    });
  });
}
