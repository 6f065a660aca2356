import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Permission, Schemas } from '@core/api/types';
import { synchronizeBoxClock } from '@core/time/box-clock';

import { api } from '@/lib/api';
import { updateAddresses } from '@/lib/enrollment';
import { queryClient, SESSION_QUERY_KEY } from '@/lib/query-client';

export type Session = Schemas['SessionResponse'];

export const SessionContext = createContext<Session | null>(null);

async function fetchSession(): Promise<Session> {
  const session = await api.get('/session');
  synchronizeBoxClock(session.serverTime);
  await updateAddresses(session.localAddresses, session.relayAddress);
  const previousRole = queryClient.getQueryData<Session>(SESSION_QUERY_KEY)?.user.role;
  if (previousRole && previousRole !== session.user.role) {
    // The cache may hold data that the new role must not read.
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== '/session' });
  }
  return session;
}

export function useSessionQuery() {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: fetchSession,
    gcTime: Infinity,
    meta: { entities: ['Box', 'User', 'CloudLink'] },
  });
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionGate.');
  return session;
}

export function usePermission(permission: Permission): boolean {
  return useSession().permissions.includes(permission);
}
