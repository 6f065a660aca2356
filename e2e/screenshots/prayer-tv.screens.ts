import { test } from '../support/fixtures';
import { importYear, setSiteTime } from '../support/prayer';
import { applyTheme, LANDSCAPE, PORTRAIT, reloadTv, updateBox } from '../support/tv-control';
import { saveScreenshot } from './capture';

const PHASE_TIMES = {
  azan: '2027-02-09 19:20:05',
  iqamah: '2027-01-10 13:25',
  prayer: '2027-01-10 13:30:01',
  khutbah: '2027-01-15 13:30',
};

const VARIANTS = [
  { theme: 'mihrab', language: 'ms', viewport: LANDSCAPE },
  { theme: 'songket', language: 'ar', viewport: LANDSCAPE },
  { theme: 'paper', language: 'en', viewport: PORTRAIT },
] as const;

for (const { theme, language, viewport } of VARIANTS) {
  test(`prayer phases in ${theme}`, async ({ box, adminApi, openTv }) => {
    await importYear(adminApi);
    await applyTheme(adminApi, theme);
    await updateBox(adminApi, { tvLang: language });
    const tv = await openTv(viewport);
    for (const [phase, time] of Object.entries(PHASE_TIMES)) {
      setSiteTime(box, time);
      await reloadTv(tv);
      await saveScreenshot(tv, `prayer/tv-${phase}-${theme}`);
    }
  });
}
