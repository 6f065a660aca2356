/** Typed React Query hooks over the generated API types. Resource hooks are built from these. */
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { UntypedOptions } from '@core/api/client';
import { invalidateEntities } from '@core/api/invalidation';
import type { ApiPath, EntityName, RequestOptions, ResponseBody } from '@core/api/types';

import { api } from '@/lib/api';
import { describeError } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { showToast } from '@/stores/toasts';

interface QuerySettings {
  /** The query refetches when one of these changes on the box. */
  entities: EntityName[];
  enabled?: boolean;
  /** False keeps the response out of the offline cache, as for a search. */
  isPersisted?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

type QueryOptions<P> = RequestOptions<'get', P> & QuerySettings;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageItem<P> = ResponseBody<'get', P> extends Page<infer Item> ? Item : never;

function splitOptions(path: string, options: QuerySettings) {
  const { entities, enabled, isPersisted, refetchInterval, staleTime, ...request } = options;
  const meta = { entities, isPersisted };
  // An undefined staleTime would replace the client's default.
  const settings = {
    enabled,
    refetchInterval,
    meta,
    ...(staleTime !== undefined && { staleTime }),
  };
  return { request: request as UntypedOptions, queryKey: [path, request], settings };
}

export function useApiQuery<P extends ApiPath<'get'>>(path: P, options: QueryOptions<P>) {
  const { request, queryKey, settings } = splitOptions(path, options);
  const queryFn = () => api.request<ResponseBody<'get', P>>('get', path, request);
  return useQuery({ queryKey, queryFn, ...settings });
}

interface PagedQuery<Item> {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  isLoadingMore: boolean;
  loadMore: () => void;
}

type PagedQuerySettings = QuerySettings & { loadsAllPages?: boolean };

/** Follows nextCursor: on demand through loadMore, or to the end when loadsAllPages is set. */
export function usePagedQuery<P extends ApiPath<'get'>>(
  path: P,
  options: RequestOptions<'get', P> & PagedQuerySettings,
): PagedQuery<PageItem<P>> {
  return usePages<PageItem<P>>(path, options);
}

// Separate from usePagedQuery, in whose body the union of every route's item type is too large.
function usePages<Item>(
  path: string,
  { loadsAllPages, ...options }: PagedQuerySettings,
): PagedQuery<Item> {
  const { request, queryKey, settings } = splitOptions(path, options);
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      api.request<Page<Item>>('get', path, {
        ...request,
        query: { ...request.query, cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...settings,
  });
  const { data, error, refetch, fetchNextPage } = query;
  const canLoadMore = query.hasNextPage && !query.isFetching;
  const shouldLoadMore = loadsAllPages && canLoadMore && !error;
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, fetchNextPage, data]);

  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void (canLoadMore && fetchNextPage()),
  };
}

interface MutationOptions<Input, Result> {
  mutationFn: (input: Input) => Promise<Result>;
  /** Queries of these entities refetch afterwards. */
  entities: EntityName[];
  /** Set when the caller shows the error itself, as FormScreen does. Otherwise a toast shows it. */
  handlesErrors?: boolean;
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), tone: 'error' });
}

export function useApiMutation<Input = void, Result = unknown>({
  mutationFn,
  entities,
  handlesErrors,
}: MutationOptions<Input, Result>) {
  return useMutation<Result, Error, Input>({
    mutationFn,
    onError: handlesErrors ? undefined : showErrorToast,
    onSettled: () => void invalidateEntities(queryClient, entities),
  });
}
