import type { Page } from '@playwright/test';

import { parseMalaysianTime } from '@core/prayer/test-fixtures';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import {
  buildYearCsv,
  chooseCsv,
  importYear,
  rebootWithoutNtp,
  setSiteTime,
} from '../support/prayer';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

const LONDON_CITY_ID = 2643743;
const HOME_TIMES = {
  day: '2027-01-10 15:41',
  ramadan: '2027-02-09 22:10',
  expiring: '2027-12-11 16:49',
};

for (const { name, options, t } of PHONE_VARIANTS) {
  const save = (phone: Page, screen: string) => saveScreenshot(phone, `prayer/${screen}-${name}`);

  test.describe(name, () => {
    test('Home', async ({ box, adminApi, openPhone }) => {
      await importYear(adminApi);
      const phone = await openPhone({ ...options, role: 'Admin' });
      for (const [state, time] of Object.entries(HOME_TIMES)) {
        setSiteTime(box, time);
        await phone.clock.setSystemTime(parseMalaysianTime(time));
        await openScreen(phone, '/');
        await phone.getByText('1:20').waitFor();
        await save(phone, `home-${state}`);
      }
      rebootWithoutNtp(box);
      await openScreen(phone, '/');
      await phone.getByText(t('prayer.clock.untrusted')).waitFor();
      await save(phone, 'home-clock');
    });

    test('location and states', async ({ box, adminApi, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Admin', path: '/connection' });
      await phone.route('**/prayer/schedule', () => undefined);
      await openScreen(phone, '/prayer');
      await saveScreenshot(phone, `prayer/loading-${name}`, { isLoading: true });

      await phone.route('**/prayer/schedule', (route) => route.abort());
      await openScreen(phone, '/prayer');
      await phone.getByText(t('common.loadFailed')).waitFor();
      await save(phone, 'error');

      await phone.unrouteAll();
      await pressButton(phone, t('common.retry'));
      await save(phone, 'empty');
      await pressButton(phone, t('prayer.location.choose'));
      await save(phone, 'location-states');
      await pressButton(phone, 'Selangor');
      await save(phone, 'location-districts');
      await pressButton(phone, t('common.close'));
      await phone.getByLabel(t('prayer.location.search')).fill('shah');
      await save(phone, 'location-search');
      await phone
        .getByRole('button', { name: /Petaling/ })
        .first()
        .click();
      await save(phone, 'location-confirm');

      await adminApi.put('/prayer/city', { body: { cityId: LONDON_CITY_ID }, timeoutMs: 60_000 });
      await openScreen(phone, '/prayer/calculation');
      await save(phone, 'calculation');
      await openScreen(phone, '/prayer');
      await phone.getByText('London', { exact: true }).waitFor();
      await box.stopService('api', 'SIGKILL');
      await phone.getByRole('alert').getByText(t('connection.offlineBanner')).waitFor();
      await save(phone, 'offline');
    });

    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('times, settings and imports', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Admin', path: '/prayer' });
        await phone.getByText('Petaling').waitFor();
        await save(phone, 'today');
        await phone.getByText(t('prayer.manual.summary')).scrollIntoViewIfNeeded();
        await save(phone, 'today-settings');
        for (const screen of ['month', 'iqamah', 'display', 'manual', 'imports', 'sounds']) {
          await openScreen(phone, `/prayer/${screen}`);
          await save(phone, screen);
        }
        await phone.getByText(t('prayer.sounds.names.chime')).click();
        await phone.getByText(t('prayer.sounds.upload')).waitFor();
        await save(phone, 'sound-sheet');

        await openScreen(phone, '/prayer/import');
        await save(phone, 'import');
        const faultyCsv = buildYearCsv({ dayCount: 364 }).replace('16:45', '16:7x');
        await chooseCsv(phone, t('prayer.file.pick'), faultyCsv);
        await expect(phone.getByText(t('prayer.file.rejected'))).toBeVisible();
        await save(phone, 'import-rejected');
        await chooseCsv(phone, t('prayer.file.pickAnother'), buildYearCsv());
        await expect(phone.getByText(t('prayer.file.sample'))).toBeVisible();
        await save(phone, 'import-valid');
      });
    });
  });
}
