import type { Page } from '@playwright/test';

import type { Schemas } from '@core/api/types';
import { getDayEntries } from '@core/prayer/days';
import { MINUTE_MS } from '@core/time/site-time';

import { postAnnouncement } from './support/announcements';
import { expect, test } from './support/fixtures';
import {
  CONTENT_CREATORS,
  createImageUploader,
  moveSiteToLondon,
  SCHEDULE,
  TODAY,
} from './support/tv-content';
import {
  applyTheme,
  holdRotation,
  setTvTime,
  showNextPage,
  showOnlyKinds,
  SMALL_WINDOW,
  THEMES,
} from './support/tv-control';

const ARABIC_TEXT = 'يُرْجَى إِغْلَاقُ الْهَاتِفِ';

/** Returns 1 if the ticker moves to the right, and -1 if it moves to the left. */
function readScrollSign(tv: Page): Promise<number> {
  return tv.getByRole('marquee').evaluate((ticker) => {
    const line = ticker.firstElementChild!;
    const [animation] = line.getAnimations();
    const [first, second] = [2500, 3500].map((timeMs) => {
      animation!.currentTime = timeMs;
      return line.getBoundingClientRect().left;
    });
    return Math.sign(second! - first!);
  });
}

test('each content kind goes from the API to its slide', async ({ box, adminApi: api, openTv }) => {
  await moveSiteToLondon(api);
  const uploadImage = createImageUploader(box);
  const tv = await openTv(SMALL_WINDOW);
  await holdRotation(api, tv);

  for (const [kind, createContent] of Object.entries(CONTENT_CREATORS)) {
    await test.step(kind, async () => {
      const text = `Isi ${kind}`;
      await showOnlyKinds(api, [kind as Schemas['SlideKind']]);
      await createContent({ api, uploadImage, getText: () => text });

      await expect(async () => {
        await showNextPage(tv);
        expect(await tv.getByText(text).or(tv.getByAltText(text)).count()).toBeGreaterThan(0);
      }).toPass({ intervals: [50] });
    });
  }
});

test('a poster is fetched before its turn', async ({ box, adminApi: api, openTv }) => {
  await moveSiteToLondon(api);
  const tv = await openTv(SMALL_WINDOW);
  await holdRotation(api, tv, ['announcements']);
  const imageKey = await createImageUploader(box)('poster');
  const response = tv.waitForResponse(`**/media/${imageKey}`);

  await api.post('/posters', { body: { ...SCHEDULE, title: 'Ceramah', imageKey } });

  expect((await response).ok()).toBe(true);
  await expect(tv.getByAltText('Ceramah')).toHaveCount(0);
});

test('every word of a long announcement is on one of its pages', async ({ adminApi, openTv }) => {
  const words = Array.from({ length: 110 }, (_, index) => `kata${1000 + index}`);
  await postAnnouncement(adminApi, { body: words.join(' ') });
  const tv = await openTv(SMALL_WINDOW);
  await holdRotation(adminApi, tv, ['announcements']);
  const pageNumber = await tv.getByText(/^1 \/ \d+$/).innerText();

  const shownWords: string[] = [];
  for (let index = 0; index < Number(pageNumber.split('/')[1]); index++) {
    const pageWords = await tv.getByText('kata1000').evaluate((paragraph) => {
      const page = paragraph.closest('article')!.getBoundingClientRect();
      return [...paragraph.textContent.matchAll(/\S+/g)].flatMap((match) => {
        const range = new Range();
        range.setStart(paragraph.firstChild!, match.index);
        range.setEnd(paragraph.firstChild!, match.index + match[0].length);
        const { left, right } = range.getBoundingClientRect();
        return left >= page.left - 1 && right <= page.right + 1 ? match[0] : [];
      });
    });
    shownWords.push(...pageWords);
    await showNextPage(tv);
  }

  expect(shownWords).toEqual(words);
});

test('an urgent announcement is a strip until the prayer, then the first slide', async ({
  adminApi: api,
  openTv,
}) => {
  await moveSiteToLondon(api);
  await api.post('/announcements', { body: { ...SCHEDULE, title: 'Biasa' } });
  const { at, iqamah } = getDayEntries(await api.get('/prayer/schedule'), TODAY)!.asar;
  const tv = await openTv(SMALL_WINDOW);
  await holdRotation(api, tv);
  const heading = tv.getByRole('heading', { name: 'Kereta menghalang' });

  await setTvTime(api, tv, at - 4 * MINUTE_MS);
  await expect(tv.getByRole('status')).toHaveText('Asr dalam 4 minit');
  await api.post('/announcements', {
    body: { ...SCHEDULE, title: 'Kereta menghalang', urgent: true },
  });
  await expect(tv.getByRole('alert')).toContainText('Kereta menghalang');
  await expect(heading).toBeHidden();

  await setTvTime(api, tv, iqamah!.at - 2 * MINUTE_MS);
  await expect(tv.getByText('Iqamah Asr dalam')).toBeVisible();
  await expect(tv.getByRole('alert')).toContainText('Kereta menghalang');

  await setTvTime(api, tv, iqamah!.at + MINUTE_MS);
  await expect(tv.getByRole('alert')).toBeHidden();

  await setTvTime(api, tv, iqamah!.at + 20 * MINUTE_MS);
  await expect(heading).toBeVisible();
});

