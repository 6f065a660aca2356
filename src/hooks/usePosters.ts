import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export type Poster = Schemas['PosterResponse'];

export const {
  useRecord: usePoster,
  useSave: useSavePoster,
  useDelete: useDeletePoster,
} = createResourceHooks('/posters', {
  entities: ['Poster'],
  deletedMessage: 'content.posters.deleted',
});

export function usePosters(period: Schemas['SchedulePeriod']) {
  return usePagedQuery('/posters', {
    query: { period },
    entities: ['Poster'],
    loadsAllPages: period === 'current',
  });
}
