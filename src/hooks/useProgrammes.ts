import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export const {
  useRecord: useProgramme,
  useSave: useSaveProgramme,
  useDelete: useDeleteProgramme,
} = createResourceHooks('/programmes', {
  entities: ['Programme'],
  deletedMessage: 'schedule.programmes.deleted',
});

export function useProgrammes(period: Schemas['SchedulePeriod']) {
  return usePagedQuery('/programmes', {
    query: { period },
    entities: ['Programme'],
    loadsAllPages: period === 'current',
  });
}
