import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  test(`home and settings, ${name}`, async ({ box, openPhone }) => {
    setBoxTimeToMorning(box);
    await box.startService('kiosk');
    const phone = await openPhone({ ...options, role: 'Admin' });
    const saveScreen = (screen: string) => saveScreenshot(phone, `home/${screen}-${name}`);

    await phone.getByAltText(t('home.previewImage', { title: '' })).waitFor({ timeout: 90_000 });
    await saveScreen('home');
    await phone.getByText(t('home.onTvNow')).click();
    await saveScreen('preview');
    await box.stopService('kiosk');

    for (const screen of ['display', 'more', 'app-lock', 'devices', 'users']) {
      await openScreen(phone, `/${screen}`);
      await saveScreen(screen);
    }
    await pressButton(phone, /Noraini/);
    await saveScreen('user');
    await phone.getByText(t('users.newCode')).click();
    await phone.getByRole('dialog').waitFor();
    await saveScreen('invitation');
    await openScreen(phone, '/change-log');
    await saveScreen('change-log');
    await phone
      .getByRole('button', { name: /Noraini/ })
      .first()
      .click();
    await saveScreen('change-details');

    await openScreen(phone, '/');
    await box.stopService('api', 'SIGKILL');
    await phone.getByText(t('connection.offlineBanner')).waitFor();
    await saveScreen('offline');
    await pressButton(phone, t('connection.status.offline'));
    await saveScreen('connection');
  });
}
