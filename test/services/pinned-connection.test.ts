import { AppState } from 'react-native';

import { pinnedConnection } from '@/services/native/pinned-connection';

import { PinnedTunnel } from '../../modules/pinned-tunnel';

jest.mock('../../modules/pinned-tunnel', () => ({
  PinnedTunnel: { readFingerprint: jest.fn(), open: jest.fn() },
}));

const TARGET = { address: 'tabuh.local:8443', isLocal: true };

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test.each([
  ['192.168.1.20:8443', '192.168.1.20', 8443],
  ['[2001:db8::1]:20001', '2001:db8::1', 20001],
])('a tunnel to %s connects to host %s and port %i', async (address, host, port) => {
  jest.mocked(PinnedTunnel.open).mockResolvedValue(50123);

  const baseUrl = await pinnedConnection.openTunnel({ address, isLocal: false }, 'ab12');

  expect(PinnedTunnel.open).toHaveBeenCalledWith(host, port, false, 'ab12');
  expect(baseUrl).toBe('http://127.0.0.1:50123');
});

test('a failed probe of an active app is not repeated', async () => {
  jest.mocked(PinnedTunnel.readFingerprint).mockRejectedValue(new Error('Timed out.'));

  await expect(pinnedConnection.readFingerprint(TARGET)).rejects.toThrow('Timed out.');

  expect(PinnedTunnel.readFingerprint).toHaveBeenCalledTimes(1);
});

test('a probe that timed out behind the local network prompt is repeated after it', async () => {
  AppState.currentState = 'inactive';
  jest
    .mocked(PinnedTunnel.readFingerprint)
    .mockImplementation(async () =>
      AppState.currentState === 'active' ? 'ab12' : Promise.reject(new Error('Timed out.')),
    );
  const subscribed = Promise.withResolvers<(state: 'active') => void>();
  const subscription = { remove: jest.fn() };
  jest.mocked(AppState.addEventListener).mockImplementation((_name, listener) => {
    subscribed.resolve(listener as (state: 'active') => void);
    return subscription;
  });
  const probe = pinnedConnection.readFingerprint(TARGET);
  const emitAppState = await subscribed.promise;

  AppState.currentState = 'active';
  emitAppState('active');

  expect(await probe).toBe('ab12');
  expect(subscription.remove).toHaveBeenCalled();
});
