import type { Schemas } from '@core/api/types';

import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('home', name);

  test(`home and settings, ${name}`, async ({ adminApi, box, openPhone }) => {
    setBoxTimeToMorning(box);
    await box.startService('kiosk');
    const openHome = async (role: Schemas['Role']) => {
      const page = await openPhone({ ...options, role });
      // Home warns when the phone's clock differs from the box's.
      await page.clock.setSystemTime((await adminApi.get('/session')).serverTime);
      await openScreen(page, '/');
      return page;
    };
    const phone = await openHome('Admin');

    await phone.getByAltText(t('home.previewImage', { title: '' })).waitFor({ timeout: 90_000 });
    await saveScreen(phone, 'home');
    await phone.getByText(t('home.onTvNow')).click();
    await saveScreen(phone, 'preview');
    await box.stopService('kiosk');

    for (const screen of ['display', 'app-lock', 'connection', 'more']) {
      await openScreen(phone, `/${screen}`);
      await saveScreen(phone, screen);
    }
    await pressButton(phone, new RegExp(t('settings.language')));
    await phone.getByRole('dialog').waitFor();
    await saveScreenshot(phone, `home/language-${name}`);

    for (const role of ['Committee', 'Live', 'Treasurer'] as const) {
      const memberPhone = await openHome(role);
      await saveScreen(memberPhone, `home-${role.toLowerCase()}`, t('home.onTvNow'));
      await memberPhone.close();
    }

    const otherPhone = await openHome('Media');
    await otherPhone.route('**/gateway/fingerprint?*', (route) =>
      route.fulfill({ body: '0'.repeat(64) }),
    );
    await openScreen(otherPhone, '/connection');
    await saveScreen(otherPhone, 'identity-changed', t('connection.explanation.identityChanged'));

    await openScreen(phone, '/');
    await box.stopService('api', 'SIGKILL');
    await saveScreen(phone, 'offline', t('connection.offlineBanner'));
    await phone.getByText(t('home.onTvNow')).click();
    await saveScreen(phone, 'preview-offline', t('home.previewUnavailableHint'));
    await pressButton(phone, t('common.back'));
    await pressButton(phone, t('connection.status.offline'));
    await saveScreen(phone, 'connection-offline', t('connection.newAddress'));
  });
}
