import { postAnnouncement } from './support/announcements';
import { expect, test } from './support/fixtures';

test('markup in a title is shown as text', async ({ adminApi, openTv }) => {
  const title = '<script>document.body.remove()</script>';
  const tv = await openTv();

  await postAnnouncement(adminApi, { title, urgent: true });

  await expect(tv.getByRole('heading', { name: title })).toBeVisible();
});

test('an urgent announcement replaces the background of the slide', async ({
  adminApi,
  openTv,
}) => {
  const tv = await openTv();
  const locateBackground = (tone: string) => tv.locator(`[data-active][data-tone=${tone}]`);
  await expect(locateBackground('default')).toBeInViewport();

  await postAnnouncement(adminApi, { urgent: true });

  await expect(locateBackground('urgent')).toBeInViewport({ ratio: 1 });
  await expect(locateBackground('default')).not.toBeInViewport();
  await expect(locateBackground('death')).not.toBeInViewport();
});

test('the TV keeps its slide while the server is down and recovers afterwards', async ({
  box,
  adminApi,
  openTv,
}) => {
  await postAnnouncement(adminApi, { title: 'Sebelum', urgent: true });
  const tv = await openTv();
  await expect(tv.getByRole('heading', { name: 'Sebelum' })).toBeVisible();

  await box.stopService('api', 'SIGKILL');
  await expect(tv.getByRole('heading', { name: 'Sebelum' })).toBeVisible();
  await box.startService('api');
  await postAnnouncement(adminApi, { title: 'Selepas', urgent: true });

  await expect(tv.getByRole('heading', { name: 'Selepas' })).toBeVisible();
});
