import type { Schemas } from '@core/api/types';
import { getWeekEnd } from '@core/schedule/calendar';

import { api } from '@/lib/api';
import { translate } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';

import { createResourceHooks, showUndoToast } from './createResourceHooks';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { usePermission } from './useSession';

export const {
  useRecord: useRosterSlot,
  useSave: useSaveRosterSlot,
  useDelete: useDeleteRosterSlot,
} = createResourceHooks('/roster-slots', {
  entities: ['RosterSlot'],
  deletedMessage: 'schedule.rosters.deleted',
});

export function useRosterWeek(weekStart: string) {
  return usePagedQuery('/roster-slots', {
    query: { from: weekStart, to: getWeekEnd(weekStart), limit: 200 },
    entities: ['RosterSlot'],
    loadsAllPages: true,
  });
}

export function useRosterSuggestions() {
  const enabled = usePermission('editContent');
  return useApiQuery('/rosters/suggestions', { entities: ['RosterSlot'], enabled });
}

export function useAssignDuty() {
  return useApiMutation({
    mutationFn: (body: Schemas['RosterAssignment']) => api.post('/rosters/assign', { body }),
    entities: ['RosterSlot'],
    handlesErrors: true,
  }).mutateAsync;
}

/** Copies the previous week into the week that starts on weekStart, and offers undo. */
export function useCopyRosterWeek() {
  const { mutate: deleteSlots } = useApiMutation({
    mutationFn: (ids: string[]) => api.post('/rosters/delete-slots', { body: { ids } }),
    entities: ['RosterSlot'],
  });

  async function copyWeek(weekStart: string): Promise<void> {
    const { items } = await api.post('/rosters/copy-week', { body: { weekStart } });
    if (items.length === 0) {
      showToast({ message: translate('schedule.rosters.nothingToCopy') });
      return;
    }
    showUndoToast(translate('schedule.rosters.copied', { count: items.length }), () =>
      deleteSlots(items.map((slot) => slot.id)),
    );
  }

  return useApiMutation({ mutationFn: copyWeek, entities: ['RosterSlot'] });
}
