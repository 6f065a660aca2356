import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ApiError } from '@core/api/client';

import type { QueryState } from '@/components/ui/QueryView';

/** Finds the record of an [id] route in the response of a query that lists it. */
export function useListedRecord<Data, Item extends { id: string }>(
  { data, error, refetch }: QueryState<Data>,
  selectItems: (data: Data) => Item[],
): QueryState<Item> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listedItem = data ? selectItems(data).find((item) => item.id === id) : undefined;
  // A form stays mounted after its record is deleted, so that it keeps its text and can go back.
  const [item, setItem] = useState(listedItem);
  if (listedItem && listedItem !== item) setItem(listedItem);
  const notFoundError = data ? new ApiError('not_found', `No listed record has id ${id}.`) : null;
  return { data: item, error: error ?? notFoundError, refetch };
}
