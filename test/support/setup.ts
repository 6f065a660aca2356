import { createHash, randomBytes, randomUUID } from 'node:crypto';

import AsyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';

const mockAsyncStorage = AsyncStorageMock;
const mockCrypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),
  getRandomBytes: (length: number) => Uint8Array.from(randomBytes(length)),
  randomUUID: () => randomUUID(),
};

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('expo-crypto', () => mockCrypto);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(jest.requireActual('react-native').Image, {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
    getCachePathAsync: async () => null,
  }),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('../fakes/FakeSwipeable'),
);
// An icon's glyph would otherwise count as part of its button's name.
jest.mock('@expo/vector-icons/Ionicons', () => ({
  __esModule: true,
  default: Object.assign(() => null, { font: {} }),
}));
jest.mock('socket.io-client', () => jest.requireActual('../fakes/socket'));
