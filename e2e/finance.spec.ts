import { readFileSync } from 'node:fs';

import { getYearMonth } from '@core/schedule/calendar';

import { attachCountSheet, pickDate } from './support/finance';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/phone';

test('acceptance 3: Committee has no add button in Finance and no Users tile', async ({
  adminApi,
  openPhone,
}) => {
  await adminApi.post('/funds', { body: { name: 'Tabung Am' } });
  const phone = await openPhone({ role: 'Committee' });
  await expect(phone.getByRole('button', { name: /Finance/ })).toBeVisible();
  await expect(phone.getByRole('button', { name: /Users/ })).toHaveCount(0);

  await phone.getByRole('tab', { name: 'Finance' }).click();

  await expect(phone.getByRole('button', { name: /Tabung Am/ })).toBeVisible();
  await expect(phone.getByRole('button', { name: /New entry|Add|Manage funds/ })).toHaveCount(0);
});

test('acceptance 4: an entry dated in a closed month is refused and nothing is saved', async ({
  adminApi,
  openPhone,
}) => {
  await adminApi.post('/funds', { body: { name: 'Tabung Am' } });
  await adminApi.post('/months/{yearMonth}/close', { path: { yearMonth: '2025-06' }, body: {} });
  const phone = await openPhone({ role: 'Treasurer', path: '/finance' });

  await pressButton(phone, 'New entry');
  await phone.getByLabel(/^Amount/).fill('250');
  await pickDate(phone, phone.getByRole('button', { name: /^Date/ }), '2025-06-13', 'Done');
  await pressButton(phone, 'Save collection');

  await expect(phone.getByText(/^Month closed/)).toBeVisible();
  expect((await adminApi.get('/finance-entries')).items).toEqual([]);
});

test("a collection with a photo reaches the ledger and the auditor's CSV", async ({
  adminApi,
  openPhone,
}) => {
  await adminApi.post('/funds', { body: { name: 'Tabung Am' } });
  const phone = await openPhone({ role: 'Treasurer', path: '/finance-entries' });

  await pressButton(phone, 'Add first entry');
  await phone.getByLabel(/^Amount/).fill('RM 1234.5');
  await phone.getByLabel('Note', { exact: true }).fill('=1+1');
  await attachCountSheet(phone, phone.getByRole('button', { name: 'Gallery' }));
  await phone.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
  await pressButton(phone, 'Save collection');

  await expect(phone.getByRole('button', { name: /=1\+1.*Balance .1,234\.50/ })).toBeVisible();
  await expect
    .poll(async () => (await adminApi.get('/finance-entries')).items)
    .toMatchObject([{ photoKeys: [expect.any(String)], pendingPhotoKeys: [] }]);

  // The entry is dated on the latest Friday, which may be in the previous month.
  const [entry] = (await adminApi.get('/finance-entries')).items;
  await phone.goto(`/finance-report?yearMonth=${getYearMonth(entry!.date)}`);
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, 'Share CSV for the auditor'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain(`,"'=1+1",,1234.50,`);
});
