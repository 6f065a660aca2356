import type { Page } from '@playwright/test';

import { createBoxApi } from '../dev/box/api';
import { expect as baseExpect, test } from './support/fixtures';
import {
  enableLiveSound,
  expectFramesToAdvance,
  listRecordedCodecs,
  waitForMediaServer,
} from './support/live';
import { FUNERAL_PRAYER_TEXT, startFuneralPrayer } from './support/manual-prayer';
import { pressButton } from './support/phone';

// WebRTC connects and detects a lost peer by timers that a busy machine delays.
const expect = baseExpect.configure({ timeout: 60_000 });

test.describe.configure({ timeout: 240_000 });
test.use({ services: ['live', 'videoWorker'] });
test.beforeEach(({ box }) => waitForMediaServer(box));

const getChip = (phone: Page, name: string) => phone.getByRole('switch', { name });

async function stopBroadcast(phone: Page): Promise<void> {
  await pressButton(phone, 'Stop');
  await pressButton(phone, 'Yes, stop');
}

test('acceptance 9: without a channel, the TV shows the feed and it is recorded', async ({
  box,
  adminApi,
  openPhone,
  openTv,
}) => {
  const tv = await openTv({ width: 960, height: 540 });
  const phone = await openPhone({ role: 'Live', path: '/live' });

  await pressButton(phone, 'Start broadcast');

  await expectFramesToAdvance(tv);
  await expect(getChip(phone, 'Screen: Showing')).toBeChecked();
  await expect(getChip(phone, 'Recording: Saving')).toBeChecked();
  await expect(getChip(phone, 'YouTube: Not connected')).toBeVisible();

  await stopBroadcast(phone);

  await expect(tv.locator('video')).toHaveCount(0);
  await Promise.all([tv.close(), phone.close()]);
  expect(await listRecordedCodecs(box, adminApi)).toEqual(['h264', 'aac']);
});

test('the TV plays the feed without sound until its setting is turned on', async ({
  adminApi,
  openPhone,
  openTv,
}) => {
  const tv = await openTv({ width: 960, height: 540 });
  const isAudible = () =>
    tv.evaluate(() => {
      const video = document.querySelector('video');
      const stream = video?.srcObject as MediaStream | undefined;
      return !video?.muted && stream?.getAudioTracks()[0]?.muted === false;
    });
  await pressButton(await openPhone({ role: 'Live', path: '/live' }), 'Start broadcast');
  await expectFramesToAdvance(tv);
  expect(await isAudible()).toBe(false);

  await enableLiveSound(adminApi);

  await expect.poll(isAudible).toBe(true);
});

test('the feed yields to a prayer phase and returns afterwards', async ({
  adminApi,
  openPhone,
  openTv,
}) => {
  const tv = await openTv({ width: 960, height: 540 });
  await pressButton(await openPhone({ role: 'Live', path: '/live' }), 'Start broadcast');
  await expectFramesToAdvance(tv);

  const id = await startFuneralPrayer(adminApi);
  await expect(tv.getByText(FUNERAL_PRAYER_TEXT)).toBeVisible();
  await expect(tv.locator('video')).toBeHidden();
  await adminApi.delete('/manual-prayers/{id}', { path: { id } });

  await expectFramesToAdvance(tv);
});

test('a phone that was cut off resumes the same broadcast and recording', async ({
  box,
  adminApi,
  openPhone,
  openTv,
}) => {
  const tv = await openTv({ width: 960, height: 540 });
  const phone = await openPhone({ role: 'Live', path: '/live' });
  await pressButton(phone, 'Start broadcast');
  await expectFramesToAdvance(tv);

  await phone.goto('about:blank');
  await expect(tv.getByText('Siaran akan disambung')).toBeVisible();
  await phone.goto('/live');

  await expect(tv.getByText('Siaran akan disambung')).toBeHidden();
  await expectFramesToAdvance(tv);
  await tv.close();
  await stopBroadcast(phone);
  expect(await listRecordedCodecs(box, adminApi)).toEqual(['h264', 'aac']);
});

test('revoking the broadcasting phone cuts its stream', async ({ box, adminApi, openPhone }) => {
  const phone = await openPhone({ role: 'Live', path: '/live' });
  const getSession = async () => (await adminApi.get('/live/overview')).session;
  await pressButton(phone, 'Start broadcast');
  await expect.poll(getSession).toMatchObject({ hasSignal: true });
  // Cut off from the API, the phone cannot learn of the revocation and stop by itself.
  await phone.context().route('**/*', () => undefined);

  const { deviceId } = await createBoxApi(box, 'Live').get('/session');
  await adminApi.delete('/devices/{id}', { path: { id: deviceId } });

  await expect.poll(getSession).toMatchObject({ hasSignal: false });
});
