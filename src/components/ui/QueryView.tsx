import type { ReactNode } from 'react';

import { hasErrorCode } from '@core/api/client';

import { useConnectionStatus } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'offline' || status === 'identityChanged') {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.notCachedTitle')}
        message={t('common.notCachedMessage')}
      />
    );
  }
  if (!query.error) return <ListSkeleton />;
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="search"
        title={t('common.notFoundTitle')}
        message={describeError(query.error)}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders children once query has data. Cached data is shown even if a refetch failed. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
