import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@core/api/client';
import { DAY_MS, MINUTE_MS } from '@core/time/site-time';

const TRANSIENT_ERROR_CODES = ['unreachable', 'service_unavailable', 'internal_error'];

/** A read is retried once. A refusal is final. */
function shouldRetryRead(failureCount: number, error: unknown): boolean {
  const isTransient = error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(error.code);
  return isTransient && failureCount < 1;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Socket events invalidate queries, so staleTime only covers data that changes with the time.
    queries: { retry: shouldRetryRead, staleTime: MINUTE_MS, gcTime: 14 * DAY_MS },
    // A write made offline must fail at once, not wait and surprise the user later.
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

export const SESSION_QUERY_KEY = ['/session'];
