import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { HOUR_MS } from '@core/time/site-time';

// The default scheduler, setTimeout, can delay a change by a frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The box is reachable without the internet, which is what navigator.onLine reports.
      networkMode: 'always',
      gcTime: Infinity,
      // Responses cover a window of days, which moves even when nothing is written.
      refetchInterval: HOUR_MS,
      refetchIntervalInBackground: true,
    },
  },
});

/** Keeps the last state across a browser restart. A new page build starts with an empty cache. */
export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: localStorage }),
  maxAge: Infinity,
  buster: import.meta.url,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, queryKey }) =>
      state.data !== undefined && queryKey[0] !== '/display/invitation',
  },
};
