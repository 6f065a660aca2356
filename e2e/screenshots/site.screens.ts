import { readFile } from 'node:fs/promises';

import type { Schemas } from '@core/api/types';

import { pressButton } from '../support/phone';
import { test } from '../support/site-fixtures';
import {
  createScreenSaver,
  openScreen,
  PHONE_VARIANTS,
  saveLoadingAndError,
  saveScreenshot,
} from './capture';
import { patchResponses } from './states';

const FAILED_RESTORE: Partial<Schemas['RestoreResponse']> = {
  state: 'failed',
  errorCode: 'backup_damaged',
};

function markBackupsFailed(status: Schemas['BackupStatus']): Schemas['BackupStatus'] {
  return {
    ...status,
    recentBackups: status.recentBackups.map((backup) => ({ ...backup, state: 'failed' })),
    locations: status.locations.map((location) => ({
      ...location,
      errorCode: 'backup_location_full',
    })),
  };
}

for (const variant of PHONE_VARIANTS) {
  const { name, options, t } = variant;
  const saveScreen = createScreenSaver('site', name);

  test.describe(name, () => {
    test('cloud, TVs and health', async ({ box, openPhone, startRelay }) => {
      test.slow();
      const phone = await openPhone({ ...options, role: 'Admin', path: '/cloud' });
      await saveScreen(phone, 'cloud-empty', t('site.cloud.emptyTitle'));
      await phone.getByLabel(t('site.cloud.linkCode')).fill('tabuh-relay:eyJob3N0');
      await pressButton(phone, t('site.cloud.link'));
      await saveScreen(phone, 'cloud-error', t('site.errors.link_code_invalid'));
      await phone.getByLabel(t('site.cloud.linkCode')).fill(await startRelay());
      await pressButton(phone, t('site.cloud.link'));
      await saveScreen(phone, 'cloud-connected', t('site.cloud.status.connected'));

      await openScreen(phone, '/tvs');
      await saveScreen(phone, 'tvs-empty', t('site.tvs.emptyTitle'));
      await pressButton(phone, t('site.tvs.addFirst'));
      await phone.getByLabel(t('site.tvs.name')).fill('Ruang muslimat');
      await saveScreen(phone, 'tvs-new');
      await pressButton(phone, t('site.tvs.getCode'));
      await saveScreen(phone, 'tvs-pairing', t('site.tvs.pairSteps'));
      await pressButton(phone, t('common.done'));
      await phone.getByRole('dialog').waitFor({ state: 'detached' });
      await saveScreen(phone, 'tvs', t('site.tvs.unpaired'));
      await pressButton(phone, /Ruang muslimat/);
      await saveScreen(phone, 'tvs-edit', t('site.tvs.soundHint'));

      await openScreen(phone, '/box-health');
      await saveScreen(phone, 'health', t('site.health.about'));
      await openScreen(phone, '/warning-mail');
      await saveScreen(phone, 'mail', t('site.mail.hint'));

      await saveLoadingAndError(phone, variant, {
        name: 'site/restore',
        path: '/restore',
        apiPath: '/restore',
      });
      await patchResponses(phone, '/restore', () => ({ restore: FAILED_RESTORE }));
      await openScreen(phone, '/restore');
      await saveScreen(phone, 'restore-failed', t('site.restore.failedTitle'));

      await patchResponses<Schemas['CloudStatus']>(phone, '/cloud-link', ({ link }) => ({
        link: link && { ...link, status: 'failed', errorCode: 'relay_unreachable' },
      }));
      await openScreen(phone, '/cloud');
      await saveScreen(phone, 'cloud-failed', t('site.cloud.status.failed'));

      await openScreen(phone, '/backups');
      await saveScreen(phone, 'backups-empty', t('site.backups.never'));
      await phone.route('**/gateway/**', (route) => route.abort());
      await box.stopService('api', 'SIGKILL');
      await phone.reload();
      await saveScreen(phone, 'backups-offline', t('connection.offlineBanner'));
    });

    test.describe('with a worker', () => {
      test.use({ services: ['worker'] });

      test('backups and restore', async ({ openPhone, page }) => {
        test.slow();
        const phone = await openPhone({ ...options, role: 'Admin', path: '/backups' });
        await pressButton(phone, t('site.backups.backUpNow'));
        await saveScreen(phone, 'backups-running', t('site.backups.runningMessage'));
        await saveScreen(phone, 'backups', t('site.backups.state.succeeded'));
        await openScreen(phone, '/');
        await saveScreen(phone, 'home-banner', t('site.backups.noOffBoxBanner'));

        await patchResponses(phone, '/backups', markBackupsFailed);
        await openScreen(phone, '/backups');
        await saveScreen(phone, 'backups-failed', t('site.backups.state.failed'));

        await openScreen(phone, '/recovery-sheet');
        await saveScreen(phone, 'recovery');
        await pressButton(phone, t('site.recovery.show'));
        await saveScreen(phone, 'recovery-sheet', t('site.recovery.warning'));
        const download = phone.waitForEvent('download');
        await pressButton(phone, t('site.recovery.print'));
        await page.setViewportSize({ width: 673, height: 1002 });
        await page.setContent(await readFile(await (await download).path(), 'utf8'));
        await saveScreen(page, 'recovery-print');

        await openScreen(phone, '/restore');
        await phone.getByText(t('site.restore.otherBox'), { exact: true }).click();
        await pressButton(phone, t('site.restore.find'));
        await saveScreen(phone, 'restore-source', t('site.restore.keyIncomplete'));
        await phone.getByText(t('site.restore.thisBox'), { exact: true }).click();
        await pressButton(phone, t('site.restore.find'));
        await saveScreen(phone, 'restore-snapshots', t('site.restore.chooseHint'));
        await pressButton(phone, t('common.continue'));
        await saveScreen(phone, 'restore-preparing', t('site.restore.preparingMessage'));
        await saveScreen(phone, 'restore-review', t('site.restore.effects'));
        await pressButton(phone, t('site.restore.apply'));
        await saveScreenshot(phone, `site/restore-confirm-${name}`);
        await pressButton(phone, t('site.restore.confirm'));
        await saveScreen(phone, 'restore-done', t('site.restore.done'));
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
