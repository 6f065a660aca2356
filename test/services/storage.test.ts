import { cacheStorage } from '@/services/native/storage';

import { resetFileSystem } from '../fakes/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));

beforeEach(resetFileSystem);

test('a fresh install has no cache', async () => {
  expect(await cacheStorage.read()).toBeNull();
});

test('a write replaces the cache', async () => {
  await cacheStorage.write(Uint8Array.of(1, 2, 3));

  await cacheStorage.write(Uint8Array.of(4));

  expect(await cacheStorage.read()).toEqual(Uint8Array.of(4));
});

test('the cache can be removed twice', async () => {
  await cacheStorage.write(Uint8Array.of(1));

  await cacheStorage.remove();
  await cacheStorage.remove();

  expect(await cacheStorage.read()).toBeNull();
});
