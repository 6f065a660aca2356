import Constants from 'expo-constants';
import nacl from 'tweetnacl';

import {
  MAX_CACHE_BYTES,
  MAX_PAGE_COUNT,
  restoreCache,
  startPersistingCache,
} from '@/lib/cache-persistence';
import { enrollDevice } from '@/lib/enrollment';
import { queryClient, SESSION_QUERY_KEY } from '@/lib/query-client';
import { installServices } from '@/services';
import type { CacheStorage } from '@/services/device';

import { createFakeAudioServices } from './fakes/audio';
import { BOX_ADDRESS, FakeBox } from './fakes/box';
import { createFakeBroadcastServices } from './fakes/broadcast';
import { createFakeDeviceServices } from './fakes/device';
import { createFakeDocumentServices } from './fakes/documents';
import { createFakeMediaServices } from './fakes/media';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.useFakeTimers();

let cacheStorage: CacheStorage;
let stopPersisting: () => void;

const joinBox = () => enrollDevice({ ...new FakeBox().session, token: 'token' }, BOX_ADDRESS);
const waitForWrite = () => jest.advanceTimersByTimeAsync(2_000);

async function storeData(name: string, data: unknown): Promise<void> {
  queryClient.setQueryData([name], data);
  await waitForWrite();
}

async function restartApp() {
  stopPersisting();
  queryClient.clear();
  await restoreCache();
  stopPersisting = startPersistingCache();
}

const listCachedNames = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0])
    .sort();

beforeEach(async () => {
  const services = {
    ...createFakeDeviceServices(new FakeBox()),
    ...createFakeDocumentServices(),
    ...createFakeMediaServices(),
    ...createFakeAudioServices(),
    ...createFakeBroadcastServices(),
  };
  cacheStorage = services.cacheStorage;
  installServices(services);
  await joinBox();
  stopPersisting = startPersistingCache();
  await waitForWrite();
});

afterEach(() => {
  stopPersisting();
  jest.restoreAllMocks();
});

test('text in any script survives a restart', async () => {
  await storeData('/cards', { text: 'سبحان الله 🕌' });

  await restartApp();

  expect(queryClient.getQueryData(['/cards'])).toEqual({ text: 'سبحان الله 🕌' });
});

test('a change encrypts only its own query, also after a restart', async () => {
  await storeData('/cards', { text: 'a'.repeat(10_000) });
  await restartApp();
  const secretbox = jest.spyOn(nacl, 'secretbox');

  await storeData('/tasks', { title: 'Sweep' });

  expect(secretbox).toHaveBeenCalledTimes(1);
  expect(secretbox.mock.lastCall?.[0].length).toBeLessThan(1_000);
});

test('a refetch that changes nothing writes nothing', async () => {
  await storeData('/tasks', { title: 'Sweep' });
  const write = jest.spyOn(cacheStorage, 'write');

  await storeData('/tasks', { title: 'Sweep' });

  expect(write).not.toHaveBeenCalled();
});

test('a query that opts out is not stored', async () => {
  const meta = { isPersisted: false };
  await queryClient.fetchQuery({ queryKey: ['/search'], queryFn: () => 'result', meta });
  await waitForWrite();

  await restartApp();

  expect(listCachedNames()).toEqual(SESSION_QUERY_KEY);
});

test('a query that was reset leaves the file', async () => {
  await storeData('/finance-entries', { amountSen: 100 });
  await queryClient.resetQueries({ queryKey: ['/finance-entries'] });
  await waitForWrite();

  await restartApp();

  expect(listCachedNames()).toEqual(SESSION_QUERY_KEY);
});

test('a full cache keeps the session and the newest queries', async () => {
  for (const name of ['/first', '/second', '/third']) {
    await storeData(name, 'a'.repeat(MAX_CACHE_BYTES * 0.4));
  }

  await restartApp();

  expect(listCachedNames()).toEqual(['/second', '/session', '/third']);
});

test('a long list keeps its first pages', async () => {
  const indexes = Array.from({ length: 20 }, (_, index) => index);
  await storeData('/change-log', { pages: indexes, pageParams: indexes });

  await restartApp();

  const expected = indexes.slice(0, MAX_PAGE_COUNT);
  expect(queryClient.getQueryData(['/change-log'])).toEqual({
    pages: expected,
    pageParams: expected,
  });
});

test('an interrupted write loses only the incomplete query', async () => {
  await storeData('/tasks', { title: 'Sweep' });
  await cacheStorage.write((await cacheStorage.read())!.slice(0, -10));

  await restartApp();

  expect(listCachedNames()).toEqual(SESSION_QUERY_KEY);
});

test('a file of another enrollment restores nothing', async () => {
  const content = await cacheStorage.read();
  await joinBox();
  await cacheStorage.write(content!);

  await restartApp();

  expect(listCachedNames()).toEqual([]);
});

test('a file of another app version restores nothing', async () => {
  jest.replaceProperty(Constants.expoConfig!, 'version', '1.1.0');

  await restartApp();

  expect(listCachedNames()).toEqual([]);
});

test('a failed write is retried at the next change', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(cacheStorage, 'write').mockRejectedValueOnce(new Error('No space left on device.'));
  await storeData('/tasks', { title: 'Sweep' });

  await storeData('/tasks', { title: 'Sweep' });
  await restartApp();

  expect(queryClient.getQueryData(['/tasks'])).toEqual({ title: 'Sweep' });
});
