import { formatCode, formatFingerprint } from '@core/text/codes';

import { createBoxApi } from '../dev/box/api';
import { expect, test } from './support/fixtures';
import { enterPin, pressButton, scanQrCode } from './support/phone';

test.describe('an unclaimed box', () => {
  test.use({ dataset: 'empty' });

  test('acceptance 1: scan the TV, set a PIN, and Home shows the box with no content', async ({
    box,
    openTv,
    openPhone,
  }) => {
    const { invitation } = await createBoxApi(box, 'Display').get('/display/invitation');
    const tv = await openTv();
    await expect(tv.getByText(formatCode(invitation!.code))).toBeVisible();
    const phone = await openPhone();

    await pressButton(phone, 'Scan the QR code');
    await scanQrCode(phone, invitation!.link);
    await enterPin(phone, '246810');
    await phone.getByText('Repeat the PIN').waitFor();
    await enterPin(phone, '246810');
    await phone.getByLabel('Your name').fill('Haji Rosli');
    await phone.getByLabel('Name of the mosque or surau').fill('Surau An-Nur');
    await pressButton(phone, 'Continue');
    await phone.getByLabel('Search for a district or town').fill('Shah Alam');
    await phone.getByRole('button', { name: /^Petaling/ }).click();
    await pressButton(phone, 'Use this location');

    await expect(phone.getByRole('heading', { name: 'Surau An-Nur' })).toBeVisible();
    await expect(
      phone.getByRole('button', { name: /^0\s*Announcements\s*Showing now$/ }),
    ).toBeVisible();
    await expect(tv.getByText('Surau An-Nur').first()).toBeVisible();
  });
});

test('a typed code joins after the box identity is confirmed', async ({ box, openPhone }) => {
  const phone = await openPhone();

  await pressButton(phone, 'Type a code');
  await phone.getByLabel('Join code').fill(formatCode(box.invitations.Media!.code).toLowerCase());
  await phone.getByLabel('TV box address').fill(box.address);
  await pressButton(phone, 'Join');
  await expect(phone.getByText(formatFingerprint(box.certFingerprint))).toBeVisible();
  await pressButton(phone, 'Yes, it matches. Join');

  await expect(phone.getByRole('heading', { name: 'Set a PIN' })).toBeVisible();
});

test('an invitation that the Administrator sends can be pasted', async ({ openPhone }) => {
  const adminPhone = await openPhone({ role: 'Admin', path: '/users/new' });
  await adminPhone.getByLabel('Name', { exact: true }).fill('Encik Azhar');
  await pressButton(adminPhone, 'Add and invite');
  await pressButton(adminPhone, 'Send the invitation');
  const share = await adminPhone.evaluate(() => localStorage.getItem('preview.lastShare'));
  const phone = await openPhone();

  await phone.evaluate((text) => navigator.clipboard.writeText(text), JSON.parse(share!).message);
  await pressButton(phone, 'Paste an invitation');
  await pressButton(phone, 'Yes, it matches. Join');

  await expect(phone.getByRole('heading', { name: 'Set a PIN' })).toBeVisible();
});

test('a link with another fingerprint is blocked before the code is sent', async ({
  box,
  openPhone,
}) => {
  const query = {
    address: box.address,
    code: box.invitations.Media!.code,
    fingerprint: 'a'.repeat(64),
  };
  const phone = await openPhone({ path: `/join?${new URLSearchParams(query)}` });

  await pressButton(phone, 'Yes, it matches. Join');

  await expect(phone.getByText(/^Box identity changed/)).toBeVisible();
  const body = { code: query.code, deviceName: 'Pixel', platform: 'android' };
  await expect(createBoxApi(box, 'Admin').post('/join', { body })).resolves.toHaveProperty('token');
});
