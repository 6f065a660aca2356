import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '../../dev/box/network';
import { ROOT_DIRECTORY } from '../../dev/box/paths';
import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { expect, test } from '../support/fixtures';
import { connectChannel, expectFramesToAdvance, waitForMediaServer } from '../support/live';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

// TEST-NET-2. It is saved and listed, but never opened.
const SAMPLE_CAMERA = {
  name: 'CCTV dewan solat',
  kind: 'camera',
  url: 'rtsp://198.51.100.7/1',
} as const;

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  test.describe(name, () => {
    test.describe('with the media server', () => {
      test.use({ services: ['live', 'worker'] });

      test('a broadcast', async ({ box, adminApi, openPhone, openTv }) => {
        setBoxTimeToMorning(box);
        await waitForMediaServer(box);
        const phone = await openPhone({ ...options, role: 'Live', path: '/live' });
        // The camera's picture never settles, so one capture is enough.
        const save = (screen: string, page = phone) =>
          page.screenshot({
            path: path.join(ROOT_DIRECTORY, `screenshots/live/${screen}-${name}.png`),
          });
        const findChip = (state: string) => phone.getByRole('switch', { name: state }).first();
        await expectFramesToAdvance(phone);
        await save('idle');

        await connectChannel(adminApi);
        await findChip(t('live.destinations.off')).click();
        await pressButton(phone, t('live.start'));
        const tv = await openTv({ width: 1280, height: 720 });
        await expect
          .poll(async () => (await adminApi.get('/live/overview')).session, { timeout: 90_000 })
          .toMatchObject({ screenState: 'active', platformState: 'active' });
        await expectFramesToAdvance(tv);
        await save('live');
        await save('tv', tv);
        await tv.close();

        await pressButton(phone, t('live.share.action'));
        await expect(phone.getByRole('button', { name: t('live.share.send') })).toBeEnabled();
        await save('share');
        await pressButton(phone, t('common.close'));

        const viewport = phone.viewportSize();
        await phone.setViewportSize({ width: viewport?.height ?? 0, height: viewport?.width ?? 0 });
        await phone.addStyleTag({ content: '#root { max-width: none !important }' });
        await expectFramesToAdvance(phone);
        await save('landscape');

        const otherPhone = await openPhone({ ...options, role: 'Admin' });
        await otherPhone
          .getByRole('timer')
          .last()
          .evaluate((timer) => timer.scrollIntoView({ block: 'center' }));
        await save('home-tile', otherPhone);
        await openScreen(otherPhone, '/live-now');
        await otherPhone.getByText(t('live.watchOnYoutube')).waitFor();
        await save('live-now', otherPhone);
        await phone.close();
        await openScreen(otherPhone, '/live');
        await otherPhone.getByText(t('live.reconnecting')).waitFor();
        await save('other-phone', otherPhone);
      });
    });

    test('sources, and the states without a picture', async ({ box, adminApi, openPhone }) => {
      const storage = { 'preview.camera': 'denied' };
      const phone = await openPhone({ ...options, role: 'Live', path: '/live-sources', storage });
      await phone.getByText(t('live.sources.emptyTitle')).waitFor();
      await saveScreenshot(phone, `live/sources-empty-${name}`);

      await pressButton(phone, t('live.sources.addFirst'));
      const ownUrl = `rtsp://${LOOPBACK_HOST}:${await findFreePort()}/1`;
      await phone.getByLabel(t('live.fields.origin')).fill(ownUrl);
      await pressButton(phone, t('live.sources.test'));
      await phone.getByText(t('live.sources.failures.forbiddenAddress')).scrollIntoViewIfNeeded();
      await saveScreenshot(phone, `live/source-form-${name}`);

      await adminApi.post('/live-sources', { body: SAMPLE_CAMERA });
      await openScreen(phone, '/live');
      await phone.getByText(t('live.preview.denied')).waitFor();
      await saveScreenshot(phone, `live/denied-${name}`);

      await pressButton(phone, t('live.sources.phoneCamera'));
      await phone.getByRole('radio', { name: SAMPLE_CAMERA.name }).waitFor();
      await saveScreenshot(phone, `live/camera-sheet-${name}`);
      await phone.getByRole('radio', { name: SAMPLE_CAMERA.name }).click();
      await phone.getByRole('button', { name: t('live.fields.extraAudio') }).click();
      await phone.getByRole('radio', { name: t('live.sound.extra.phone') }).click();
      await phone.getByLabel(t('live.fields.extraAudioVolume')).scrollIntoViewIfNeeded();
      await saveScreenshot(phone, `live/ip-camera-${name}`);

      await box.stopService('api', 'SIGKILL');
      await phone
        .getByRole('alert')
        .getByText(t('connection.offlineBanner'))
        .scrollIntoViewIfNeeded();
      await saveScreenshot(phone, `live/offline-${name}`);
    });

    test('channel and recordings', async ({ box, adminApi, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Admin', path: '/channel' });
      await phone.getByLabel(t('live.fields.clientId')).fill('1234.apps.googleusercontent.com');
      await saveScreenshot(phone, `live/channel-form-${name}`);
      await phone.getByLabel(t('live.channel.clientSecret')).fill('secret');
      await pressButton(phone, t('live.channel.connect'));
      await phone.getByText(t('live.channel.waiting')).waitFor();
      await saveScreenshot(phone, `live/channel-code-${name}`, { isLoading: true });
      await phone.getByText(t('live.channel.connectedHint')).waitFor({ timeout: 60_000 });
      await saveScreenshot(phone, `live/channel-connected-${name}`);

      await openScreen(phone, '/recordings');
      await phone.getByRole('button', { name: 'Menjaga Hati' }).click();
      await pressButton(phone, t('live.uploads.title'));
      await phone.getByLabel(t('live.fields.uploadTitle')).waitFor();
      await saveScreenshot(phone, `live/upload-sheet-${name}`);
      await pressButton(phone, t('live.uploads.start'));
      await phone.getByText(t('live.uploads.boxHint')).waitFor();
      await saveScreenshot(phone, `live/recording-${name}`);

      await phone.getByRole('button', { name: t('live.clips.title') }).click();
      await phone.getByRole('button', { name: '+10' }).first().click();
      await saveScreenshot(phone, `live/clip-${name}`);

      await openScreen(phone, '/recordings');
      await phone.getByText(t('live.uploads.status.queued')).waitFor();
      await saveScreenshot(phone, `live/recordings-${name}`);

      for (const { id } of (await adminApi.get('/recordings')).items) {
        await adminApi.delete('/recordings/{id}', { path: { id } });
      }
      await phone.getByText(t('live.recordings.emptyTitle')).waitFor();
      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await saveScreenshot(phone, `live/recordings-empty-offline-${name}`);
    });
  });
}
