import { usePagedQuery } from './useApi';

const REFETCH_INTERVAL_MS = 30_000;

export interface ChangeLogFilters {
  userId?: string;
  deviceId?: string;
  date?: string;
}

export function useChangeLog(filters: ChangeLogFilters) {
  // Every write adds a row, so the log is polled instead of following each entity's event.
  return usePagedQuery('/change-log', {
    query: filters,
    entities: [],
    refetchInterval: REFETCH_INTERVAL_MS,
    staleTime: 0,
  });
}
