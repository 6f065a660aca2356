import type { ReactNode } from 'react';

import { QueryPlaceholder, type QueryState } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

interface RecordLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders a whole screen, normally a form. */
  children: (data: Data) => ReactNode;
}

export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
