import { createResourceHooks } from './createResourceHooks';
import { usePagedQuery } from './useApi';

export const {
  useRecord: useKitab,
  useSave: useSaveKitab,
  useDelete: useDeleteKitab,
} = createResourceHooks('/kitabs', {
  entities: ['Kitab'],
  deletedMessage: 'kuliah.kitabs.deleted',
});

export function useKitabs() {
  return usePagedQuery('/kitabs', {
    query: { limit: 200 },
    entities: ['Kitab'],
    loadsAllPages: true,
  });
}
