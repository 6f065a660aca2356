import type { QueryClient } from '@tanstack/react-query';

/** Refetches every query whose meta.entities lists one of entities. */
export async function invalidateEntities(
  queryClient: QueryClient,
  entities: readonly string[],
): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: ({ meta }) =>
      Array.isArray(meta?.entities) && meta.entities.some((name) => entities.includes(name)),
  };
  // Invalidation alone reuses a first request that is in flight and may predate the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
