import { rmSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/fixtures';

test('the phone goes offline with the box and returns with it', async ({ box, openPhone }) => {
  const phone = await openPhone({ role: 'Media' });
  const newButton = phone.getByRole('button', { name: 'New announcement' });
  await expect(newButton).toBeEnabled();

  await box.stopService('api', 'SIGKILL');
  await expect(newButton).toBeDisabled();
  await box.startService('api');

  await expect(newButton).toBeEnabled();
});

test('a box with a new certificate is blocked as "Box identity changed"', async ({
  box,
  openPhone,
}) => {
  const phone = await openPhone({ role: 'Media' });
  await phone.getByRole('button', { name: 'Connected' }).waitFor();

  await box.stopService('api', 'SIGKILL');
  rmSync(path.join(box.dataDirectory, 'identity'), { recursive: true });
  await box.startService('api');

  await expect(phone.getByText('Box identity changed')).toBeVisible();
});
