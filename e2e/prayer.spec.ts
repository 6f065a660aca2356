import type { Page } from '@playwright/test';

import { parseMalaysianTime } from '@core/prayer/test-fixtures';
import { MINUTE_MS } from '@core/time/site-time';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/phone';
import {
  buildYearCsv,
  chooseCsv,
  importYear,
  rebootWithoutNtp,
  setSiteTime,
} from './support/prayer';

const PICK_FILE = 'Choose a CSV or Excel file';

/** Returns a list that receives the URL of each sound that tv plays after its next load. */
async function recordSounds(tv: Page): Promise<string[]> {
  const urls: string[] = [];
  await tv.exposeFunction('reportSound', (url: string) => urls.push(url));
  await tv.addInitScript(`{
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      return play.call(this).then(() => reportSound(this.src));
    };
  }`);
  return urls;
}

/** Reloads tv with its own and the box's clock held at time, so a slow load cannot pass that time. */
async function reloadTvAt(tv: Page, time: number): Promise<void> {
  await tv.route('**/display/status', async (route) => {
    const status = await (await route.fetch()).json();
    await route.fulfill({ json: { ...status, serverTime: new Date(time).toISOString() } });
  });
  await tv.clock.setFixedTime(time);
  await Promise.all([tv.waitForResponse('**/display/tv'), tv.reload()]);
}

test.beforeEach(async ({ box, adminApi }) => {
  setSiteTime(box, '2027-01-10 10:00');
  await importYear(adminApi);
});

test('acceptance 5: a CSV with 364 rows is rejected, naming the missing count', async ({
  adminApi,
  openPhone,
}) => {
  const phone = await openPhone({ role: 'Admin', path: '/prayer/import' });

  await chooseCsv(phone, PICK_FILE, buildYearCsv({ dayCount: 364, asar: '16:47' }));

  await expect(phone.getByText('1 of 365 days is missing')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Use these times' })).toHaveCount(0);
  expect((await adminApi.get('/prayer/imports')).items).toHaveLength(1);
});

test('acceptance 6: undoing an import restores the previous times and marks it undone', async ({
  openPhone,
  openTv,
}) => {
  const tv = await openTv();
  const phone = await openPhone({ role: 'Admin', path: '/prayer/imports' });
  await pressButton(phone, 'Import a file');
  await chooseCsv(phone, PICK_FILE, buildYearCsv({ asar: '16:47' }));
  await pressButton(phone, 'Use these times');
  await expect(tv.getByText('4:47', { exact: true })).toBeVisible();
  const undoButtons = phone.getByRole('button', { name: 'Undo', exact: true });
  await expect(undoButtons).toHaveCount(2);

  // The list recycles its rows, so their order in the DOM is not their order on screen.
  const rowInUse = phone.locator('div', { hasText: 'In use', has: undoButtons }).last();
  await rowInUse.locator(undoButtons).click();
  await pressButton(phone, 'Undo the import');

  await expect(phone.getByText('Undone', { exact: true })).toBeVisible();
  await expect(tv.getByText('4:45', { exact: true })).toBeVisible();
});

test('acceptance 7: Home warns when the last prayer day is 20 days ahead', async ({
  box,
  openPhone,
}) => {
  setSiteTime(box, '2027-12-11 10:00');

  const phone = await openPhone({ role: 'Admin' });

  await expect(phone.getByText('Prayer times run out in 20 days')).toBeVisible();
});

test('the TV shows and sounds the azan, and a restart resumes in silence', async ({ openTv }) => {
  const tv = await openTv();
  const sounds = await recordSounds(tv);
  const azanAt = parseMalaysianTime('2027-01-10 13:20');
  // The step to azanAt is too small for a status poll to correct.
  await reloadTvAt(tv, azanAt - 100);
  await expect(tv.getByText(/Zohor dalam/)).toBeVisible();
  // A browser plays sound only after a gesture.
  await tv.mouse.click(0, 0);

  await tv.clock.setFixedTime(azanAt);

  await expect(tv.getByText('Telah masuk waktu Zohor')).toBeVisible();
  await expect.poll(() => sounds).toEqual([expect.stringContaining('chime')]);

  await reloadTvAt(tv, azanAt + 4 * MINUTE_MS);

  await expect(tv.getByRole('timer')).toHaveText('06:00');
  expect(sounds).toHaveLength(1);
  await tv.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an untrusted clock pauses the TV until the Administrator sets it', async ({
  box,
  openPhone,
  openTv,
}) => {
  rebootWithoutNtp(box);
  setSiteTime(box, '2027-01-01 13:21');
  const tv = await openTv();
  await expect(tv.getByText('Jam belum disahkan')).toBeVisible();
  const phone = await openPhone({ role: 'Admin' });

  await pressButton(phone, 'Set clock');
  await pressButton(phone, 'Yes, this is right');

  await expect(tv.getByText('Jam belum disahkan')).toBeHidden();
  await expect(phone.getByRole('button', { name: 'Set clock' })).toBeHidden();
});

test('Media dims the TV for a funeral prayer and ends it', async ({ openPhone, openTv }) => {
  const tv = await openTv();
  const phone = await openPhone({ role: 'Media', path: '/prayer' });

  await phone.getByRole('button', { name: /^Dim the TV/ }).click();
  await pressButton(phone, 'Dim it now');
  await expect(tv.getByText('Solat jenazah sedang didirikan')).toBeVisible();
  await pressButton(phone, 'End');

  await expect(tv.getByText('Solat jenazah sedang didirikan')).toBeHidden();
});
