import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { maintainConnection } from './connection';

function startConnection() {
  const network = { isUp: true };
  let bytesReceived = 0;
  const peer = {
    createOffer: async () => ({ sdp: 'offer' }),
    setLocalDescription: vi.fn(),
    setRemoteDescription: vi.fn(),
    close: vi.fn(),
    getStats: async () => [{ type: 'transport', bytesReceived: (bytesReceived += +network.isUp) }],
  };
  const exchangeSdp = vi.fn(async () => 'answer');
  const close = maintainConnection({
    createPeer: async () => peer as unknown as RTCPeerConnection,
    exchangeSdp,
    onStats: vi.fn(),
    onDisconnect: vi.fn(),
  });
  return { network, peer, exchangeSdp, close };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a healthy connection is negotiated once', async () => {
  const { exchangeSdp } = startConnection();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(exchangeSdp).toHaveBeenCalledTimes(1);
});

test('a connection that goes silent is negotiated again', async () => {
  const { network, exchangeSdp } = startConnection();
  await vi.advanceTimersByTimeAsync(2000);

  network.isUp = false;
  await vi.advanceTimersByTimeAsync(6000);

  expect(exchangeSdp).toHaveBeenCalledTimes(2);
});

test('a refused offer is sent again', async () => {
  const { exchangeSdp, peer } = startConnection();
  exchangeSdp.mockRejectedValueOnce(new Error('unreachable'));

  await vi.advanceTimersByTimeAsync(2000);

  expect(peer.setRemoteDescription).toHaveBeenCalledTimes(1);
});

test('a closed connection stays closed', async () => {
  const { exchangeSdp, peer, close } = startConnection();
  await vi.advanceTimersByTimeAsync(2000);

  close();
  await vi.advanceTimersByTimeAsync(60_000);

  expect([exchangeSdp.mock.calls.length, peer.close.mock.calls.length]).toEqual([1, 1]);
});
