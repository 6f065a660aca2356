import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { CacheStorage, SecureStorage } from '../device';
import { removeIfExists } from './files';

// Readable by the background live check on a locked phone, and excluded from device backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  read: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const getCacheFile = () => new File(Paths.document, 'query-cache.bin');

export const cacheStorage: CacheStorage = {
  read: async () => (getCacheFile().exists ? getCacheFile().bytes() : null),
  write: async (content) => getCacheFile().write(content),
  remove: async () => removeIfExists(getCacheFile()),
};
