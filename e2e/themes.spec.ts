import { expect, test } from './support/fixtures';
import { pressButton } from './support/phone';
import { SMALL_WINDOW } from './support/tv-control';

const GREEN = 'rgb(6, 48, 31)';

test('a theme is previewed on the phone and reaches the TV only when applied', async ({
  openPhone,
  openTv,
}) => {
  const tv = await openTv(SMALL_WINDOW);
  const phone = await openPhone({ role: 'Media', path: '/themes' });
  const preview = phone.frameLocator('iframe').locator('[data-theme=songket]');

  await pressButton(phone, /Songket/);
  await phone.getByRole('radio', { name: 'Green' }).click();

  await expect(preview).toHaveCSS('background-color', GREEN);
  await expect(preview.getByRole('heading', { name: 'Selamat datang' })).toBeVisible();
  await expect(tv.locator('[data-theme=mihrab]')).toBeVisible();

  await pressButton(phone, 'Apply to the TV');

  await expect(tv.locator('[data-theme=songket]')).toHaveCSS('background-color', GREEN);
});
