import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { pressButton } from '../support/phone';
import { test } from '../support/site-fixtures';
import { openScreen, PHONE_VARIANTS, saveScreenshot } from './capture';

const RESTIC_TIMEOUT = { timeout: 120_000 };

for (const { name, options, t } of PHONE_VARIANTS) {
  const save = (page: Page, screen: string) => saveScreenshot(page, `site/${screen}-${name}`);
  const saveWithText = async (page: Page, text: string, screen: string) => {
    await page.getByText(text).last().waitFor(RESTIC_TIMEOUT);
    await save(page, screen);
  };

  test.describe(name, () => {
    test('cloud, TVs and health', async ({ box, openPhone, startRelay }) => {
      test.slow();
      const phone = await openPhone({ ...options, role: 'Admin', path: '/cloud' });
      await saveWithText(phone, t('site.cloud.emptyTitle'), 'cloud-empty');
      await phone.getByLabel(t('site.cloud.linkCode')).fill('tabuh-relay:eyJob3N0');
      await pressButton(phone, t('site.cloud.link'));
      await saveWithText(phone, t('site.errors.link_code_invalid'), 'cloud-error');
      await phone.getByLabel(t('site.cloud.linkCode')).fill(await startRelay());
      await pressButton(phone, t('site.cloud.link'));
      await saveWithText(phone, t('site.cloud.status.connected'), 'cloud-connected');

      await openScreen(phone, '/tvs');
      await saveWithText(phone, t('site.tvs.emptyTitle'), 'tvs-empty');
      await pressButton(phone, t('site.tvs.addFirst'));
      await phone.getByLabel(t('site.tvs.name')).fill('Ruang muslimat');
      await pressButton(phone, t('site.tvs.getCode'));
      await saveWithText(phone, t('site.tvs.pairSteps'), 'tvs-pairing');
      await pressButton(phone, t('common.done'));
      await saveWithText(phone, t('site.tvs.unpaired'), 'tvs');
      await pressButton(phone, /Ruang muslimat/);
      await saveWithText(phone, t('site.tvs.soundHint'), 'tvs-edit');

      await openScreen(phone, '/more');
      await phone.getByText(t('site.cloud.status.connected')).scrollIntoViewIfNeeded();
      await save(phone, 'settings');
      await openScreen(phone, '/box-health');
      await saveWithText(phone, t('site.health.about'), 'health');
      await phone.getByText('PostgreSQL').scrollIntoViewIfNeeded();
      await save(phone, 'health-details');
      await openScreen(phone, '/warning-mail');
      await saveWithText(phone, t('site.mail.hint'), 'mail');

      const isRestoreRequest = (url: URL) =>
        url.pathname === '/restore' && url.origin !== new URL(phone.url()).origin;
      await phone.route(isRestoreRequest, () => undefined);
      await openScreen(phone, '/restore');
      await saveScreenshot(phone, `site/restore-loading-${name}`, { isLoading: true });
      await phone.route(isRestoreRequest, (route) => route.abort());
      await openScreen(phone, '/restore');
      await saveWithText(phone, t('common.loadFailed'), 'restore-error');
      await openScreen(phone, '/backups');
      await saveWithText(phone, t('site.backups.never'), 'backups-empty');
      await phone.route('**/gateway/**', (route) => route.abort());
      await box.stopService('api', 'SIGKILL');
      await phone.reload();
      await saveWithText(phone, t('connection.offlineBanner'), 'backups-offline');
    });

    test.describe('with a worker', () => {
      test.use({ services: ['worker'] });

      test('backups and restore', async ({ openPhone, page }) => {
        test.slow();
        const phone = await openPhone({ ...options, role: 'Admin', path: '/backups' });
        await pressButton(phone, t('site.backups.backUpNow'));
        await saveWithText(phone, t('site.backups.runningMessage'), 'backups-running');
        await saveWithText(phone, t('site.backups.state.succeeded'), 'backups');
        await phone.getByText(t('site.backups.result.succeeded')).last().scrollIntoViewIfNeeded();
        await save(phone, 'backups-history');
        await openScreen(phone, '/');
        await saveWithText(phone, t('site.backups.noOffBoxBanner'), 'home-banner');

        await openScreen(phone, '/recovery-sheet');
        await save(phone, 'recovery');
        await pressButton(phone, t('site.recovery.show'));
        await saveWithText(phone, t('site.recovery.warning'), 'recovery-sheet');
        const download = phone.waitForEvent('download');
        await pressButton(phone, t('site.recovery.print'));
        await page.setViewportSize({ width: 673, height: 1002 });
        await page.setContent(await readFile(await (await download).path(), 'utf8'));
        await save(page, 'recovery-print');

        await openScreen(phone, '/restore');
        await phone.getByText(t('site.restore.otherBox'), { exact: true }).click();
        await pressButton(phone, t('site.restore.find'));
        await saveWithText(phone, t('site.restore.keyIncomplete'), 'restore-source');
        await phone.getByText(t('site.restore.thisBox'), { exact: true }).click();
        await pressButton(phone, t('site.restore.find'));
        await saveWithText(phone, t('site.restore.chooseHint'), 'restore-snapshots');
        await pressButton(phone, t('common.continue'));
        await saveWithText(phone, t('site.restore.preparingMessage'), 'restore-preparing');
        await saveWithText(phone, t('site.restore.effects'), 'restore-review');
        await pressButton(phone, t('site.restore.apply'));
        await pressButton(phone, t('site.restore.confirm'));
        await expect(phone.getByText(t('site.restore.done'))).toBeVisible(RESTIC_TIMEOUT);
        await save(phone, 'restore-done');
      });
    });
  });
}

test('follower pairing page', async ({ page, startFollower }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await page.goto((await startFollower()).pageUrl);
  await page.getByLabel('Code').fill('K7M4 Q9XD');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'site/follower-pairing');
});
