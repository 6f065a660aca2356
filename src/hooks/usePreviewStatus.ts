import { useState } from 'react';

import { SECOND_MS } from '@core/time/site-time';

import { useIsOnline } from './useConnection';
import { useNow } from './useNow';
import type { PreviewFrame } from './usePreviewFrame';

const STALE_AFTER_MS = 15 * SECOND_MS;

export type PreviewStatus = 'live' | 'waiting' | 'unavailable';

/** A TV that has sent no frame for STALE_AFTER_MS is off, or is showing a join code. */
export function usePreviewStatus(frame: PreviewFrame | null): PreviewStatus {
  const now = useNow(5 * SECOND_MS);
  const isOnline = useIsOnline();
  const [mountedAt] = useState(now);
  if (!isOnline || now - Math.max(frame?.receivedAt ?? 0, mountedAt) > STALE_AFTER_MS)
    return 'unavailable';
  return frame ? 'live' : 'waiting';
}
