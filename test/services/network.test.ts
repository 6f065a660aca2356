import { addNetworkStateListener, type NetworkState, type NetworkStateType } from 'expo-network';

import { network } from '@/services/native/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'CELLULAR' }),
}));
jest.mock('../../modules/pinned-tunnel', () => ({ PinnedTunnel: { hasWifi: async () => true } }));

const listeners = new Set<(state: NetworkState) => void>();
jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

function emitTypes(...types: `${NetworkStateType}`[]): void {
  for (const type of types) listeners.forEach((listener) => listener({ type } as NetworkState));
}

test('Wi-Fi without internet counts while mobile data is the default network', async () => {
  expect(await network.isOnWifi()).toBe(true);
});

test('only a change of the network type is reported', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  emitTypes('WIFI', 'WIFI', 'WIFI', 'CELLULAR', 'CELLULAR', 'WIFI');

  expect(listener).toHaveBeenCalledTimes(3);
});

test('a removed listener is not called', () => {
  const listener = jest.fn();
  network.subscribe(listener)();

  emitTypes('WIFI');

  expect(listener).not.toHaveBeenCalled();
});
