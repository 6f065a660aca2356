export { TaskForm as default } from '@/components/tasks/TaskForm';
