import { screen, waitFor } from '@testing-library/react-native';

import { FakeBox, type JsonObject, refuseRequest } from './fakes/box';
import { buildLocalFile, stallUpload } from './fakes/media';
import { fillField, pressButton, renderApp } from './support/render';

const LINK = { url: 'https://www.youtube.com/watch?v=aB3_dE6-gH9', youtubeId: 'aB3_dE6-gH9' };

function createBox(videos: JsonObject[] = [], role: 'Media' | 'Committee' = 'Media') {
  const box = new FakeBox(role);
  box.addRoute('get', '/media-capacity', () => ({ availableBytes: 1e10 }));
  box.addRoute('post', '/media', ({ query }) => ({ id: query.id }));
  return { box, rows: box.addCollection('/videos', videos) };
}

describe('uploads', () => {
  async function queueVideo(): Promise<void> {
    await pressButton('Upload video');
    await pressButton('Choose video');
    await screen.findByText('Change video');
    await pressButton('Start upload');
  }

  test('a transfer shows its progress until it is cancelled', async () => {
    const { uploader } = await renderApp(createBox().box, '/videos');
    uploader.upload.mockImplementation(stallUpload);
    await queueVideo();
    await screen.findByText(/50% of/);

    await pressButton('Cancel upload');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Add first video')).toBeOnTheScreen();
  });

  test('a failed upload shows its reason and can be retried', async () => {
    const { box, rows } = createBox();
    const { uploader } = await renderApp(box, '/videos');
    uploader.upload.mockResolvedValueOnce({ status: 507, body: '{"code": "disk_full"}' });
    await queueVideo();
    await screen.findByText(/out of space/);

    await pressButton('Try again');

    await waitFor(() => expect(rows).toMatchObject([{ source: 'upload', soundEnabled: false }]));
  });

  test('a video over 2 GB is refused when it is chosen', async () => {
    const { filePicker } = await renderApp(createBox().box, '/videos/upload');
    filePicker.pickVideo.mockResolvedValue(buildLocalFile('long.mp4', 2_200_000_000));

    await pressButton('Choose video');

    expect(await screen.findByText(/This video is over 2 GB/)).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a valid link shows its preview and title', async () => {
    const { box } = createBox();
    box.addRoute('get', '/video-link', () => ({ ...LINK, title: 'Tazkirah' }));
    await renderApp(box, '/videos/link');

    await fillField('Link', LINK.url);

    expect((await screen.findByTestId('web-frame')).props.uri).toContain(LINK.youtubeId);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tazkirah');
  });

  test("an unverified link does not keep the previous link's title", async () => {
    const { box } = createBox();
    box.addRoute('get', '/video-link', ({ query }) => ({
      ...LINK,
      title: query.url === LINK.url ? 'Tazkirah' : null,
    }));
    await renderApp(box, '/videos/link');
    await fillField('Link', LINK.url);
    await screen.findByDisplayValue('Tazkirah');

    await fillField('Link', 'youtu.be/zY9_xW8-vU7');

    await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
  });

  test('a private video is not saved', async () => {
    const { box, rows } = createBox();
    box.addRoute('get', '/video-link', () => refuseRequest('video_unavailable'));
    await renderApp(box, '/videos/link');

    await fillField('Link', LINK.url);
    await pressButton('Save');

    expect(await screen.findAllByText(/This video is private/)).not.toHaveLength(0);
    expect(rows).toEqual([]);
  });
});

test('a failed conversion can be retried', async () => {
  const video = {
    id: 'first',
    title: 'Raya',
    source: 'upload',
    status: 'failed',
    failure: 'diskFull',
  };
  const { box, rows } = createBox([video]);
  box.addRoute('post', '/videos/{id}/retry', () =>
    Object.assign(rows[0] ?? {}, { status: 'pending', failure: null }),
  );
  await renderApp(box, '/videos/first');

  await pressButton('Try again');

  expect(await screen.findByText('The TV box is preparing it…')).toBeOnTheScreen();
});

test('the Committee has no button to add a video', async () => {
  await renderApp(createBox([], 'Committee').box, '/videos');

  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  expect(screen.queryByText('Upload video')).toBeNull();
});
