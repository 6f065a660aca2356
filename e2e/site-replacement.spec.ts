import { createBoxApi } from '../dev/box/api';
import { postAnnouncement } from './support/announcements';
import { expect } from './support/fixtures';
import { enterPin, pressButton, scanQrCode } from './support/phone';
import { test } from './support/site-fixtures';

const RESTIC_TIMEOUT = { timeout: 120_000 };

test.use({ services: ['worker'] });

test('a replacement box takes over, and an enrolled phone needs no new join', async ({
  box,
  adminApi,
  openPhone,
  insertUsbDrive,
  startReplacementBox,
}) => {
  test.slow();
  insertUsbDrive();
  await postAnnouncement(adminApi, { title: 'Gotong-royong' });
  const sheet = await adminApi.post('/recovery-sheet');
  await adminApi.post('/backups');
  const [newBox, phone] = await Promise.all([startReplacementBox(), openPhone()]);
  await expect
    .poll(() => adminApi.get('/backups'), RESTIC_TIMEOUT)
    .toMatchObject({ hasRecentOffBoxCopy: true });
  await box.stopService('api', 'SIGKILL');
  const setPin = async () => {
    await enterPin(phone, '246810');
    await phone.getByText('Repeat the PIN').waitFor();
    await enterPin(phone, '246810');
  };

  await test.step('join the new box', async () => {
    await pressButton(phone, 'Scan the QR code');
    const { invitation } = await createBoxApi(newBox, 'Display').get('/display/invitation');
    await scanQrCode(phone, invitation!.link);
    await setPin();
    await phone.getByLabel('Your name').fill('Rosli');
    await phone.getByLabel('Name of the mosque or surau').fill('Sementara');
    await pressButton(phone, 'Continue');
    await pressButton(phone, 'Later');
  });

  await test.step('restore from the USB drive with the sheet', async () => {
    await phone.getByRole('tab', { name: 'More' }).click();
    await pressButton(phone, /^Backups/);
    await pressButton(phone, /^Restore/);
    await phone.getByText('Old box', { exact: true }).click();
    await pressButton(phone, 'Scan the recovery sheet');
    await scanQrCode(phone, sheet.joinLink);
    await pressButton(phone, 'Find backups');
    await pressButton(phone, 'Continue');
    await expect(phone.getByText('Who keeps access')).toBeVisible(RESTIC_TIMEOUT);
    await pressButton(phone, 'Restore now');
    await pressButton(phone, 'Yes, restore');
    await phone.getByRole('button', { name: '2', exact: true }).waitFor(RESTIC_TIMEOUT);
    await setPin();
    await expect(phone.getByRole('heading', { name: 'Surau Al-Ikhlas' })).toBeVisible();
  });

  await test.step('an old phone follows the box to its new address', async () => {
    const mediaPhone = await openPhone({ role: 'Media', path: '/announcements' });
    await mediaPhone.getByLabel('New TV box address').fill(newBox.address);
    await pressButton(mediaPhone, 'Connect');
    await mediaPhone.getByLabel('New TV box address').waitFor({ state: 'hidden' });
    await mediaPhone.goto('/announcements');
    await expect(mediaPhone.getByText('Gotong-royong')).toBeVisible();
  });
});
