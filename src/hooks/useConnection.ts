import { useEffect, useEffectEvent } from 'react';

import type { ServerEventListeners, ServerEvents } from '@core/api/types';

import { type ConnectionStatus, isOnlineStatus, useConnectionStore } from '@/stores/connection';

export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore((connection) => connection.status);
}

export function useIsOnline(): boolean {
  return isOnlineStatus(useConnectionStatus());
}

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: ServerEventListeners[Name],
): void {
  const socket = useConnectionStore((connection) => connection.socket);
  const handlePayload = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (eventName: string, payload: ServerEvents[Name]) => {
      if (eventName === name) handlePayload(payload);
    };
    socket?.onAny(handleEvent);
    return () => void socket?.offAny(handleEvent);
  }, [socket, name]);
}
