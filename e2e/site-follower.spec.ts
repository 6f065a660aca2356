import { readFileSync } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';

import { retryUntilSuccess } from '../dev/box/network';
import { postAnnouncement } from './support/announcements';
import { expect } from './support/fixtures';
import { expectFramesToAdvance, waitForMediaServer } from './support/live';
import { FUNERAL_PRAYER_TEXT, startFuneralPrayer } from './support/manual-prayer';
import { pressButton } from './support/phone';
import { test } from './support/site-fixtures';

test.use({ services: ['live'] });

test('a paired follower follows the main box and keeps its last state without it', async ({
  box,
  adminApi,
  page: tv,
  openPhone,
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

  await test.step('show the main-box icon', async () => {
    await expect(tv.getByRole('img', { name: 'Bersambung ke kotak utama' })).toBeVisible();
  });

  await test.step('follow a prayer phase', async () => {
    const id = await startFuneralPrayer(adminApi);
    await expect(tv.getByText(FUNERAL_PRAYER_TEXT)).toBeVisible();
    await adminApi.delete('/manual-prayers/{id}', { path: { id } });
  });

  await test.step('play a broadcast', async () => {
    await waitForMediaServer(box);
    const phone = await openPhone({ role: 'Live', path: '/live' });
    await pressButton(phone, 'Start broadcast');
    await expectFramesToAdvance(tv);
    await phone.close();
  });

  await test.step('restart while the main box is off', async () => {
    await box.stopService('api', 'SIGKILL');
    await reopenPage();
    await expect(tv.getByText('Air terputus').first()).toBeVisible();
  });
});
