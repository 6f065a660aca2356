import type { Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';
import { fieldLimits } from '@core/api/generated/limits';
import { getDayEntries } from '@core/prayer/days';
import { PRAYERS } from '@core/prayer/types';
import { MINUTE_MS } from '@core/time/site-time';

import { expect, test } from './support/fixtures';
import { findTextFaults } from './support/text-faults';
import {
  CONTENT_CREATORS,
  type ContentContext,
  createImageUploader,
  moveSiteToLondon,
  SCHEDULE,
  TODAY,
} from './support/tv-content';
import {
  applyTheme,
  holdRotation,
  LANDSCAPE,
  LANGUAGES,
  PORTRAIT,
  setTvTime,
  updateBox,
} from './support/tv-control';

const LATIN_SAMPLE = 'MAJLIS Mesyuarat Agung Muhammad Jawatankuasa gotong-royong kejiranan ';
const ARABIC_SAMPLE = 'يُسْعِدُنَا دَعْوَتُكُمْ إِلَى الاجتماع السنوي للجنة المسجد يَوْمَ الْخَمِيسِ ';
const VIEWPORTS = { landscape: LANDSCAPE, portrait: PORTRAIT };
const FRIDAY = '2027-02-26';

test.describe.configure({ timeout: 900_000 });

function createTextGenerator(sample: string): ContentContext['getText'] {
  return ({ maxLength }) => `${''.padEnd(maxLength - 1, sample)}.`;
}

/** Runs in the page. A round trip for each of the hundreds of pages would dominate the test. */
async function findFaultsOnEveryPage(findFaults: () => string[]): Promise<string[]> {
  const firstName = window.getPageName();
  const faults: string[] = [];
  do {
    faults.push(...findFaults().map((fault) => `${window.getPageName().slice(0, 20)}: ${fault}`));
    await window.endCurrentPage();
  } while (window.getPageName() !== firstName);
  return [...new Set(faults)];
}

/** Runs in the page. It compares whole boxes, because the next prayer's has a background. */
function findOverlappingTimes(): string[] {
  const items = [...document.querySelectorAll<HTMLElement>('[data-time]')];
  const isOverlapping = (first: DOMRect, second: DOMRect) =>
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom;
  return items.flatMap((item, index) =>
    items
      .slice(index + 1)
      .filter((other) => isOverlapping(item.getBoundingClientRect(), other.getBoundingClientRect()))
      .map((other) => `${item.dataset.time} overlaps ${other.dataset.time}`),
  );
}

async function waitForStage(selector: string): Promise<void> {
  while (!document.querySelector(selector)) await new Promise(requestAnimationFrame);
  await document.fonts.ready;
}

/** Returns the faults that findFaults finds in each theme, language and orientation. */
async function collectFaults(api: ApiClient, tv: Page, findFaults: () => Promise<string[]>) {
  // Layout does not depend on painting, which is slow without a GPU.
  await tv.addStyleTag({ content: 'body { opacity: 0 } * { animation: none !important }' });
  const faults: string[] = [];
  const { items: themes } = await api.get('/themes');
  for (const tvLang of LANGUAGES) {
    await updateBox(api, { tvLang });
    for (const [index, theme] of themes.entries()) {
      // Sora is the widest font that a site can choose.
      const body = { ...theme, font: tvLang === 'en' ? ('sora' as const) : null };
      themes[index] = await api.put('/themes/{id}', { path: { id: theme.id }, body });
      for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
        await tv.setViewportSize(viewport);
        const stage = `[data-theme=${theme.base}][lang=${tvLang}][data-orientation=${orientation}]`;
        await tv.evaluate(waitForStage, stage);
        const label = `${theme.base} ${tvLang} ${orientation}`;
        faults.push(...(await findFaults()).map((fault) => `${label}: ${fault}`));
      }
    }
  }
  return faults;
}

