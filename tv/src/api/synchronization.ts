import { invalidateEntities } from '@core/api/invalidation';
import { type BoxSocket, createBoxSocket } from '@core/api/socket';
import type { Schemas } from '@core/api/types';
import { synchronizeBoxClock } from '@core/time/box-clock';

import { displayToken, fetchDisplayData } from './client';
import { queryClient } from './query-client';

const STATUS_POLL_INTERVAL_MS = 30_000;

let previousStatus: Schemas['DisplayStatus'] | undefined;
let isUpgradePending = false;
let isSocketConnected = false;
const connectionListeners = new Set<() => void>();

export function isConnected(): boolean {
  return isSocketConnected;
}

export function subscribeToConnection(listener: () => void): () => void {
  connectionListeners.add(listener);
  return () => connectionListeners.delete(listener);
}

function setConnected(value: boolean): void {
  isSocketConnected = value;
  connectionListeners.forEach((listener) => listener());
}

/** True once the server has a newer page than the one that is running. */
export function isReloadRequired(): boolean {
  return isUpgradePending;
}

/** Catches up on a lost event, a changed clock or a server upgrade. */
export async function pollStatus(): Promise<void> {
  try {
    const status = await fetchDisplayData('/display/status');
    synchronizeBoxClock(status.serverTime);
    if (previousStatus) {
      isUpgradePending ||= status.pageVersion !== previousStatus.pageVersion;
      if (status.revision !== previousStatus.revision) void queryClient.invalidateQueries();
    }
    previousStatus = status;
  } catch (error) {
    console.warn('Status poll failed; the TV keeps its last state.', error);
  }
}

/** The content:changed event that follows refetches the list in the server's order. */
function addAnnouncement(announcement: Schemas['AnnouncementResponse']): void {
  queryClient.setQueryData<Schemas['DisplayAnnouncements']>(['/display/announcements'], (data) => ({
    items: [announcement, ...(data?.items ?? []).filter(({ id }) => id !== announcement.id)],
  }));
}

export function startSynchronization(): BoxSocket {
  const socket = createBoxSocket(location.origin, displayToken, true);
  socket.on('connect', () => {
    setConnected(true);
    void queryClient.invalidateQueries();
    void pollStatus();
  });
  socket.on('disconnect', () => setConnected(false));
  socket.on('urgent:announcement', addAnnouncement);
  socket.on('content:changed', ({ entity }) => {
    void invalidateEntities(queryClient, [entity]);
    if (entity === 'ClockConfirmation') void pollStatus();
  });
  setInterval(() => {
    // socket.io does not reconnect by itself after the server refuses or closes the socket.
    if (!socket.active) socket.connect();
    void pollStatus();
  }, STATUS_POLL_INTERVAL_MS);
  return socket;
}
