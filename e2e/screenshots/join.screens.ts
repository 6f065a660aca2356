import { createBoxApi } from '../../dev/box/api';
import { test } from '../support/fixtures';
import { enterPin, pressButton, scanQrCode } from '../support/phone';
import { createScreenSaver, PHONE_VARIANTS } from './capture';

test.use({ dataset: 'empty' });

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('join', name);

  test(`join, set-up and lock, ${name}`, async ({ box, openPhone }) => {
    const { invitation } = await createBoxApi(box, 'Display').get('/display/invitation');
    const phone = await openPhone({
      ...options,
      storage: { ...options.storage, 'preview.biometrics': 'enrolled' },
    });
    const saveStep = (step: string, expectedText: string) => saveScreen(phone, step, expectedText);

    await saveStep('01-welcome', t('join.welcome'));
    await pressButton(phone, t('join.paste'));
    await saveStep('01-nothing-to-paste', t('join.nothingToPaste'));
    await pressButton(phone, t('join.scan'));
    await saveStep('02-scan', t('join.scanHint'));
    await scanQrCode(phone, 'https://example.org');
    await saveStep('02-scan-other-code', t('join.otherCode'));
    await pressButton(phone, t('common.cancel'));
    await phone.evaluate(() => localStorage.setItem('preview.camera', 'denied'));
    await pressButton(phone, t('join.scan'));
    await saveStep('03-camera-denied', t('join.cameraDenied'));
    await phone.getByLabel(t('join.code')).fill(invitation!.code);
    await pressButton(phone, t('join.join'));
    await saveStep('04-unreachable', t('common.errors.unreachable'));
    await phone.getByLabel(t('join.address')).fill(box.address);
    await pressButton(phone, t('join.join'));
    await saveStep('05-confirm', t('join.confirmTitle'));
    await pressButton(phone, t('join.confirm'));
    await enterPin(phone, '2468');
    await saveStep('06-pin', t('lock.createTitle'));
    await enterPin(phone, '10');
    await phone.getByText(t('lock.repeatTitle')).waitFor();
    await enterPin(phone, '246810');
    await saveStep('06-biometrics', t('lock.biometricsOfferMessage'));
    await pressButton(phone, t('lock.biometricsAccept'));
    await phone.getByLabel(t('join.yourName')).fill('Haji Rosli Hamid');
    await phone.getByLabel(t('join.siteName')).fill('Surau Al-Ikhlas');
    await saveStep('07-setup', t('join.setupTitle'));
    await pressButton(phone, t('common.continue'));
    await saveStep('07-setup-location', t('prayer.location.chooseState'));
    await pressButton(phone, t('prayer.location.later'));

    await phone.goto('/');
    await enterPin(phone, '000000');
    await saveStep('08-unlock', t('lock.enterTitle'));
    await pressButton(phone, t('lock.forgot'));
    await saveStep('09-forgot-pin', t('lock.forgotMessage'));
    await pressButton(phone, t('common.back'));
    await enterPin(phone, '246810');
    await saveStep('10-empty-home', t('home.onTvNow'));

    await phone.getByRole('tab', { name: t('home.tabs.more') }).click();
    await phone.getByText(t('lock.settingsTitle')).click();
    await saveStep('10-lock-settings', t('lock.useBiometrics'));
    await phone.getByText(t('lock.change')).click();
    await saveStep('10-change-pin', t('lock.currentTitle'));
    await enterPin(phone, '246810');
    await phone.getByText(t('lock.newTitle')).waitFor();
    await enterPin(phone, '135790');
    await saveStep('10-change-pin-repeat', t('lock.repeatTitle'));
    await enterPin(phone, '135791');
    await saveStep('10-change-pin-mismatch', t('lock.mismatch'));

    await phone.reload();
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await phone.getByRole('img', { name: t('lock.digitCount', { entered: 0 }) }).waitFor();
      await enterPin(phone, '000000');
    }
    await phone.getByRole('button', { name: '1', disabled: true }).waitFor();
    await saveScreen(phone, '11-locked-out');
  });
}