test('no text is clipped or overlaps with the longest allowed content', async ({
  box,
  adminApi: api,
  openTv,
}) => {
  await moveSiteToLondon(api);
  const settings = await api.get('/prayer/settings');
  await api.put('/prayer/settings', { body: { ...settings, uses24HourClock: true } });
  const [getText, getArabicText] = [
    createTextGenerator(LATIN_SAMPLE),
    createTextGenerator(ARABIC_SAMPLE),
  ];
  const context = { api, getText, uploadImage: createImageUploader(box) };
  for (const [kind, createContent] of Object.entries(CONTENT_CREATORS)) {
    const isArabic = ['cards', 'kuliahWeek'].includes(kind);
    await createContent(isArabic ? { ...context, getText: getArabicText } : context);
  }
  const { title, body } = fieldLimits.AnnouncementCreate;
  for (const fields of [
    { urgent: true, title: 'W'.repeat(title.maxLength), body: 'https://'.padEnd(300, 'x') },
    { kind: 'death', lang: 'ar', title: getArabicText(title), body: getArabicText(body) },
  ] as const) {
    await api.post('/announcements', { body: { ...SCHEDULE, ...fields } });
  }
  const reason = getText(fieldLimits.KuliahSuspensionCreate.reason);
  await api.post('/kuliah-suspensions', { body: { startDate: FRIDAY, endDate: FRIDAY, reason } });
  await api.post('/tickers', { body: { text: getArabicText(fieldLimits.TickerCreate.text) } });
  await updateBox(api, { name: getText(fieldLimits.BoxUpdate.name) });
  const tv = await openTv();
  await holdRotation(api, tv);

  const findFaults = () => tv.evaluate<string[]>(`(${findFaultsOnEveryPage})(${findTextFaults})`);

  expect(await collectFaults(api, tv, findFaults)).toEqual([]);
});

test('no text is clipped or overlaps on a site without content', async ({ adminApi, openTv }) => {
  const tv = await openTv();
  await expect(tv.getByRole('heading', { name: 'Selamat datang' })).toBeVisible();

  expect(await collectFaults(adminApi, tv, () => tv.evaluate(findTextFaults))).toEqual([]);
});

test('no text is clipped or overlaps in a prayer phase', async ({ adminApi: api, openTv }) => {
  await moveSiteToLondon(api);
  await api.post('/announcements', { body: { ...SCHEDULE, title: 'Makluman', urgent: true } });
  const schedule = await api.get('/prayer/schedule');
  const maghribAt = getDayEntries(schedule, TODAY)!.maghrib.at;
  const jumaatAt = getDayEntries(schedule, FRIDAY)!.zohor.at;
  const tv = await openTv();
  await tv.getByRole('heading', { name: 'Makluman' }).waitFor();

  for (const [time, text] of [
    [maghribAt - 4 * MINUTE_MS, 'Segera'],
    [maghribAt, 'Selamat berbuka puasa'],
    [maghribAt + 3 * MINUTE_MS, 'Iqamah Maghrib dalam'],
    [jumaatAt + 5 * MINUTE_MS, 'Khutbah sedang disampaikan'],
  ] as const) {
    await updateBox(api, { tvLang: 'ms' });
    await setTvTime(api, tv, time);
    await tv.getByRole('heading', { name: 'Makluman' }).waitFor({ state: 'detached' });
    await tv.getByText(text).waitFor();
    expect(await collectFaults(api, tv, () => tv.evaluate(findTextFaults))).toEqual([]);
  }
});

test('no time on the arc of Horizon overlaps another, whichever prayer is next', async ({
  adminApi: api,
  openTv,
}) => {
  await moveSiteToLondon(api);
  const settings = await api.get('/prayer/settings');
  await api.put('/prayer/settings', { body: { ...settings, uses24HourClock: true } });
  await applyTheme(api, 'horizon', { font: 'sora' });
  const entries = getDayEntries(await api.get('/prayer/schedule'), TODAY)!;
  const tv = await openTv();

  for (const tvLang of LANGUAGES) {
    await updateBox(api, { tvLang });
    for (const prayer of PRAYERS) {
      await setTvTime(api, tv, entries[prayer].at - 55 * MINUTE_MS);
      await tv.evaluate(
        waitForStage,
        `[data-theme][lang=${tvLang}] [data-time=${prayer}][aria-current]`,
      );

      expect(await tv.evaluate(findTextFaults)).toEqual([]);
      expect(await tv.evaluate(findOverlappingTimes)).toEqual([]);
    }
  }
});

test.describe('an unclaimed box', () => {
  test.use({ dataset: 'empty' });

  test('the set-up screen fits both orientations', async ({ openTv }) => {
    for (const viewport of Object.values(VIEWPORTS)) {
      const tv = await openTv(viewport);
      await tv.getByText('Kod sertai', { exact: true }).waitFor();
      await tv.evaluate('document.fonts.ready');

      expect(await tv.evaluate(findTextFaults)).toEqual([]);
    }
  });
});

test('the check itself reports clipped, overlapping and small text', async ({ page }) => {
  await page.setContent(`
    <main style="position: relative; width: 300px; height: 200px; font-size: 40px">
      <p style="margin: 0; white-space: nowrap">This line is wider than its area</p>
      <p style="margin: 0; position: absolute; top: 0">Above</p>
      <small style="font-size: 20px">Small</small>
    </main>`);

  expect(await page.evaluate(findTextFaults)).toEqual([
    '"This line is wider than its ar" is clipped',
    '"Above" overlaps "This line is wider than its ar"',
    '"Small" is 20px',
  ]);
});
