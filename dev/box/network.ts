import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 100;
// Below the ephemeral range, from which the kernel could assign the port again before it is used.
const RESERVABLE_PORT_RANGE = [12_000, 32_000] as const;

const reservedPorts = new Set<number>();

/** Starts server on loopback and returns its port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  return retryUntilSuccess(async () => {
    const port = randomInt(...RESERVABLE_PORT_RANGE);
    if (reservedPorts.has(port)) throw new Error(`port ${port} is already reserved.`);
    reservedPorts.add(port);
    const server = createServer();
    await listenOnLoopback(server, port);
    await once(server.close(), 'close');
    return port;
  });
}

/** Repeats attempt until it resolves, and rethrows its last error after timeoutMs. */
export async function retryUntilSuccess<T>(
  attempt: () => Promise<T>,
  timeoutMs = 90_000,
): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
