import { useMemo } from 'react';

import type { BoxSource } from '@/services/media';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';

/** Returns what an image or a player needs to load path from the box, or null while offline. */
export function useBoxSource(path: string): BoxSource | null {
  const baseUrl = useConnectionStore((connection) => connection.baseUrl);
  const token = useSessionStore((session) => session.enrollment?.token);
  return useMemo(() => {
    if (!baseUrl || !token) return null;
    return { uri: `${baseUrl}${path}`, headers: { Authorization: `Bearer ${token}` } };
  }, [baseUrl, token, path]);
}
