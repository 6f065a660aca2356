import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export type Card = Schemas['CardResponse'];

export const {
  useRecord: useCard,
  useSave: useSaveCard,
  useDelete: useDeleteCard,
} = createResourceHooks('/cards', { entities: ['Card'], deletedMessage: 'content.cards.deleted' });

export function useCards() {
  return usePagedQuery('/cards', { entities: ['Card'], loadsAllPages: true });
}
