import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { eraseEnrollment } from '@/lib/enrollment';
import { MAX_ATTEMPT_COUNT, RETRY_DELAY_MS } from '@/lib/video-queue';
import { useVideoQueue } from '@/stores/video-queue';

import { FakeBox, type JsonObject, refuse } from './fakes/box';
import { buildLocalFile, stallUpload } from './fakes/media';
import { closeApp, type FakeServices, fillField, pressButton, renderApp } from './support/render';

const LINK = { url: 'https://www.youtube.com/watch?v=aB3_dE6-gH9', youtubeId: 'aB3_dE6-gH9' };

function createBox(videos: JsonObject[] = [], role: 'Media' | 'Committee' = 'Media') {
  const box = new FakeBox(role);
  box.addRoute('get', '/media-capacity', () => ({ availableBytes: 1e10 }));
  box.addRoute('post', '/media', ({ query }) => ({ id: query.id }));
  return { box, rows: box.addCollection('/videos', videos) };
}

async function queueVideo(): Promise<void> {
  await pressButton('Upload video');
  await pressButton('Choose video');
  await screen.findByText('Change video');
  await pressButton('Start upload');
}

async function startStalledUpload(box: FakeBox): Promise<FakeServices> {
  const services = await renderApp(box, '/videos');
  services.uploader.upload.mockImplementationOnce(stallUpload);
  await queueVideo();
  await screen.findByText(/50% of/);
  return services;
}

async function setWifi({ network }: FakeServices, isOnWifi: boolean): Promise<void> {
  network.isOnWifi.mockResolvedValue(isOnWifi);
  await act(async () => network.subscribe.mock.calls.forEach(([listener]) => listener()));
}

function getFirstUploadSignal({ uploader }: FakeServices) {
  return uploader.upload.mock.calls[0]?.[0].signal;
}

beforeEach(() => useVideoQueue.setState({ videos: [] }));

describe('upload queue', () => {
  test('an uploaded video is created muted, and its copy leaves the phone', async () => {
    const { box, rows } = createBox();
    const { pendingFiles } = await renderApp(box, '/videos');

    await queueVideo();

    await waitFor(() => expect(rows).toMatchObject([{ source: 'upload', soundEnabled: false }]));
    await waitFor(async () =>
      expect(await pendingFiles.find(String(rows[0]?.mediaKey))).toBeNull(),
    );
  });

  test('leaving Wi-Fi stops the transfer', async () => {
    const services = await startStalledUpload(createBox().box);

    await setWifi(services, false);

    expect(await screen.findByText('Waiting for the mosque’s Wi-Fi')).toBeOnTheScreen();
    expect(getFirstUploadSignal(services)?.aborted).toBe(true);
  });

  test('the upload starts again when Wi-Fi returns', async () => {
    const { box, rows } = createBox();
    const services = await startStalledUpload(box);
    await setWifi(services, false);

    await setWifi(services, true);

    await waitFor(() => expect(rows).toHaveLength(1));
  });

  test('the upload starts again after a restart', async () => {
    const { box, rows } = createBox();
    const services = await startStalledUpload(box);
    await closeApp();
    // Clearing the store's memory also overwrites its stored copy.
    const storedQueue = String(await AsyncStorage.getItem('video-queue'));
    useVideoQueue.setState({ videos: [] });
    await AsyncStorage.setItem('video-queue', storedQueue);

    await renderApp(box, '/videos', { services, enrolls: false });

    await waitFor(() => expect(rows).toHaveLength(1));
  });

  test('repeated transfer errors mark the upload as failed', async () => {
    const { uploader } = await renderApp(createBox().box, '/videos');
    uploader.upload.mockRejectedValue(new Error('Connection reset'));
    await queueVideo();

    await act(() => jest.advanceTimersByTimeAsync(MAX_ATTEMPT_COUNT * RETRY_DELAY_MS));

    expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
    expect(uploader.upload).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
  });

  test('a retry does not transfer a file that has already arrived', async () => {
    const { box } = createBox();
    box.addRoute('post', '/videos', () => refuse('service_unavailable'));
    const { uploader } = await renderApp(box, '/videos');
    await queueVideo();
    await screen.findByText('Upload failed');
    const rows = box.addCollection('/videos');

    await pressButton('Try again');

    await waitFor(() => expect(rows).toHaveLength(1));
    expect(uploader.upload).toHaveBeenCalledTimes(1);
  });

  test('a full box is reported before the transfer', async () => {
    const { box } = createBox();
    box.addRoute('get', '/media-capacity', () => ({ availableBytes: 0 }));
    const { uploader } = await renderApp(box, '/videos');

    await queueVideo();

    expect(await screen.findByText(/full/)).toBeOnTheScreen();
    expect(uploader.upload).not.toHaveBeenCalled();
  });

  test('cancelling stops the transfer and removes the video', async () => {
    const services = await startStalledUpload(createBox().box);

    await pressButton('Cancel upload');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Add first video')).toBeOnTheScreen();
    expect(getFirstUploadSignal(services)?.aborted).toBe(true);
  });

  test('leaving the site empties the queue', async () => {
    await startStalledUpload(createBox().box);

    await act(() => eraseEnrollment());

    expect(useVideoQueue.getState().videos).toEqual([]);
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

  test('a private video is not saved', async () => {
    const { box, rows } = createBox();
    box.addRoute('get', '/video-link', () => refuse('video_unavailable'));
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
