import type { Schemas } from '@core/api/types';
import { MINUTE_MS } from '@core/time/site-time';

import { findFreePort, LOOPBACK_HOST } from '../../dev/box/network';
import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { expect, test } from '../support/fixtures';
import { connectChannel, expectFramesToAdvance, waitForMediaServer } from '../support/live';
import { pressButton } from '../support/phone';
import {
  createScreenSaver,
  openScreen,
  PHONE_VARIANTS,
  saveLoadingAndError,
  saveScreenshot,
} from './capture';
import { patchResponses, stopBoxAndWait } from './states';

// TEST-NET-2. It is saved and listed, but never opened.
const SAMPLE_CAMERA = {
  name: 'CCTV dewan solat',
  kind: 'camera',
  url: 'rtsp://198.51.100.7/1',
} as const;

const SESSION_FAULTS: Partial<Schemas['LiveSessionResponse']> = {
  title: 'Persediaan Menghadapi Ramadan Menurut Al-Quran dan As-Sunnah',
  platformState: 'failed',
  platformFailure: 'liveNotEnabled',
  recordState: 'failed',
};
const RECORDING_STATES: Record<string, Partial<Schemas['RecordingResponse']>> = {
  processing: { status: 'processing' },
  failed: { status: 'failed' },
  'upload-failed': { uploadStatus: 'failed', uploadFailure: 'longUploadNotAllowed' },
  uploaded: { uploadStatus: 'done', platformUrl: 'https://youtu.be/AAAAAAAAAAA' },
};

