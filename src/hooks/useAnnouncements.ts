import type { Schemas } from '@core/api/types';

import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export type Announcement = Schemas['AnnouncementResponse'];

export const {
  useRecord: useAnnouncement,
  useSave: useSaveAnnouncement,
  useDelete: useDeleteAnnouncement,
} = createResourceHooks('/announcements', {
  entities: ['Announcement'],
  deletedMessage: 'announcements.deleted',
});

export function useAnnouncements(period: Schemas['SchedulePeriod']) {
  return usePagedQuery('/announcements', {
    query: { period },
    entities: ['Announcement'],
    loadsAllPages: period === 'current',
  });
}