test('in Ramadan the time of berbuka is always on screen', async ({ adminApi: api, openTv }) => {
  await moveSiteToLondon(api);

  const tv = await openTv(SMALL_WINDOW);

  await expect(tv.getByRole('status')).toHaveText(/^Berbuka 5:\d\d6j \d+m lagi$/);
  await expect(tv.getByRole('heading', { name: 'Berbuka dalam' })).toBeVisible();
});

test('each ticker scrolls in its own reading direction', async ({ adminApi: api, openTv }) => {
  await api.post('/tickers', { body: { text: ARABIC_TEXT } });
  await api.post('/tickers', { body: { text: 'Sila rapatkan saf' } });
  const tv = await openTv(SMALL_WINDOW);
  const ticker = tv.getByRole('marquee');

  for (const tvLang of ['ms', 'ar'] as const) {
    await api.put('/box', { body: { ...(await api.get('/session')).box, tvLang } });
    await tv.locator(`[data-theme][lang=${tvLang}]`).waitFor();
    for (const [text, expectedSign] of [
      [ARABIC_TEXT, 1],
      ['Sila rapatkan saf', -1],
    ] as const) {
      await expect(ticker).toHaveText(text);
      expect(await readScrollSign(tv)).toBe(expectedSign);
      await ticker.evaluate((element) => element.getAnimations({ subtree: true })[0]!.finish());
    }
  }
});

test('vowelled Arabic is drawn with bundled fonts in every theme', async ({ adminApi, openTv }) => {
  await adminApi.post('/cards', { body: { kind: 'zikir', arabicText: ARABIC_TEXT } });
  await adminApi.post('/tickers', { body: { text: ARABIC_TEXT } });
  const tv = await openTv(SMALL_WINDOW);
  await holdRotation(adminApi, tv, ['cards']);
  const session = await tv.context().newCDPSession(tv);
  await session.send('DOM.enable');
  await session.send('CSS.enable');

  for (const theme of THEMES) {
    await applyTheme(adminApi, theme);
    await tv.locator(`[data-theme=${theme}]`).getByText(ARABIC_TEXT).first().waitFor();
    const { root } = await session.send('DOM.getDocument');
    for (const selector of ['article header + div p', '[role=marquee] bdi']) {
      const { nodeId } = await session.send('DOM.querySelector', { nodeId: root.nodeId, selector });
      const { fonts } = await session.send('CSS.getPlatformFontsForNode', { nodeId });

      expect(fonts.map(({ familyName }) => familyName).join()).toMatch(/Scheherazade|Plex/);
      expect(fonts.filter(({ isCustomFont }) => !isCustomFont)).toEqual([]);
    }
  }
});

test('a flap of the Flipboard clock turns about its hinge', async ({ adminApi, openTv }) => {
  await applyTheme(adminApi, 'flipboard');
  const tv = await openTv(SMALL_WINDOW);
  await tv.getByRole('timer').first().waitFor();

  await tv.evaluate(() => {
    const getRealTime = Date.now;
    setTimeout(() => (Date.now = () => getRealTime() + 60_000), 1_000);
  });
  const keyframes = await tv.waitForFunction(() => {
    const [animation] = document.querySelector('header')?.getAnimations({ subtree: true }) ?? [];
    return animation && (animation.effect as KeyframeEffect).getKeyframes();
  });

  expect(JSON.stringify(await keyframes.jsonValue())).toContain('rotateX');
});

test('a slide that cannot be drawn is skipped', async ({ adminApi, openTv }) => {
  const tv = await openTv(SMALL_WINDOW);
  const items = [{ id: 'first', label: 'Atlantis', tz: 'Atlantic/Unknown' }];
  await tv.route('**/display/world-clocks', (route) => route.fulfill({ json: { items } }));

  await holdRotation(adminApi, tv, ['worldTime']);

  await expect(tv.getByRole('heading', { name: 'Selamat datang' })).toBeVisible();
});
