import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import {
  enqueueVideo,
  MAX_ATTEMPT_COUNT,
  removeQueuedVideo,
  RETRY_DELAY_MS,
  retryQueuedVideo,
  startVideoQueue,
} from '@/lib/video-queue';
import { installServices, type Services } from '@/services';
import { useConnectionStore } from '@/stores/connection';
import { type Enrollment, useSessionStore } from '@/stores/session';
import { useVideoQueue } from '@/stores/video-queue';

import { FakeBox, refuseRequest } from './fakes/box';
import { createFakeDeviceServices } from './fakes/device';
import { buildLocalFile, createFakeMediaServices, stallUpload } from './fakes/media';

// A failed request would otherwise start a search for the box.
jest.mock('@/lib/connection', () => ({ connectToBox: jest.fn() }));

let stopQueue: () => void;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listQueuedVideos = () => useVideoQueue.getState().videos;

async function startQueue() {
  const box = new FakeBox('Media');
  box.addRoute('get', '/media-capacity', () => ({ availableBytes: 1e10 }));
  box.addRoute('post', '/media', ({ query }) => ({ id: query.id }));
  const services = { ...createFakeDeviceServices(box), ...createFakeMediaServices() };
  installServices(services as unknown as Services);
  axios.defaults.adapter = box.adapter;
  useSessionStore.setState({ enrollment: { token: 'token' } as Enrollment });
  useConnectionStore.setState({ status: 'local', baseUrl: 'http://127.0.0.1:1' });
  stopQueue = startVideoQueue();
  await flushPromises();

  async function setWifi(isOnWifi: boolean): Promise<void> {
    services.network.isOnWifi.mockResolvedValue(isOnWifi);
    services.network.subscribe.mock.calls.forEach(([listener]) => listener());
    await flushPromises();
  }

  const { uploader, pendingFiles } = services;
  return {
    box,
    rows: box.addCollection('/videos'),
    upload: uploader.upload,
    pendingFiles,
    setWifi,
  };
}

async function addVideo(title = 'Raya'): Promise<string> {
  await enqueueVideo(buildLocalFile('video.mp4'), { title, soundEnabled: false, active: true });
  const id = String(listQueuedVideos().at(-1)?.id);
  await flushPromises();
  return id;
}

async function startStalledUpload() {
  const queue = await startQueue();
  queue.upload.mockImplementationOnce(stallUpload);
  const id = await addVideo();
  return { ...queue, id, signal: queue.upload.mock.calls[0]?.[0].signal };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  stopQueue();
  useVideoQueue.setState({ videos: [] });
});

test('an uploaded video is created, and its copy leaves the phone', async () => {
  const { rows, pendingFiles } = await startQueue();

  const id = await addVideo();

  expect(rows).toMatchObject([{ title: 'Raya', source: 'upload', mediaKey: id }]);
  expect(await pendingFiles.find(id)).toBeNull();
});

test('a second video waits for the first', async () => {
  const { upload } = await startStalledUpload();

  await addVideo('Second');

  expect(upload).toHaveBeenCalledTimes(1);
});

test('nothing is sent through the cloud, even on Wi-Fi', async () => {
  const { upload } = await startQueue();
  useConnectionStore.setState({ status: 'cloud' });
  await flushPromises();

  await addVideo();

  expect(upload).not.toHaveBeenCalled();
});

test('leaving Wi-Fi stops the transfer without failing the video', async () => {
  const { setWifi, signal } = await startStalledUpload();

  await setWifi(false);

  expect(signal?.aborted).toBe(true);
  expect(listQueuedVideos()).toMatchObject([{ errorCode: null }]);
});

test('the upload starts again when Wi-Fi returns', async () => {
  const { setWifi, rows } = await startStalledUpload();
  await setWifi(false);

  await setWifi(true);

  expect(rows).toHaveLength(1);
});

test('the upload starts again after a restart', async () => {
  const { rows } = await startStalledUpload();
  stopQueue();
  // Clearing the store's memory also overwrites its stored copy.
  const storedQueue = String(await AsyncStorage.getItem('video-queue'));
  useVideoQueue.setState({ videos: [] });
  await AsyncStorage.setItem('video-queue', storedQueue);

  stopQueue = startVideoQueue();
  await flushPromises();

  expect(rows).toHaveLength(1);
});

test('repeated transfer errors mark the video as failed', async () => {
  const { upload } = await startQueue();
  upload.mockRejectedValue(new Error('Connection reset'));
  await addVideo();

  await jest.advanceTimersByTimeAsync(10 * RETRY_DELAY_MS);

  expect(listQueuedVideos()).toMatchObject([{ errorCode: 'unreachable' }]);
  expect(upload).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
});

test('a refused video does not block the next one', async () => {
  const { upload, rows } = await startQueue();
  upload.mockResolvedValueOnce({ status: 415, body: '{"code": "unsupported_video"}' });

  await addVideo('Damaged');
  await addVideo('Intact');

  expect(rows).toMatchObject([{ title: 'Intact' }]);
  expect(listQueuedVideos()).toMatchObject([{ title: 'Damaged', errorCode: 'unsupported_video' }]);
});

test.each([
  ['service_unavailable', 1],
  ['media_missing', 2],
] as const)('after %s, a retry makes %d transfers in total', async (errorCode, transferCount) => {
  const { box, upload } = await startQueue();
  box.addRoute('post', '/videos', () => refuseRequest(errorCode));
  const id = await addVideo();
  const rows = box.addCollection('/videos');

  retryQueuedVideo(id);
  await flushPromises();

  expect(rows).toHaveLength(1);
  expect(upload).toHaveBeenCalledTimes(transferCount);
});

test('a full box is reported before the transfer', async () => {
  const { box, upload } = await startQueue();
  box.addRoute('get', '/media-capacity', () => ({ availableBytes: 0 }));

  await addVideo();

  expect(listQueuedVideos()).toMatchObject([{ errorCode: 'disk_full' }]);
  expect(upload).not.toHaveBeenCalled();
});

test('removing a video stops its transfer', async () => {
  const { id, signal } = await startStalledUpload();

  await removeQueuedVideo(id);

  expect(signal?.aborted).toBe(true);
});

test('leaving the site empties the queue and removes its files', async () => {
  const { id, pendingFiles } = await startStalledUpload();

  useSessionStore.setState({ enrollment: null });

  expect(listQueuedVideos()).toEqual([]);
  expect(await pendingFiles.find(id)).toBeNull();
});
