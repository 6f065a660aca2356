import { readFileSync } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';

import { retryUntilSuccess } from '../dev/box/network';
import { postAnnouncement } from './support/announcements';
import { expect } from './support/fixtures';
import { test } from './support/site-fixtures';

test('a paired follower follows the main box and keeps its last state without it', async ({
  box,
  adminApi,
  page: tv,
  startFollower,
}) => {
  const { pageUrl, dataDirectory } = await startFollower();
  const reopenPage = async () => {
    const { token } = JSON.parse(readFileSync(path.join(dataDirectory, 'pairing.json'), 'utf8'));
    await tv.goto('about:blank');
    await tv.goto(`${pageUrl}#token=${token}`);
  };

  await test.step('pair with the code', async () => {
    const { id } = await adminApi.post('/tvs', { body: { name: 'Serambi' } });
    const { code, address } = await adminApi.post('/tvs/{id}/pairing-codes', { path: { id } });
    await tv.goto(pageUrl);
    await tv.getByLabel('Code').fill(code);
    await tv.getByLabel('Address').fill(address);
    await tv.getByRole('button').click();
    await retryUntilSuccess(() => access(path.join(dataDirectory, 'tv-page.html')));
    await reopenPage();
  });

  await test.step('show a new announcement', async () => {
    await postAnnouncement(adminApi, { title: 'Air terputus', urgent: true });
    await expect(tv.getByText('Air terputus').first()).toBeVisible();
    await tv.waitForFunction(() => JSON.stringify(localStorage).includes('Air terputus'));
  });

  await test.step('restart while the main box is off', async () => {
    await box.stopService('api', 'SIGKILL');
    await reopenPage();
    await expect(tv.getByText('Air terputus').first()).toBeVisible();
  });
});
