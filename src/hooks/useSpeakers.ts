import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export const {
  useRecord: useSpeaker,
  useSave: useSaveSpeaker,
  useDelete: useDeleteSpeaker,
} = createResourceHooks('/speakers', {
  entities: ['Speaker'],
  deletedMessage: 'kuliah.speakers.deleted',
});

export function useSpeakers() {
  return usePagedQuery('/speakers', {
    query: { limit: 200 },
    entities: ['Speaker'],
    loadsAllPages: true,
  });
}
