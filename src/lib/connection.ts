/** Keeps the tunnel and the socket pointed at the box, and publishes the connection status. */
import { onlineManager } from '@tanstack/react-query';

import { hasErrorCode } from '@core/api/client';
import { invalidateEntities } from '@core/api/invalidation';
import { type BoxSocket, createBoxSocket } from '@core/api/socket';

import { getServices } from '@/services';
import { type ConnectionStatus, isOnlineStatus, useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

import { findBoxAddress } from './box-discovery';
import { eraseEnrollment } from './enrollment';
import { queryClient } from './query-client';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
// While on the relay, the phone keeps looking for the site's Wi-Fi.
const LOCAL_PROBE_INTERVAL_MS = 30_000;

let socket: BoxSocket | null = null;
let tunnelAddress: string | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelayMs = MIN_RETRY_DELAY_MS;
// Identifies the latest attempt, so that a slower, earlier one cannot overwrite its result.
let attemptNumber = 0;

function setStatus(status: ConnectionStatus, baseUrl: string | null = null): void {
  useConnectionStore.setState({ status, baseUrl });
  onlineManager.setOnline(isOnlineStatus(status));
}

function scheduleConnect(delayMs: number): void {
  clearTimeout(retryTimer);
  retryTimer = setTimeout(connectToBox, delayMs);
}

function scheduleRetry(): void {
  scheduleConnect(retryDelayMs);
  retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
}

function closeSocket(): void {
  socket?.off().disconnect();
  socket = null;
  useConnectionStore.setState({ socket: null });
}

function openSocket(baseUrl: string, token: string): void {
  closeSocket();
  // socket.io's own reconnection would retry one address forever, so connectToBox replaces it.
  socket = createBoxSocket(baseUrl, token, false);
  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    useConnectionStore.setState({ socket });
    void queryClient.invalidateQueries();
  });
  socket.on('content:changed', ({ entity }) => void invalidateEntities(queryClient, [entity]));
  socket.on('connect_error', ({ message }) => {
    closeSocket();
    if (message === 'device_revoked') void eraseEnrollment({ wasRevoked: true });
    else scheduleRetry();
  });
  socket.on('disconnect', () => {
    closeSocket();
    void connectToBox();
  });
}

/** Finds the box again. A healthy connection to the same address is left as it is. */
export async function connectToBox(): Promise<void> {
  const { enrollment } = useSessionStore.getState();
  if (!enrollment) return;
  const { token, fingerprint } = enrollment;
  const currentAttempt = ++attemptNumber;
  clearTimeout(retryTimer);
  try {
    // A change between two addresses of the same box would close the tunnel during an upload.
    const target = await findBoxAddress(enrollment, socket ? tunnelAddress : undefined);
    if (currentAttempt !== attemptNumber) return;
    const baseUrl = await getServices().pinnedConnection.openTunnel(target, fingerprint);
    if (currentAttempt !== attemptNumber) return;
    tunnelAddress = target.address;
    const isSameTunnel = baseUrl === useConnectionStore.getState().baseUrl;
    setStatus(target.isLocal ? 'local' : 'cloud', baseUrl);
    if (!socket || !isSameTunnel) openSocket(baseUrl, token);
    if (!target.isLocal) scheduleConnect(LOCAL_PROBE_INTERVAL_MS);
  } catch (error) {
    if (currentAttempt !== attemptNumber) return;
    closeSocket();
    setStatus(hasErrorCode(error, 'identity_changed') ? 'identityChanged' : 'offline');
    scheduleRetry();
  }
}

export function disconnectFromBox(): void {
  attemptNumber++;
  clearTimeout(retryTimer);
  retryDelayMs = MIN_RETRY_DELAY_MS;
  closeSocket();
  setStatus('connecting');
}

// Queries wait for the first connection instead of failing.
onlineManager.setEventListener(() => undefined);
onlineManager.setOnline(false);
