import { expect, test } from './support/fixtures';
import { chooseFile, createImageFile, createVideoFile, setPhoneNetwork } from './support/media';
import { pressButton } from './support/phone';

test('acceptance 8: on mobile data, Upload video is disabled with the Wi-Fi message', async ({
  openPhone,
}) => {
  const storage = { 'preview.network': 'cellular' };
  const phone = await openPhone({ role: 'Media', path: '/videos', storage });
  const uploadButton = phone.getByRole('button', { name: 'Upload video' });

  await expect(phone.getByRole('button', { name: 'YouTube link' })).toBeEnabled();
  await expect(uploadButton).toBeDisabled();
  await expect(phone.getByText('Connect to the mosque’s Wi-Fi to upload a video.')).toBeVisible();

  await setPhoneNetwork(phone, 'wifi');
  await expect(uploadButton).toBeEnabled();
});

test('a portrait poster from the phone is shown whole on the TV', async ({ openPhone, openTv }) => {
  const phone = await openPhone({ role: 'Media', path: '/posters/new' });
  const tv = await openTv();

  await chooseFile(phone, 'Choose picture', createImageFile('600x900'));
  await phone.getByRole('button', { name: 'Change picture' }).waitFor();
  await phone.getByLabel('Poster name').fill('Iftar');
  await pressButton(phone, 'Show on the TV');

  const poster = tv.getByRole('img', { name: 'Iftar' });
  await expect(poster).toHaveJSProperty('naturalHeight', 900);
  await expect(poster).toHaveCSS('object-fit', 'contain');
});

test.describe('with the video worker', () => {
  test.use({ services: ['videoWorker'] });

  test('a queued video survives a restart, is transcoded and plays on the TV', async ({
    openPhone,
    openTv,
  }) => {
    const phone = await openPhone({ role: 'Media', path: '/videos' });
    await pressButton(phone, 'Upload video');
    await chooseFile(phone, 'Choose video', createVideoFile('mpeg4'));
    await setPhoneNetwork(phone, 'cellular');
    await pressButton(phone, 'Start upload');
    await expect(phone.getByText('Waiting for the mosque’s Wi-Fi')).toBeVisible();

    await phone.reload();
    await expect(phone.getByText('Waiting for the mosque’s Wi-Fi')).toBeVisible();
    await setPhoneNetwork(phone, 'wifi');

    await expect(phone.getByText('On the TV now · 1')).toBeVisible({ timeout: 60_000 });
    const video = (await openTv()).locator('video');
    await expect(video).toHaveJSProperty('videoWidth', 320);
    await expect(video).toHaveJSProperty('paused', false);
  });
});
