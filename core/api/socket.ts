import { io, type Socket } from 'socket.io-client';

import type { Schemas, ServerEventListeners } from './types';

interface ClientEventListeners {
  'preview:watch': (isImmediate: boolean) => void;
  'preview:unwatch': () => void;
  'preview:publish': (frame: Schemas['PreviewFrame']) => void;
}

export type BoxSocket = Socket<ServerEventListeners, ClientEventListeners>;

export function createBoxSocket(baseUrl: string, token: string, reconnection: boolean): BoxSocket {
  return io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: 10_000,
    reconnection,
    reconnectionDelay: 500,
    reconnectionDelayMax: 5_000,
  });
}
