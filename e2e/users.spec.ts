import { createBoxSocket } from '@core/api/socket';

import { createBoxApi } from '../dev/box/api';
import { expect, test } from './support/fixtures';
import { pressButton, scanQrCode } from './support/phone';

test('acceptance 11: a deleted user is refused, and after a restore joins again', async ({
  box,
  openPhone,
}) => {
  const mediaPhone = await openPhone({ role: 'Media' });
  await mediaPhone.getByRole('button', { name: 'Connected' }).waitFor();
  const socket = createBoxSocket(box.proxyUrl, box.deviceTokens.Media!, false);
  await expect.poll(() => socket.connected).toBe(true);
  const adminPhone = await openPhone({ role: 'Admin', path: '/users' });

  await pressButton(adminPhone, /Aiman Hakimi/);
  await pressButton(adminPhone, 'Delete');
  await adminPhone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(mediaPhone.getByText(/has removed this phone/)).toBeVisible();
  await expect.poll(() => socket.connected).toBe(false);
  await expect(createBoxApi(box, 'Media').get('/session')).rejects.toMatchObject({
    code: 'device_revoked',
  });

  await pressButton(adminPhone, 'Restore');
  await pressButton(adminPhone, /Aiman Hakimi/);
  const reply = adminPhone.waitForResponse((response) => response.url().endsWith('/invitations'));
  await pressButton(adminPhone, /New join code/);
  await pressButton(mediaPhone, 'Scan the QR code');
  await scanQrCode(mediaPhone, (await (await reply).json()).link);

  await expect(mediaPhone.getByRole('heading', { name: 'Set a PIN' })).toBeVisible();
});

test("a role change takes effect at once on that user's phone", async ({
  box,
  adminApi,
  openPhone,
}) => {
  const phone = await openPhone({ role: 'Media' });
  await phone.getByRole('tab', { name: 'Display' }).waitFor();
  const { user } = await createBoxApi(box, 'Media').get('/session');

  await adminApi.put('/users/{id}', {
    path: { id: user.id },
    body: { ...user, role: 'Treasurer' },
  });

  await expect(phone.getByRole('tab')).toHaveText([/Home/, /Finance/, /More/]);
});
