import { postAnnouncement } from '../support/announcements';
import { test } from '../support/fixtures';
import { importYear, setSiteTime } from '../support/prayer';
import {
  applyTheme,
  LANDSCAPE,
  PORTRAIT,
  reloadTv,
  THEMES,
  updateBox,
} from '../support/tv-control';
import { saveTvScreenshot } from '../support/tv-screenshot';

const PHASE_TIMES = {
  'pre-azan': '2027-01-10 13:16',
  azan: '2027-02-09 19:20:05',
  iqamah: '2027-01-10 13:25',
  prayer: '2027-01-10 13:30:01',
  khutbah: '2027-01-15 13:30',
};

const VARIANTS = [
  { name: 'malay', tvLang: 'ms', viewport: LANDSCAPE },
  { name: 'arabic', tvLang: 'ar', viewport: LANDSCAPE },
  { name: 'portrait', tvLang: 'en', viewport: PORTRAIT },
] as const;

// Each has another sky or another next prayer.
const TIMES_OF_DAY = ['04:30', '07:00', '10:30', '15:30', '18:42', '19:55'];

for (const { name, tvLang, viewport } of VARIANTS) {
  test(`prayer phases, ${name}`, async ({ box, adminApi, openTv }) => {
    await importYear(adminApi);
    await updateBox(adminApi, { tvLang });
    const tv = await openTv(viewport);
    for (const [phase, time] of Object.entries(PHASE_TIMES)) {
      setSiteTime(box, time);
      await reloadTv(tv);
      // The prayer screen is the same in every theme.
      for (const theme of phase === 'prayer' ? THEMES.slice(0, 1) : THEMES) {
        await applyTheme(adminApi, theme);
        await tv.locator(`[data-theme=${theme}]`).waitFor();
        await saveTvScreenshot(tv, `${theme}/${phase}-${name}`);
      }
    }
  });
}

test('horizon through the day', async ({ box, adminApi, openTv }) => {
  await importYear(adminApi);
  await applyTheme(adminApi, 'horizon');
  await postAnnouncement(adminApi, {
    title: 'Gotong-royong menyambut Ramadan',
    body: 'Semua dijemput. Sarapan disediakan.',
    startAt: '2027-01-01T00:00:00Z',
    endAt: '2027-02-01T00:00:00Z',
  });
  const tv = await openTv();
  for (const time of TIMES_OF_DAY) {
    setSiteTime(box, `2027-01-10 ${time}`);
    await reloadTv(tv);
    await saveTvScreenshot(tv, `horizon/time-${time.replace(':', '')}`);
  }
});
