import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';

import type { RunningBox } from '../../dev/box/box';
import { retryUntilSuccess } from '../../dev/box/network';

/** Resolves once MediaMTX answers, which is when the box accepts a broadcast. */
export async function waitForMediaServer(box: RunningBox): Promise<void> {
  await retryUntilSuccess(() => fetch(`http://127.0.0.1:${box.environment.TABUH_LIVE_API_PORT}`));
}

export async function expectFramesToAdvance(page: Page): Promise<void> {
  const countFrames = () =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  // A reconnect restarts the count, so each attempt compares two readings of its own.
  await expect(async () => {
    const frameCount = await countFrames();
    await expect.poll(countFrames, { timeout: 3000 }).toBeGreaterThan(frameCount + 3);
  }).toPass({ timeout: 60_000 });
}

/** Waits for the box's only recording to be ready, and returns the codecs that ffprobe finds. */
export async function listRecordedCodecs(box: RunningBox, api: ApiClient): Promise<string[]> {
  const listRecordings = async () => (await api.get('/recordings')).items;
  await expect.poll(listRecordings, { timeout: 60_000 }).toMatchObject([{ status: 'ready' }]);
  const [recording] = await listRecordings();
  const filePath = path.join(box.dataDirectory, `recordings/${recording?.id}/recording.mp4`);
  const options = ['-v', 'error', '-show_entries', 'stream=codec_name', '-of', 'csv=p=0'];
  return execFileSync('ffprobe', [...options, filePath], { encoding: 'utf8' })
    .trim()
    .split('\n');
}

/** Completes the device flow with the fake YouTube, which consents at the second poll. */
export async function connectChannel(adminApi: ApiClient): Promise<void> {
  const body = { clientId: '1234.apps.googleusercontent.com', clientSecret: 'secret' };
  await adminApi.post('/channel/authorization', { body });
  await expect
    .poll(() => adminApi.post('/channel/authorization/poll'), { timeout: 60_000 })
    .toMatchObject({ isConnected: true });
}

export async function enableLiveSound(adminApi: ApiClient): Promise<void> {
  const mainTv = (await adminApi.get('/tvs')).items.find(({ isMain }) => isMain)!;
  const body = { ...mainTv, liveSoundEnabled: true };
  await adminApi.put('/tvs/{id}', { path: { id: mainTv.id }, body });
}
