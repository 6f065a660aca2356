import { create } from 'zustand';

import type { BoxSocket } from '@core/api/socket';

export type ConnectionStatus = 'connecting' | 'local' | 'cloud' | 'offline' | 'identityChanged';

interface ConnectionState {
  status: ConnectionStatus;
  /** The pinned tunnel's loopback URL. Its port changes, so never store a URL built from it. */
  baseUrl: string | null;
  /** Set while the socket is connected. */
  socket: BoxSocket | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  baseUrl: null,
  socket: null,
}));

export function isOnlineStatus(status: ConnectionStatus): boolean {
  return status === 'local' || status === 'cloud';
}
