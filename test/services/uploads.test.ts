import { pendingFiles, uploader } from '@/services/native/uploads';

import { addCachedFile, resetFileSystem, storedFiles, uploadTask } from '../fakes/expo-file-system';

const mockKeepAwakeTags = new Set();
const mockActivateKeepAwake = jest.fn();

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => mockActivateKeepAwake(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));

const RESPONSE = { status: 201, body: '{}' };

const pickVideo = () => ({
  uri: addCachedFile('video.mp4', '1234'),
  name: 'video.mp4',
  sizeBytes: 4,
});
const uploadVideo = (options = {}) =>
  uploader.upload({ url: 'http://127.0.0.1:1/media', headers: {}, file: pickVideo(), ...options });

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
  mockKeepAwakeTags.clear();
  mockActivateKeepAwake.mockImplementation(async (tag) => mockKeepAwakeTags.add(tag));
  uploadTask.uploadAsync.mockResolvedValue(RESPONSE);
});

test.each([
  [25, 100, 0.25],
  [0, 0, 0],
])('%i of %i bytes is the fraction %f', async (bytesSent, totalBytes, expected) => {
  const onProgress = jest.fn();
  uploadTask.uploadAsync.mockImplementation(async (options) =>
    options.onProgress({ bytesSent, totalBytes }),
  );

  await uploadVideo({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(expected);
});

test('the screen stays on until the last of two uploads ends', async () => {
  const slowTransfer = Promise.withResolvers();
  uploadTask.uploadAsync.mockReturnValueOnce(slowTransfer.promise);
  const slowUpload = uploadVideo();

  await uploadVideo();
  expect(mockKeepAwakeTags.size).toBe(1);

  slowTransfer.resolve(RESPONSE);
  await slowUpload;
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('a failed transfer releases the task and the screen', async () => {
  uploadTask.uploadAsync.mockRejectedValue(new Error('Broken pipe.'));

  await expect(uploadVideo()).rejects.toThrow('Broken pipe.');

  expect(uploadTask.release).toHaveBeenCalledTimes(1);
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('an upload succeeds when the screen cannot be kept on', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  mockActivateKeepAwake.mockRejectedValue(
    new Error('The current activity is no longer available.'),
  );

  expect(await uploadVideo()).toEqual(RESPONSE);
});

test('a pending file moves out of the cache, which the system may empty', async () => {
  await pendingFiles.save('first', pickVideo());

  const file = await pendingFiles.find('first');

  expect(file).toMatchObject({
    uri: expect.stringMatching(/^file:\/\/\/documents\//),
    sizeBytes: 4,
  });
  expect([...storedFiles.keys()]).toEqual([file?.uri]);
});

test('removing a pending file, even twice, keeps the others', async () => {
  await pendingFiles.save('first', pickVideo());
  await pendingFiles.save('second', pickVideo());

  await pendingFiles.remove('first');
  await pendingFiles.remove('first');

  expect(await pendingFiles.find('first')).toBeNull();
  expect(await pendingFiles.find('second')).not.toBeNull();
});

test('removing all pending files works with and without any', async () => {
  await pendingFiles.removeAll();
  await pendingFiles.save('first', pickVideo());

  await pendingFiles.removeAll();

  expect(storedFiles.size).toBe(0);
});
