import { setBoxTimeToMorning } from '../../dev/box/temporary-box';
import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS } from './capture';

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('themes', name);

  test(`themes and slides ${name}`, async ({ box, openPhone }) => {
    setBoxTimeToMorning(box);
    const phone = await openPhone({ ...options, role: 'Media', path: '/slides' });
    await phone.getByRole('switch').first().waitFor();
    await saveScreen(phone, 'slides');

    const reader = await openPhone({ ...options, role: 'Committee', path: '/slides' });
    await saveScreen(reader, 'slides-read-only', t('common.readOnly'));

    await openScreen(phone, '/themes');
    await phone.getByRole('button', { name: t('themes.active') }).waitFor();
    await saveScreen(phone, 'list');

    await pressButton(phone, new RegExp(t('themes.values.mihrab')));
    await phone.getByRole('radio', { name: t('themes.colourNames.maroon') }).click();
    await phone.frameLocator('iframe').getByRole('heading').waitFor();
    await saveScreen(phone, 'form');

    await phone.getByRole('radio', { name: t('themes.tabs.text'), exact: true }).click();
    await phone.getByRole('radio', { name: t('themes.colourNames.navy') }).click();
    await saveScreen(phone, 'corrected');

    await phone.getByLabel(t('themes.colourCode')).fill('hijau');
    await pressButton(phone, t('themes.apply'));
    await saveScreen(phone, 'invalid', t('themes.invalidColour'));
    await phone.getByLabel(t('themes.colourCode')).clear();

    await phone.getByRole('radio', { name: t('themes.tabs.font'), exact: true }).click();
    await box.stopService('api', 'SIGKILL');
    await phone.getByText(t('themes.sketchHint')).waitFor();
    await saveScreen(phone, 'offline');
  });
}
