import type { Schemas } from '@core/api/types';

import { useApiQuery } from './useApi';

export type City = Schemas['City'];

export function useCities(search: string) {
  return useApiQuery('/cities', { query: { search }, entities: [], isPersisted: false });
}
