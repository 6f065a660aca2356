import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Schemas } from '@core/api/types';

import { getBoxTime } from '@core/time/box-clock';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

const WATCH_INTERVAL_MS = 5_000;

export type PreviewFrame = Schemas['PreviewFrame'] & { receivedAt: number };

const useLatestFrame = create<{ frame: PreviewFrame | null }>(() => ({ frame: null }));

useSessionStore.subscribe(({ enrollment }) => {
  if (!enrollment) useLatestFrame.setState({ frame: null });
});

/** Returns the TV's latest picture. The box captures frames only while a screen uses this hook. */
export function usePreviewFrame(): PreviewFrame | null {
  const socket = useConnectionStore((connection) => connection.socket);
  useFocusEffect(
    useCallback(() => {
      if (!socket) return;
      const storeFrame = (frame: Schemas['PreviewFrame']) =>
        useLatestFrame.setState({ frame: { ...frame, receivedAt: getBoxTime() } });
      socket.on('preview:frame', storeFrame).emit('preview:watch', true);
      const timer = setInterval(() => {
        if (AppState.currentState === 'background') socket.emit('preview:unwatch');
        else socket.emit('preview:watch', false);
      }, WATCH_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        socket.off('preview:frame', storeFrame).emit('preview:unwatch');
      };
    }, [socket]),
  );
  return useLatestFrame((state) => state.frame);
}
