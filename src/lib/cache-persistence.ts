/**
 * Stores the query cache on the phone, encrypted, so that it is readable offline.
 *
 * secretbox runs on the JavaScript thread, and Hermes has no JIT. So each query is a record that is
 * encrypted only when its data changes, and the file, which every start decrypts, is bounded.
 */
import { hashKey, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

import { joinRecords, splitRecords } from './cache-file';
import { decryptText, encryptText } from './crypto';
import { queryClient, SESSION_QUERY_KEY } from './query-client';

export const MAX_CACHE_BYTES = 1_000_000;
export const MAX_PAGE_COUNT = 4;
const WRITE_DELAY_MS = 1_000;

interface StoredQuery {
  /** Another version of the app may expect other response shapes. */
  appVersion?: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

// A refetch that changes nothing keeps the identity of data.
const encryptedQueries = new WeakMap<Query, { data: unknown; record: Uint8Array }>();

const getCacheKey = () => useSessionStore.getState().enrollment?.cacheKey;
const findQuery = (queryKey: QueryKey) => queryClient.getQueryCache().get(hashKey(queryKey));

function isPersisted({ state, meta }: Query): boolean {
  return state.data !== undefined && meta?.isPersisted !== false;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isPaged(data)) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function getRecord(query: Query, cacheKey: string): Uint8Array {
  const { data, dataUpdatedAt } = query.state;
  const encrypted = encryptedQueries.get(query);
  if (encrypted && encrypted.data === data) return encrypted.record;
  const stored: StoredQuery = {
    appVersion: Constants.expoConfig?.version,
    queryKey: query.queryKey,
    data: limitPages(data),
    updatedAt: dataUpdatedAt,
  };
  const record = encryptText(JSON.stringify(stored), cacheKey);
  encryptedQueries.set(query, { data, record });
  return record;
}

/** Returns the records that fit: the session, which every screen needs, and then the newest. */
function selectRecords(cacheKey: string): Uint8Array[] {
  const sessionQuery = findQuery(SESSION_QUERY_KEY);
  const getRank = (query: Query) => (query === sessionQuery ? Infinity : query.state.dataUpdatedAt);
  const queries = queryClient.getQueryCache().getAll().filter(isPersisted);
  const records: Uint8Array[] = [];
  let freeBytes = MAX_CACHE_BYTES;
  for (const query of queries.sort((first, second) => getRank(second) - getRank(first))) {
    const record = getRecord(query, cacheKey);
    if (record.length > freeBytes) continue;
    records.push(record);
    freeBytes -= record.length;
  }
  return records;
}

/** Skips a record that is damaged, or that another key or app version wrote. */
export async function restoreCache(): Promise<void> {
  const cacheKey = getCacheKey();
  const content = await getServices().cacheStorage.read();
  if (!cacheKey || !content) return;
  for (const record of splitRecords(content)) {
    const stored: StoredQuery | null = JSON.parse(decryptText(record, cacheKey) ?? 'null');
    if (!stored || stored.appVersion !== Constants.expoConfig?.version) continue;
    const { queryKey, updatedAt } = stored;
    const data = queryClient.setQueryData(queryKey, stored.data, { updatedAt });
    const query = findQuery(queryKey);
    if (query) encryptedQueries.set(query, { data, record });
  }
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await getServices().cacheStorage.remove();
}

/** Returns a function that stops persisting. */
export function startPersistingCache(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writtenRecords = new Set<Uint8Array>();

  async function writeCache(): Promise<void> {
    const cacheKey = getCacheKey();
    if (!cacheKey) return;
    const records = selectRecords(cacheKey);
    const isUnchanged =
      records.length === writtenRecords.size &&
      records.every((record) => writtenRecords.has(record));
    if (isUnchanged) return;
    await getServices().cacheStorage.write(joinRecords(records));
    writtenRecords = new Set(records);
  }

  function scheduleWrite(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      // The app works without the cache, as on a full phone, and the next change tries again.
      writeCache().catch(console.warn);
    }, WRITE_DELAY_MS);
  }

  scheduleWrite();
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') scheduleWrite();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
