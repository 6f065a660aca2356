import { expect, test } from './support/fixtures';

test.use({ dataset: 'empty' });

test("the TV's address and QR code follow a change of the box's address", async ({
  box,
  openTv,
}) => {
  const tv = await openTv();
  const qrCode = tv.locator('svg[width="480"]');
  await expect(tv.getByText(box.address)).toBeVisible();
  const previousQrCode = await qrCode.innerHTML();

  await box.stopService('api', 'SIGKILL');
  box.environment.TABUH_ADVERTISED_HOST = '127.0.0.2';
  await box.startService('api');

  await expect(tv.getByText(`127.0.0.2:${box.port}`)).toBeVisible();
  expect(await qrCode.innerHTML()).not.toBe(previousQrCode);
});

test('the page forbids preview capture while a join code is on screen', async ({ openTv }) => {
  const tv = await openTv();

  await expect(tv.getByText('Kod sertai', { exact: true })).toBeVisible();

  await expect(tv.locator('html')).toHaveAttribute('data-capturable', 'false');
});
