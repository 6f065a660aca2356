import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { lockIfTimedOut } from '@/lib/app-lock';
import { startPersistingCache } from '@/lib/cache-persistence';
import { connectToBox, disconnectFromBox } from '@/lib/connection';
import { startVideoQueue } from '@/lib/video-queue';
import { getServices } from '@/services';
import { useSessionStore } from '@/stores/session';

/** Connects while the phone is enrolled, and reconnects and locks when the app resumes. */
export function useAppLifecycle(): void {
  const token = useSessionStore((session) => session.enrollment?.token);

  useEffect(() => {
    if (!token) return;
    void connectToBox();
    const stopPersistingCache = startPersistingCache();
    const stopWatchingNetwork = getServices().network.subscribe(connectToBox);
    const stopVideoQueue = startVideoQueue();
    return () => {
      stopVideoQueue();
      stopWatchingNetwork();
      stopPersistingCache();
      disconnectFromBox();
    };
  }, [token]);

  useEffect(() => {
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state === 'active' && backgroundedAt !== null) {
        lockIfTimedOut(Date.now() - backgroundedAt);
        backgroundedAt = null;
        void connectToBox();
      }
    });
    return () => subscription.remove();
  }, []);
}
