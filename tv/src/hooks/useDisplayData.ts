import { useQuery } from '@tanstack/react-query';

import type { EntityName, ResponseBody } from '@core/api/types';

import { type DisplayPath, fetchDisplayData } from '../api/client';

/** Returns the last response of a display route, refetched when one of entities changes. */
export function useDisplayData<P extends DisplayPath>(
  path: P,
  entities: EntityName[],
  refetchInterval?: number,
): ResponseBody<'get', P> | undefined {
  // Inferring the result for every display route at once exceeds the compiler's union limit.
  return useQuery<unknown>({
    queryKey: [path],
    queryFn: (): Promise<unknown> => fetchDisplayData(path),
    meta: { entities },
    ...(refetchInterval && { refetchInterval }),
  }).data as ResponseBody<'get', P> | undefined;
}
