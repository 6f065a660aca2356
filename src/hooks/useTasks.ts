import type { Task } from '@core/schedule/types';

import { api } from '@/lib/api';
import { translate } from '@/lib/i18n';

import { createResourceHooks, showUndoToast } from './createResourceHooks';
import { useApiMutation, usePagedQuery } from './useApi';
import { usePermission } from './useSession';

export const {
  useRecord: useTask,
  useSave: useSaveTask,
  useDelete: useDeleteTask,
} = createResourceHooks('/tasks', {
  entities: ['Task', 'User'],
  deletedMessage: 'schedule.tasks.deleted',
});

export function useTasks({ done }: { done: boolean }) {
  return usePagedQuery('/tasks', {
    query: { done },
    entities: ['Task', 'User'],
    loadsAllPages: !done,
  });
}

export function useAssignees() {
  const enabled = usePermission('readUserNames');
  return usePagedQuery('/user-names', { entities: ['User'], enabled, loadsAllPages: true });
}

function putToggledTask(task: Task): Promise<Task> {
  return api.put('/tasks/{id}', { path: { id: task.id }, body: { ...task, done: !task.done } });
}

/** Marks a task as done, or as open again, and offers undo. */
export function useToggleTask() {
  const { mutate: revertToggle } = useApiMutation({
    mutationFn: putToggledTask,
    entities: ['Task'],
  });

  async function toggleTask(task: Task): Promise<void> {
    const saved = await putToggledTask(task);
    const message = translate(saved.done ? 'schedule.tasks.completed' : 'schedule.tasks.reopened');
    showUndoToast(message, () => revertToggle(saved));
  }

  return useApiMutation({ mutationFn: toggleTask, entities: ['Task'] });
}
