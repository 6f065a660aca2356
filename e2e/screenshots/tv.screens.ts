import { getDayEntries } from '@core/prayer/days';
import { MINUTE_MS } from '@core/time/site-time';

import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { importYear, setSiteTime } from '../support/prayer';
import { createImageUploader, moveSiteToLondon, SCHEDULE, TODAY } from '../support/tv-content';
import {
  applyTheme,
  holdRotation,
  LANDSCAPE,
  PORTRAIT,
  reloadTv,
  setTvTime,
  showNextPage,
  THEMES,
  updateBox,
  visitEveryPage,
} from '../support/tv-control';
import { saveTvScreenshot } from '../support/tv-screenshot';

const OTHER_FUND_NAMES = [
  'Tabung Pembangunan dan Penyelenggaraan Dewan Serbaguna',
  'Tabung Anak Yatim',
  'Khairat Kematian',
  'صندوق الأيتام',
  'Tabung Ramadan',
  'Tabung Korban',
  'Wakaf Al-Quran',
];

test.describe('with sample data', () => {
  test.use({ dataset: 'sample' });

  for (const theme of THEMES) {
    test(`every slide in ${theme}`, async ({ box, adminApi, openTv }) => {
      setBoxTimeToMorning(box);
      await applyTheme(adminApi, theme);
      const tv = await openTv();
      await holdRotation(adminApi, tv);
      let pageNumber = 0;
      await visitEveryPage(tv, () => saveTvScreenshot(tv, `${theme}/slide-${++pageNumber}`));

      for (const [tvLang, viewport, name] of [
        ['ar', LANDSCAPE, 'arabic'],
        ['en', PORTRAIT, 'portrait'],
      ] as const) {
        await updateBox(adminApi, { tvLang });
        await tv.setViewportSize(viewport);
        await reloadTv(tv);
        await showNextPage(tv);
        await saveTvScreenshot(tv, `${theme}/${name}`);
      }
    });
  }
});

test('states of every theme', async ({ box, adminApi: api, openTv }) => {
  const tv = await openTv();
  await holdRotation(api, tv, ['announcements']);
  async function saveEveryTheme(name: string, text: string | RegExp, fields = {}): Promise<void> {
    for (const theme of THEMES) {
      await applyTheme(api, theme, { colours: {}, font: null, backgroundKey: null, ...fields });
      await tv.locator(`[data-theme=${theme}]`).getByText(text).first().waitFor();
      await tv.waitForLoadState('networkidle');
      await saveTvScreenshot(tv, `${theme}/${name}`);
    }
  }

  await saveEveryTheme('empty', 'Selamat datang');
  await moveSiteToLondon(api);
  await saveEveryTheme('ramadan', 'Berbuka dalam');
  const backgroundKey = await createImageUploader(box)('themeBackground');
  await saveEveryTheme('photo', 'Berbuka dalam', { backgroundKey });
  const colours = { background: '#E6F5EC', text: '#FFFFFF', accent: '#12734B' };
  await saveEveryTheme('customised', 'Berbuka dalam', { colours, font: 'sourceSerif' });

  const title = 'Haji Ahmad bin Fulan';
  const body = 'Telah kembali ke rahmatullah pagi ini.\nSolat jenazah selepas Asar.';
  await api.post('/announcements', {
    body: { ...SCHEDULE, title, body, kind: 'death', urgent: true },
  });
  await saveEveryTheme('death-notice', title);
  const { at } = getDayEntries(await api.get('/prayer/schedule'), TODAY)!.asar;
  await setTvTime(api, tv, at - 4 * MINUTE_MS);
  await saveEveryTheme('strip-before-azan', /^Haji Ahmad bin Fulan:/);
  await setTvTime(api, tv, at + 4 * MINUTE_MS);
  await saveEveryTheme('strip-in-iqamah', /^Iqamah/);
});

test('funds in songket', async ({ box, adminApi: api, openTv }) => {
  await importYear(api);
  setSiteTime(box, '2027-01-10 12:58');
  await applyTheme(api, 'songket');
  const tv = await openTv();
  await holdRotation(api, tv, ['funds']);
  const createFund = (name: string) => api.post('/funds', { body: { name, displayOnTv: true } });
  async function saveEveryPage(name: string): Promise<void> {
    await reloadTv(tv);
    let pageNumber = 0;
    await visitEveryPage(tv, () => saveTvScreenshot(tv, `songket/funds-${name}-${++pageNumber}`));
  }

  const { id: fundId } = await createFund('Tabung Am');
  await saveEveryPage('without-collection');

  await api.post('/finance-entries', {
    body: {
      fundId,
      type: 'collection',
      category: 'friday',
      date: '2027-01-08',
      amountSen: 284_650,
    },
  });
  for (const name of OTHER_FUND_NAMES) await createFund(name);
  await saveEveryPage('many');

  await updateBox(api, { tvLang: 'ar' });
  await saveEveryPage('arabic');

  await updateBox(api, { tvLang: 'en' });
  await tv.setViewportSize(PORTRAIT);
  await saveEveryPage('portrait');
});

test.describe('an unclaimed box', () => {
  test.use({ dataset: 'empty' });

  test('set-up', async ({ openTv }) => {
    for (const [name, viewport] of Object.entries({ landscape: LANDSCAPE, portrait: PORTRAIT })) {
      const tv = await openTv(viewport);
      await tv.getByRole('heading').waitFor();
      await tv.evaluate('document.fonts.ready');
      await saveTvScreenshot(tv, `setup-${name}`);
    }
  });
});
