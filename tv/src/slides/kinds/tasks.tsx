import type { Schemas } from '@core/api/types';

import { useBoardState } from '../../board/board-state';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { TableSlide } from '../parts/TableSlide';
import { useDateText } from '../useDateText';

function TasksSlide({ tasks }: { tasks: Schemas['TaskResponse'][] }) {
  const { text } = useSite();
  const { today } = useBoardState();
  const { formatDay } = useDateText();
  const columns = [{ label: text.due }, { label: text.task, detailLabel: text.assignee }];
  const rows = tasks.map(({ title, due, assigneeName }) => ({
    isCurrent: due === today,
    cells: [
      { text: due ? formatDay(due, 'dayMonth') : '–' },
      { text: title, detail: assigneeName ?? undefined },
    ],
  }));
  return <TableSlide title={text.tasks} table={{ columns, rows }} />;
}

export function useTaskSlides(): Slide[] {
  const { text } = useSite();
  const tasks = useDisplayData('/display/tasks', ['Task', 'User', 'DisplaySettings'])?.items ?? [];
  if (tasks.length === 0) return [];
  return [{ key: 'tasks', title: text.tasks, content: <TasksSlide tasks={tasks} /> }];
}
