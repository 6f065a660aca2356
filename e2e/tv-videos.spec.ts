import type { Page } from '@playwright/test';

import { getNextPrayer } from '@core/prayer/state';
import { MINUTE_MS } from '@core/time/site-time';

import { expect, test } from './support/fixtures';
import { holdRotation, setTvTime, showNextPage, SMALL_WINDOW } from './support/tv-control';

const YOUTUBE_URL = 'https://youtu.be/aqz-KE-bpKQ';
const EMBED_PATTERN = 'https://www.youtube-nocookie.com/**';

function showNextUntil(tv: Page, selector: string): Promise<void> {
  return tv.evaluate(async (target) => {
    while (!document.querySelector(target)) await window.endCurrentPage();
  }, selector);
}

function waitForPlayback(tv: Page) {
  return tv.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
}

test.describe('an uploaded video', () => {
  test.use({ dataset: 'sample' });

  test.beforeEach(async ({ adminApi }) => {
    const { at } = getNextPrayer(await adminApi.get('/prayer/schedule'), Date.now())!;
    await adminApi.put('/clock', { body: { time: new Date(at - 20 * MINUTE_MS).toISOString() } });
  });

  test('with sound stops at the azan', async ({ adminApi: api, openTv }) => {
    const [video] = (await api.get('/videos')).items;
    const body = { ...video!, soundEnabled: true };
    await api.put('/videos/{id}', { path: { id: video!.id }, body });
    const now = Date.parse((await api.get('/clock')).serverTime);
    const { at } = getNextPrayer(await api.get('/prayer/schedule'), now)!;
    const tv = await openTv(SMALL_WINDOW);
    await holdRotation(api, tv, ['videos']);
    await setTvTime(api, tv, at - MINUTE_MS / 2);
    await showNextUntil(tv, 'video');
    const player = await tv.locator('video').elementHandle();
    await player!.evaluate((element: HTMLVideoElement) => (element.loop = true));
    await waitForPlayback(tv);
    expect(await player!.evaluate((element: HTMLVideoElement) => element.muted)).toBe(false);

    await setTvTime(api, tv, at);

    await expect(tv.getByText(/^Telah masuk waktu/)).toBeVisible();
    expect(await player!.evaluate((element: HTMLVideoElement) => element.paused)).toBe(true);
  });

  test('leaves no element behind after many plays', async ({ adminApi, openTv }) => {
    const tv = await openTv(SMALL_WINDOW);
    await holdRotation(adminApi, tv, ['videos']);
    const session = await tv.context().newCDPSession(tv);
    async function playVideos(playCount: number): Promise<void> {
      await tv.evaluate(async (remainingCount) => {
        while (remainingCount > 0) {
          await window.endCurrentPage();
          const video = document.querySelector('video');
          if (!video) continue;
          await new Promise((resolve) => video.addEventListener('playing', resolve));
          remainingCount--;
        }
        await window.endCurrentPage();
      }, playCount);
    }
    async function countNodes(): Promise<number> {
      await session.send('HeapProfiler.collectGarbage');
      return (await session.send('Memory.getDOMCounters')).nodes;
    }
    await playVideos(3);
    const initialCount = await countNodes();

    await playVideos(25);

    // A removed video cannot be collected until its queued events have fired. A leak never can.
    await expect.poll(countNodes).toBeLessThan(initialCount * 1.1);
  });

  test('that fails to load is skipped', async ({ adminApi, openTv }) => {
    const [video] = (await adminApi.get('/videos')).items;
    const tv = await openTv(SMALL_WINDOW);
    await holdRotation(adminApi, tv, ['videos']);
    let requestCount = 0;
    await tv.route(`**/media/${video!.mediaKey}`, (route) =>
      route.abort().then(() => requestCount++),
    );

    for (let index = 0; index < 8; index++) {
      await showNextPage(tv);
      await tv.locator('video').waitFor({ state: 'detached' });
    }

    expect(requestCount).toBe(1);
  });
});

test.describe('a YouTube link', () => {
  async function openTvWithLink({ adminApi, openTv }, playerScript: string): Promise<Page> {
    const tv: Page = await openTv(SMALL_WINDOW);
    const body = `<script>onmessage = () => { ${playerScript} }</script>`;
    await tv.route(EMBED_PATTERN, (route) => route.fulfill({ contentType: 'text/html', body }));
    await holdRotation(adminApi, tv, ['videos']);
    await adminApi.post('/videos', {
      body: { source: 'link', url: YOUTUBE_URL, title: 'Ceramah' },
    });
    return tv;
  }

  test('advances to the next slide when it ends', async ({ adminApi, openTv }) => {
    const tv = await openTvWithLink({ adminApi, openTv }, 'window.hasHandshake = true');
    await showNextUntil(tv, 'iframe');
    const player = tv.frameLocator('iframe').locator('html');
    await expect.poll(() => player.evaluate(() => 'hasHandshake' in window)).toBe(true);

    await player.evaluate(() =>
      parent.postMessage(JSON.stringify({ event: 'infoDelivery', info: { playerState: 0 } }), '*'),
    );

    await expect(tv.locator('iframe')).toHaveCount(0, { timeout: 5000 });
  });

  test('whose player never answers is skipped', async ({ adminApi, openTv }) => {
    const tv = await openTvWithLink({ adminApi, openTv }, '');
    await showNextUntil(tv, 'iframe');

    await expect(tv.getByRole('heading', { name: 'Selamat datang' })).toBeVisible();
    await showNextPage(tv);

    await expect(tv.locator('iframe')).toHaveCount(0);
  });
});
