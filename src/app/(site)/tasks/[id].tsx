import { TaskForm } from '@/components/tasks/TaskForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useTask } from '@/hooks/useTasks';

export default createEditScreen('schedule.tasks.edit', useTask, (task) => <TaskForm task={task} />);
