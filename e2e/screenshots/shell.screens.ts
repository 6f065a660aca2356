import { randomUUID } from 'node:crypto';

import { createBoxApi } from '../../dev/box/api';
import { postAnnouncement } from '../support/announcements';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS } from './capture';
import { patchResponses } from './states';

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('shell', name);

  test(`notices and failures, ${name}`, async ({ adminApi, box, openPhone }) => {
    const phone = await openPhone({ ...options, role: 'Admin', path: `/users/${randomUUID()}` });
    await saveScreen(phone, 'not-found', t('common.notFoundTitle'));

    await openScreen(phone, '/users/new');
    await phone.getByLabel(t('users.fields.displayName'), { exact: true }).fill('Haji Kamarul');
    await pressButton(phone, t('common.cancel'));
    await saveScreen(phone, 'discard', t('common.discardMessage'));
    await pressButton(phone, t('common.discard'));

    const title = 'Bekalan air terputus';
    await postAnnouncement(createBoxApi(box, 'Media'), { title, urgent: true });
    await saveScreen(phone, 'urgent-notice', t('announcements.urgentNotice', { title }));

    // A response without its items makes the screen throw while it renders.
    await patchResponses(phone, '/tvs', () => ({}));
    await phone.goto('/tvs');
    await saveScreen(phone, 'crash', t('common.crashTitle'));

    const memberPhone = await openPhone({ ...options, role: 'Committee' });
    await memberPhone.getByText(t('connection.status.local')).waitFor();
    const { deviceId } = await createBoxApi(box, 'Committee').get('/session');
    await adminApi.delete('/devices/{id}', { path: { id: deviceId } });
    await saveScreen(memberPhone, 'revoked', t('join.errors.device_revoked'));

    await box.stopService('api', 'SIGKILL');
    const uncachedPhone = await openPhone({ ...options, role: 'Media' });
    await saveScreen(uncachedPhone, 'offline-without-cache', t('connection.newAddress'));
  });
}
