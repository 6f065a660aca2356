/** Stores the query cache on the phone, encrypted, so that it is readable offline. */
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

import { decryptText, encryptText } from './crypto';
import { queryClient } from './query-client';

const getCacheKey = () => useSessionStore.getState().enrollment?.cacheKey;

const persistOptions: PersistQueryClientOptions = {
  queryClient,
  maxAge: Infinity,
  // A new app version may expect other response shapes.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isPersisted !== false,
  },
  persister: createAsyncStoragePersister({
    storage: {
      async getItem() {
        const [content, key] = [await getServices().cacheStorage.read(), getCacheKey()];
        return content && key ? decryptText(content, key) : null;
      },
      async setItem(_name, value) {
        const key = getCacheKey();
        if (key) await getServices().cacheStorage.write(encryptText(value, key));
      },
      removeItem: () => getServices().cacheStorage.remove(),
    },
  }),
};

export function restoreCache(): Promise<void> {
  return persistQueryClientRestore(persistOptions);
}

/** Returns a function that stops persisting. */
export function startPersistingCache(): () => void {
  return persistQueryClientSubscribe(persistOptions);
}
