import type { Schemas } from '@core/api/types';

import { api } from '@/lib/api';
import { queryClient, SESSION_QUERY_KEY } from '@/lib/query-client';

import { useApiMutation } from './useApi';

export function useCompleteSetup() {
  async function completeSetup(body: Schemas['BoxSetup']): Promise<void> {
    queryClient.setQueryData(SESSION_QUERY_KEY, await api.post('/box/setup', { body }));
  }
  return useApiMutation({ mutationFn: completeSetup, entities: ['Box'], handlesErrors: true });
}
