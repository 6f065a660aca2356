import { TextInput } from 'react-native';

import type { DeviceServices } from '@/services/device';

import type { FakeBox } from './box';

export function createFakeDeviceServices(box: FakeBox) {
  const secrets = new Map<string, string>();
  let cache: Uint8Array | null = null;
  return {
    secureStorage: {
      read: async (key: string) => secrets.get(key) ?? null,
      write: async (key: string, value: string) => void secrets.set(key, value),
      remove: async (key: string) => void secrets.delete(key),
    },
    cacheStorage: {
      read: async () => cache,
      write: async (content: Uint8Array) => void (cache = content),
      remove: async () => void (cache = null),
    },
    biometrics: {
      isAvailable: jest.fn(async (): Promise<boolean> => false),
      authenticate: jest.fn(async (): Promise<boolean> => false),
    },
    network: {
      isOnWifi: jest.fn(async (): Promise<boolean> => true),
      subscribe: jest.fn((_listener: () => void) => () => {}),
    },
    pinnedConnection: {
      readFingerprint: jest.fn(async (_target: { address: string }) => {
        if (!box.isReachable) throw new Error('The fake box is unreachable.');
        return box.fingerprint;
      }),
      openTunnel: jest.fn(async () => 'http://127.0.0.1:1'),
    },
    scanner: {
      requestPermission: jest.fn(async (): Promise<boolean> => true),
      View: ({ onScan }) => <TextInput testID="scanner" onChangeText={onScan} />,
    },
    DateTimePicker: ({ onConfirm }) => (
      <TextInput testID="date-time-picker" onChangeText={onConfirm} />
    ),
    messageSharing: { shareMessage: jest.fn(async (_message: string, _image?: string) => {}) },
    layoutDirection: { apply: jest.fn(async () => {}) },
  } satisfies DeviceServices;
}
