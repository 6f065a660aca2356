import { createBoxApi } from '../dev/box/api';
import { postAnnouncement } from './support/announcements';
import { expect, test } from './support/fixtures';
import { pressButton, swipeLeft } from './support/phone';

test.describe('with the kiosk running', () => {
  test.use({ services: ['kiosk'] });

  test('acceptance 2: an urgent announcement leads the list and is highlighted in the preview', async ({
    adminApi,
    openPhone,
  }) => {
    await postAnnouncement(adminApi, { title: 'Gotong-royong' });
    const phone = await openPhone({ role: 'Media' });

    await pressButton(phone, 'New announcement');
    await phone.getByLabel('Title').fill('Air terputus');
    await phone.getByRole('switch', { name: 'Urgent' }).click();
    await pressButton(phone, 'Show on the TV');

    const preview = phone.getByAltText('TV picture: Air terputus');
    await expect(preview).toBeVisible({ timeout: 60_000 });
    await expect.poll(() => preview.evaluate(measureRedFraction)).toBeGreaterThan(0.1);
    await pressButton(phone, /Announcements\s*Showing now$/);
    await expect(phone.getByRole('button', { name: /Until/ })).toHaveText([
      /Urgent.*Air terputus/,
      /Gotong-royong/,
    ]);
  });
});

/** Runs in the page. Returns the share of an image's pixels that are strongly red. */
async function measureRedFraction(image: HTMLImageElement): Promise<number> {
  await image.decode();
  const context = new OffscreenCanvas(64, 36).getContext('2d')!;
  context.drawImage(image, 0, 0, 64, 36);
  const pixels = new Uint32Array(context.getImageData(0, 0, 64, 36).data.buffer);
  return (
    pixels.filter((pixel) => (pixel & 0xff) > 110 && ((pixel >> 8) & 0xff) < 60).length /
    pixels.length
  );
}

test('an announcement is deleted by swiping and restored by undo', async ({
  adminApi,
  openPhone,
}) => {
  await postAnnouncement(adminApi, { title: 'Gotong-royong' });
  const phone = await openPhone({ role: 'Media', path: '/announcements' });
  const row = phone.getByRole('button', { name: /Gotong-royong/ });

  await swipeLeft(row);
  await phone.getByTestId('swipe-delete').click();
  await expect(row).toHaveCount(0);
  await pressButton(phone, 'Undo');

  await expect(row).toBeVisible();
});

test('acceptance 12: Arabic mirrors the app and leaves the TV language unchanged', async ({
  box,
  openPhone,
  openTv,
}) => {
  const tv = await openTv();
  const phone = await openPhone({ role: 'Admin', path: '/more' });

  await pressButton(phone, /App language/);
  await phone.getByRole('radio', { name: 'العربية' }).click();

  const getTabX = async (name: string) => (await phone.getByRole('tab', { name }).boundingBox())!.x;
  expect(await getTabX('الرئيسية')).toBeGreaterThan(await getTabX('المزيد'));
  expect((await createBoxApi(box, 'Display').get('/display/box')).tvLang).toBe('ms');
  await expect(tv.locator('[dir=ltr][lang=ms]').first()).toBeVisible();
});
