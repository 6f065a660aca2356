export { TaskListScreen as default } from '@/components/tasks/TaskListScreen';
