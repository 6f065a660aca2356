import { createBoxApi } from '../dev/box/api';
import { postAnnouncement } from './support/announcements';
import { expect } from './support/fixtures';
import { blockLocalAddress, pressButton } from './support/phone';
import { test } from './support/site-fixtures';

test('a phone works through the relay away from the site, and prefers local on its return', async ({
  box,
  adminApi,
  openPhone,
  startRelay,
}) => {
  const [linkCode, phone] = await Promise.all([
    startRelay(),
    openPhone({ role: 'Admin', path: '/cloud' }),
  ]);

  await test.step('link the relay', async () => {
    await phone.getByLabel('Link code').fill(linkCode);
    await pressButton(phone, 'Link');
    await expect(phone.getByText('Connected to the cloud')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('edit content from elsewhere', async () => {
    await blockLocalAddress(phone, box);
    await phone.goto('/');
    await expect(phone.getByText('Via cloud').first()).toBeVisible();
    await pressButton(phone, 'New announcement');
    await phone.getByLabel('Title').fill('Dari Makkah');
    await pressButton(phone, 'Show on the TV');
    await expect
      .poll(() => adminApi.get('/announcements'))
      .toMatchObject({ items: [{ title: 'Dari Makkah' }] });
  });

  await test.step('receive an event from the site', async () => {
    await postAnnouncement(createBoxApi(box, 'Media'), { title: 'Air terputus', urgent: true });
    await expect(phone.getByText(/Air terputus/).first()).toBeVisible();
  });

  await test.step('see the TV preview', async () => {
    await box.startService('kiosk');
    await expect(phone.getByAltText(/^TV picture/)).toBeVisible({ timeout: 60_000 });
    await box.stopService('kiosk');
  });

  await test.step('record a collection', async () => {
    await adminApi.post('/funds', { body: { name: 'Tabung Am' } });
    await phone.getByRole('tab', { name: /Finance/ }).click();
    await pressButton(phone, 'New entry');
    await phone.getByRole('textbox').first().fill('120');
    await pressButton(phone, /^Save/);
    await expect
      .poll(() => adminApi.get('/funds'))
      .toMatchObject({ items: [{ balanceSen: 12_000 }] });
    await expect(phone).toHaveURL(/\/finance$/);
  });

  await test.step('return to the site', async () => {
    await phone.unrouteAll();
    await phone.goto('/');
    await expect(phone.getByText('Connected', { exact: true }).first()).toBeVisible();
  });
});
