import { expect } from '../support/fixtures';
import { blockLocalAddress, pressButton } from '../support/phone';
import { test } from '../support/site-fixtures';
import { createScreenSaver, openScreen, PHONE_VARIANTS } from './capture';

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('cloud', name);

  test(`away from the site, ${name}`, async ({ adminApi, box, openPhone, startRelay }) => {
    await adminApi.put('/cloud-link', { body: { linkCode: await startRelay() } });
    await expect
      .poll(() => adminApi.get('/cloud-link'), { timeout: 60_000 })
      .toMatchObject({ link: { status: 'connected' } });
    const phone = await openPhone({ ...options, role: 'Admin', path: '/connection' });
    await phone.getByText(t('connection.linked')).waitFor();
    await blockLocalAddress(phone, box);

    const screens = {
      home: ['/', t('users.secondAdmin')],
      connection: ['/connection', t('connection.explanation.cloud')],
      live: ['/live', t('live.needsSiteWifi')],
      backups: ['/backups', t('common.errors.local_only')],
      channel: ['/channel', t('common.errors.local_only')],
      recordings: ['/recordings', 'Menjaga Hati'],
    } as const;
    for (const [screen, [path, expectedText]] of Object.entries(screens)) {
      await openScreen(phone, path);
      await saveScreen(phone, screen, expectedText);
    }
    await phone.getByRole('button', { name: 'Menjaga Hati' }).click();
    await pressButton(phone, t('live.uploads.title'));
    await saveScreen(phone, 'upload-sheet', t('live.uploads.wifiHint'));

    await openScreen(phone, '/cloud');
    await pressButton(phone, t('site.cloud.unlink'));
    await saveScreen(phone, 'unlink', t('site.cloud.unlinkMessage'));
  });
}
