import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  test(`themes and slides ${name}`, async ({ box, openPhone }) => {
    setBoxTimeToMorning(box);
    const phone = await openPhone({ ...options, role: 'Media', path: '/slides' });
    await phone.getByRole('switch').first().waitFor();
    await saveScreenshot(phone, `themes/slides-${name}`);

    await openScreen(phone, '/themes');
    await phone.getByRole('button', { name: t('themes.active') }).waitFor();
    await saveScreenshot(phone, `themes/list-${name}`);

    await pressButton(phone, new RegExp(t('themes.values.mihrab')));
    await phone.getByRole('radio', { name: t('themes.colourNames.maroon') }).click();
    await phone.frameLocator('iframe').getByRole('heading').waitFor();
    await saveScreenshot(phone, `themes/form-${name}`);

    await phone.getByRole('radio', { name: t('themes.tabs.text'), exact: true }).click();
    await phone.getByRole('radio', { name: t('themes.colourNames.navy') }).click();
    await saveScreenshot(phone, `themes/corrected-${name}`);

    await phone.getByRole('radio', { name: t('themes.tabs.font'), exact: true }).click();
    await box.stopService('api', 'SIGKILL');
    await phone.getByText(t('themes.sketchHint')).waitFor();
    await saveScreenshot(phone, `themes/offline-${name}`);
  });
}
