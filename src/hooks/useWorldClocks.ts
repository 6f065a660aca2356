import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export type WorldClock = Schemas['WorldClockResponse'];

export const {
  useRecord: useWorldClock,
  useSave: useSaveWorldClock,
  useDelete: useDeleteWorldClock,
} = createResourceHooks('/world-clocks', {
  entities: ['WorldClock'],
  deletedMessage: 'content.worldClocks.deleted',
});

export function useWorldClocks() {
  return usePagedQuery('/world-clocks', { entities: ['WorldClock'], loadsAllPages: true });
}