test.use({ dataset: 'sample' });

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('live', name);

  test.describe(name, () => {
    test.describe('with the media server', () => {
      test.use({ services: ['live', 'worker'] });

      test('a broadcast', async ({ box, adminApi, openPhone, openTv }) => {
        setBoxTimeToMorning(box);
        await waitForMediaServer(box);
        const phone = await openPhone({ ...options, role: 'Live', path: '/live' });
        const findChip = (state: string) => phone.getByRole('switch', { name: state }).first();
        await expectFramesToAdvance(phone);
        await saveScreen(phone, 'idle');

        await connectChannel(adminApi);
        await findChip(t('live.destinations.off')).click();
        await pressButton(phone, t('live.start'));
        const tv = await openTv({ width: 1280, height: 720 });
        await expect
          .poll(async () => (await adminApi.get('/live/overview')).session, { timeout: 90_000 })
          .toMatchObject({ screenState: 'active', platformState: 'active' });
        await expectFramesToAdvance(tv);
        await saveScreen(phone, 'live');
        await saveScreenshot(tv, `live/tv-${name}`);
        await tv.close();

        await pressButton(phone, t('live.share.action'));
        await expect(
          phone.getByRole('button', { name: t('live.share.send'), exact: true }),
        ).toBeEnabled();
        await saveScreen(phone, 'share');
        await pressButton(phone, t('common.close'));

        await pressButton(phone, t('live.stop.action'));
        await phone.getByText(t('live.stop.title')).waitFor();
        await saveScreen(phone, 'stop');
        await pressButton(phone, t('live.stop.cancel'));

        const viewport = phone.viewportSize();
        await phone.setViewportSize({ width: viewport?.height ?? 0, height: viewport?.width ?? 0 });
        await phone.addStyleTag({ content: '#root { max-width: none !important }' });
        await expectFramesToAdvance(phone);
        await saveScreenshot(phone, `live/landscape-${name}`);

        const otherPhone = await openPhone({ ...options, role: 'Admin' });
        await otherPhone
          .getByRole('timer')
          .last()
          .evaluate((timer) => timer.scrollIntoView({ block: 'center' }));
        await saveScreen(otherPhone, 'home-tile');
        await openScreen(otherPhone, '/live-now');
        await otherPhone.getByText(t('live.watchOnYoutube')).waitFor();
        await saveScreen(otherPhone, 'live-now');
        await phone.close();
        await openScreen(otherPhone, '/live');
        await otherPhone.getByText(t('live.reconnecting')).waitFor();
        await saveScreen(otherPhone, 'other-phone');
        await pressButton(otherPhone, t('live.takeOver.action'));
        await saveScreen(otherPhone, 'take-over', t('live.takeOver.title'));

        await patchResponses<Schemas['LiveOverview']>(otherPhone, '/live/overview', (overview) => ({
          ...overview,
          session: overview.session && {
            ...overview.session,
            ...SESSION_FAULTS,
            endsAt: new Date(
              Date.parse(overview.session.startedAt!) + 10 * MINUTE_MS,
            ).toISOString(),
          },
        }));
        await openScreen(otherPhone, '/live');
        await otherPhone.getByText(t('live.platformFailed')).waitFor();
        await saveScreen(otherPhone, 'faults');

        await otherPhone.unrouteAll({ behavior: 'wait' });
        await pressButton(otherPhone, t('live.stop.action'));
        await pressButton(otherPhone, t('live.stop.confirm'));
        await saveScreen(otherPhone, 'ended', t('live.viewRecording'));
      });
    });

    test('sources, and the states without a picture', async ({ box, adminApi, openPhone }) => {
      const storage = { ...options.storage, 'preview.camera': 'denied' };
      const phone = await openPhone({ ...options, role: 'Live', path: '/live-sources', storage });
      await phone.getByText(t('live.sources.emptyTitle')).waitFor();
      await saveScreen(phone, 'sources-empty');

      await pressButton(phone, t('live.sources.addFirst'));
      const ownUrl = `rtsp://${LOOPBACK_HOST}:${await findFreePort()}/1`;
      await phone.getByLabel(t('live.fields.origin')).fill(ownUrl);
      await pressButton(phone, t('live.sources.test'));
      await phone.getByText(t('live.sources.failures.forbiddenAddress')).scrollIntoViewIfNeeded();
      await saveScreen(phone, 'source-form');

      await adminApi.post('/live-sources', { body: SAMPLE_CAMERA });
      await openScreen(phone, '/live-sources');
      await phone.getByText(SAMPLE_CAMERA.name).waitFor();
      await saveScreen(phone, 'sources');
      await phone.getByText(SAMPLE_CAMERA.name).click();
      await phone.getByText(t('live.sources.savedAddressHint')).waitFor();
      await saveScreen(phone, 'source-edit');
      await openScreen(phone, '/live-now');
      await saveScreen(phone, 'live-now-empty');

      await saveLoadingAndError(phone, variant, {
        name: 'live/studio',
        path: '/live',
        apiPath: '/live/overview',
      });
      await openScreen(phone, '/live');
      await phone.getByText(t('live.preview.denied')).waitFor();
      await saveScreen(phone, 'denied');

      await phone.getByRole('heading').first().click();
      await phone.getByRole('dialog').waitFor();
      await saveScreen(phone, 'details');
      await pressButton(phone, t('common.close'));

      await pressButton(phone, t('live.sources.phoneCamera'));
      await phone.getByRole('radio', { name: SAMPLE_CAMERA.name }).waitFor();
      await saveScreen(phone, 'camera-sheet');
      await phone.getByRole('radio', { name: SAMPLE_CAMERA.name }).click();
      await phone.getByRole('button', { name: t('live.fields.extraAudio') }).click();
      await phone.getByRole('radio', { name: t('live.sound.extra.phone') }).click();
      await phone.getByRole('dialog').waitFor({ state: 'detached' });
      await saveScreen(phone, 'ip-camera');

      await stopBoxAndWait(box, phone, t);
      await saveScreen(phone, 'offline');
    });

    test('channel and recordings', async ({ box, adminApi, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Admin', path: '/channel' });
      await phone.getByLabel(t('live.fields.clientId')).fill('1234.apps.googleusercontent.com');
      await saveScreen(phone, 'channel-form');
      await phone.getByLabel(t('live.channel.clientSecret')).fill('secret');
      await pressButton(phone, t('live.channel.connect'));
      await phone.getByText(t('live.channel.waiting')).waitFor();
      await saveScreenshot(phone, `live/channel-code-${name}`, { isLoading: true });
      await phone.getByText(t('live.channel.connectedHint')).waitFor({ timeout: 60_000 });
      await saveScreen(phone, 'channel-connected');

      await saveLoadingAndError(phone, variant, {
        name: 'live/recordings',
        path: '/recordings',
        apiPath: '/recordings',
      });
      const [recording] = (await adminApi.get('/recordings')).items;
      const recordingPath = `/recordings/${recording?.id}`;
      for (const [state, fields] of Object.entries(RECORDING_STATES)) {
        const livePhone = await openPhone({ ...options, role: 'Live', path: '/connection' });
        await patchResponses<object>(livePhone, recordingPath, (body) => ({ ...body, ...fields }));
        await openScreen(livePhone, recordingPath);
        await saveScreen(livePhone, `recording-${state}`);
        await livePhone.close();
      }

      await openScreen(phone, '/recordings');
      await phone.getByRole('button', { name: 'Menjaga Hati' }).click();
      await pressButton(phone, t('live.uploads.title'));
      await phone.getByLabel(t('live.fields.uploadTitle')).waitFor();
      await saveScreen(phone, 'upload-sheet');
      await pressButton(phone, t('live.uploads.start'));
      await phone.getByText(t('live.uploads.boxHint')).waitFor();
      await saveScreen(phone, 'recording');

      await phone.getByRole('button', { name: t('live.clips.title') }).click();
      await phone.getByRole('button', { name: '+10' }).first().click();
      await saveScreen(phone, 'clip');

      await openScreen(phone, '/recordings');
      await phone.getByText(t('live.uploads.status.queued')).waitFor();
      await saveScreen(phone, 'recordings');

      for (const { id } of (await adminApi.get('/recordings')).items) {
        await adminApi.delete('/recordings/{id}', { path: { id } });
      }
      await phone.getByText(t('live.recordings.emptyTitle')).waitFor();
      await stopBoxAndWait(box, phone, t);
      await saveScreen(phone, 'recordings-empty-offline');
    });
  });
}
