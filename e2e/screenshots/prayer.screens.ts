import type { Schemas } from '@core/api/types';
import { parseMalaysianTime } from '@core/prayer/test-fixtures';

import { expect, test } from '../support/fixtures';
import { startFuneralPrayer } from '../support/manual-prayer';
import { pressButton } from '../support/phone';
import {
  buildYearCsv,
  chooseCsv,
  importYear,
  rebootWithoutNtp,
  setSiteTime,
} from '../support/prayer';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveLoadingAndError } from './capture';
import { saveSharedDocument } from './document';
import { patchResponses, stopBoxAndWait } from './states';

const LONDON_CITY_ID = 2643743;
const IMPORT_FAULTS: Partial<Schemas['PrayerImportResponse']> = {
  repairs: [
    { date: '2027-03-02', field: 'maghrib', published: '07:28', corrected: '19:28' },
    { date: '2027-06-14', field: 'asar', published: '15:41', corrected: '16:41' },
  ],
  skippedDates: ['2027-08-09'],
  derivedFields: ['dhuha'],
};
const HOME_TIMES = {
  day: '2027-01-10 15:41',
  ramadan: '2027-02-09 22:10',
  expiring: '2027-12-11 16:49',
};

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('prayer', name);

  test.describe(name, () => {
    test('Home', async ({ box, adminApi, openPhone }) => {
      await importYear(adminApi);
      const phone = await openPhone({ ...options, role: 'Admin' });
      for (const [state, time] of Object.entries(HOME_TIMES)) {
        setSiteTime(box, time);
        await phone.clock.setSystemTime(parseMalaysianTime(time));
        await openScreen(phone, '/');
        await phone.getByText('1:20').waitFor();
        await saveScreen(phone, `home-${state}`);
      }
      rebootWithoutNtp(box);
      await openScreen(phone, '/');
      await phone.getByText(t('prayer.clock.untrusted')).waitFor();
      await saveScreen(phone, 'home-clock');
    });

    test('location and states', async ({ box, adminApi, openPhone }) => {
      const phone = await openPhone({ ...options, role: 'Admin', path: '/connection' });
      await saveLoadingAndError(phone, variant, {
        name: 'prayer/today',
        path: '/prayer',
        apiPath: '/prayer/schedule',
      });
      await pressButton(phone, t('common.retry'));
      await phone.getByRole('heading', { name: t('prayer.expiry.noLocation') }).waitFor();
      await saveScreen(phone, 'empty');
      await pressButton(phone, t('prayer.location.choose'));
      await saveScreen(phone, 'location-states');
      await pressButton(phone, 'Selangor');
      await saveScreen(phone, 'location-districts');
      await pressButton(phone, t('common.close'));
      await phone.getByLabel(t('prayer.location.search')).fill('xyzzy');
      await saveScreen(phone, 'location-no-match', t('prayer.location.noMatch'));
      await phone.getByLabel(t('prayer.location.search')).fill('shah');
      await saveScreen(phone, 'location-search');
      await phone
        .getByRole('button', { name: /Petaling/ })
        .first()
        .click();
      await saveScreen(phone, 'location-confirm');
      await pressButton(phone, t('common.cancel'));
      await phone.getByRole('radio', { name: t('prayer.location.abroad') }).click();
      await phone.getByRole('textbox').fill('London');
      await phone.getByRole('button', { name: 'London' }).first().waitFor();
      await saveScreen(phone, 'location-abroad');

      await openScreen(phone, '/prayer/month');
      await saveScreen(phone, 'month-empty', t('prayer.month.emptyTitle'));

      await adminApi.put('/prayer/city', { body: { cityId: LONDON_CITY_ID }, timeoutMs: 60_000 });
      await openScreen(phone, '/prayer/calculation');
      await saveScreen(phone, 'calculation');
      await openScreen(phone, '/prayer/imports');
      await saveScreen(phone, 'imports-empty');
      await openScreen(phone, '/prayer');
      await phone.getByText('London', { exact: true }).waitFor();
      await stopBoxAndWait(box, phone, t);
      await saveScreen(phone, 'offline');
    });

    test.describe('with sample data', () => {
      test.use({ dataset: 'sample' });

      test('times, settings and imports', async ({ openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Admin', path: '/prayer' });
        await phone.getByText('Petaling').waitFor();
        await saveScreen(phone, 'today');

        for (const screen of ['month', 'iqamah', 'display', 'manual', 'imports', 'sounds']) {
          await openScreen(phone, `/prayer/${screen}`);
          await saveScreen(phone, screen);
        }
        await phone.getByText(t('prayer.sounds.names.chime')).click();
        await phone.getByText(t('prayer.sounds.upload')).waitFor();
        await saveScreen(phone, 'sound-sheet');

        await openScreen(phone, '/prayer/iqamah');
        await phone.getByRole('switch').first().click();
        await saveScreen(phone, 'iqamah-fixed');

        await openScreen(phone, '/prayer/manual');
        await phone.getByRole('radio', { name: t('prayer.manual.later') }).click();
        await saveScreen(phone, 'manual-scheduled');

        await openScreen(phone, '/prayer/import');
        await saveScreen(phone, 'import');
        const faultyCsv = buildYearCsv({ dayCount: 364 }).replace('16:45', '16:7x');
        await chooseCsv(phone, t('prayer.file.pick'), faultyCsv);
        await expect(phone.getByText(t('prayer.file.rejected'))).toBeVisible();
        await saveScreen(phone, 'import-rejected');
        await chooseCsv(phone, t('prayer.file.pickAnother'), buildYearCsv());
        await expect(phone.getByText(t('prayer.file.sample'))).toBeVisible();
        await saveScreen(phone, 'import-valid');
      });

      test('month, repairs and other roles', async ({ adminApi, openPhone }) => {
        const phone = await openPhone({ ...options, role: 'Admin', path: '/prayer/month' });
        await phone.getByRole('group').nth(14).click();
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'month-day');
        await pressButton(phone, t('common.close'));
        await saveSharedDocument(phone, t('prayer.month.share'), `prayer/month-${name}`);

        await patchResponses<{ items: object[] }>(phone, '/prayer/imports', (page) => ({
          ...page,
          items: page.items.map((item) => ({ ...item, ...IMPORT_FAULTS })),
        }));
        await openScreen(phone, '/prayer/imports');
        const faults = phone.getByText(t('prayer.imports.faults', { count: 3 })).first();
        await faults.waitFor();
        await saveScreen(phone, 'imports-repaired');
        await faults.click();
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'repairs');
        await pressButton(phone, t('common.close'));
        await phone
          .getByRole('button', { name: t('common.undo') })
          .first()
          .click();
        await phone.getByRole('dialog').waitFor();
        await saveScreen(phone, 'undo-confirm');

        await startFuneralPrayer(adminApi);
        const mediaPhone = await openPhone({ ...options, role: 'Media', path: '/prayer' });
        await mediaPhone.getByRole('button', { name: t('prayer.manual.end') }).waitFor();
        await saveScreen(mediaPhone, 'today-media');
      });
    });
  });
}
