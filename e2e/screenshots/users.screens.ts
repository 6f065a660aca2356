import type { Schemas } from '@core/api/types';

import { test } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { createScreenSaver, openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';
import { patchResponses } from './states';

const LONG_USER_NAME = 'Dato’ Seri Haji Wan Muhammad Badrulhisham bin Wan Abdurrahim';
const LONG_SITE_NAME = 'Masjid Jamek Sultan Abdul Halim Mu’adzam Shah Kampung Baharu';
const INACTIVE_DEVICE = { isInactive: true, lastSeen: '2025-03-14T06:20:00Z' };

test.use({ dataset: 'sample' });

for (const { name, options, t } of PHONE_VARIANTS) {
  const saveScreen = createScreenSaver('users', name);

  test(`users, phones and the change log, ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ ...options, role: 'Admin', path: '/users' });
    const saveSheet = async (sheet: string) => {
      await phone.getByRole('dialog').waitFor();
      await saveScreen(phone, sheet);
    };

    await pressButton(phone, t('common.add'));
    await pressButton(phone, t('users.addAndInvite'));
    await saveScreen(phone, 'new-invalid', t('common.required'));
    await phone.getByLabel(t('users.fields.displayName'), { exact: true }).fill(LONG_USER_NAME);
    await pressButton(phone, t('users.addAndInvite'));
    await saveSheet('invitation-long-name');
    await pressButton(phone, t('common.close'));

    await pressButton(phone, /Noraini/);
    await saveScreen(phone, 'edit', t('users.newCode'));
    await phone.getByText(t('users.newCode')).click();
    await saveSheet('invitation');
    await pressButton(phone, t('common.close'));
    await pressButton(phone, t('common.delete'));
    await saveSheet('delete');
    await phone.getByRole('dialog').getByText(t('common.delete'), { exact: true }).click();
    await phone.getByText(t('users.deleted')).waitFor();
    await phone.waitForURL('**/users');
    await openScreen(phone, '/users');
    await saveScreen(phone, 'list', LONG_USER_NAME);

    await openScreen(phone, '/devices');
    await saveScreen(phone, 'devices');
    await pressButton(phone, /Aiman/);
    await saveSheet('device');

    await patchResponses<{ items: Schemas['DeviceResponse'][] }>(phone, '/devices', (page) => ({
      ...page,
      items: page.items.map((device) =>
        /Aiman|Noraini/.test(device.user.displayName) ? { ...device, ...INACTIVE_DEVICE } : device,
      ),
    }));
    await openScreen(phone, '/devices');
    await saveScreen(phone, 'devices-inactive', t('devices.removeInactive'));
    await pressButton(phone, t('devices.removeInactive'));
    await saveSheet('devices-remove-inactive');

    await openScreen(phone, '/change-log');
    await saveScreenshot(phone, `users/change-log-${name}`);
    await phone.getByRole('button', { name: LONG_USER_NAME }).first().click();
    await saveSheet('change-details');
    await pressButton(phone, t('common.close'));
    await pressButton(phone, t('changes.filter'));
    await saveSheet('change-filters');
    await pressButton(phone, new RegExp(`^${t('changes.date')}`));
    await phone.getByTestId('date-time-input').fill('2020-01-01');
    await phone.getByRole('dialog').last().getByText(t('common.done')).click();
    await phone.getByTestId('date-time-input').waitFor({ state: 'hidden' });
    await pressButton(phone, t('common.done'));
    await phone.getByRole('dialog').waitFor({ state: 'detached' });
    await saveScreen(phone, 'change-log-empty', t('changes.emptyMessage'));

    await openScreen(phone, '/branding');
    await phone.getByLabel(t('content.branding.name')).fill(LONG_SITE_NAME);
    await pressButton(phone, t('common.save'));
    await phone.getByText(t('content.branding.saved')).waitFor();
    await saveScreenshot(phone, `users/saved-toast-${name}`);
    await openScreen(phone, '/');
    await saveScreen(phone, 'home-long-name', LONG_SITE_NAME);
  });
}
