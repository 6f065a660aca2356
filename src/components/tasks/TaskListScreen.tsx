import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { Banner } from '@/components/ui/Banner';
import { usePermission } from '@/hooks/useSession';
import { useDeleteTask, useTasks } from '@/hooks/useTasks';
import { useDisplaySettings } from '@/hooks/useThemes';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { mergeById } from '@/lib/activities';

import { TaskRow } from './TaskRow';

function TaskSlideBanner() {
  const { t } = useTranslation();
  const canEdit = usePermission('editContent');
  const slide = useDisplaySettings().data?.slides.find(({ kind }) => kind === 'tasks');
  if (!slide) return null;
  const action = { label: t('schedule.tasks.changeSlide'), onPress: () => router.push('/slides') };
  return (
    <Banner
      tone={slide.enabled ? 'success' : 'primary'}
      icon={slide.enabled ? 'tv' : 'eye-off'}
      message={t(slide.enabled ? 'schedule.tasks.shownOnTv' : 'schedule.tasks.hiddenFromTv')}
      action={canEdit ? action : undefined}
    />
  );
}

export function TaskListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const open = useTasks({ done: false });
  const completed = useTasks({ done: true });
  const tasks = mergeById(open.data, completed.data);
  const openTasks = tasks.filter(({ done }) => !done);
  const overdue = openTasks.filter(({ due }) => due && due < today);
  const pending = openTasks.filter(({ due }) => !due || due >= today);
  return (
    <RecordListScreen
      title={t('schedule.tasks.title')}
      query={{ ...open, loadMore: completed.loadMore, isLoadingMore: completed.isLoadingMore }}
      sections={[
        {
          title: t('schedule.tasks.overdue', { total: overdue.length }),
          color: 'danger',
          items: overdue,
        },
        { title: t('schedule.tasks.open', { total: pending.length }), items: pending },
        { title: t('schedule.fields.done'), items: tasks.filter(({ done }) => done) },
      ]}
      renderRow={(task) => <TaskRow task={task} today={today} />}
      permission="editContent"
      addHref="/tasks/new"
      onDelete={useDeleteTask()}
      header={<TaskSlideBanner />}
      empty={{
        icon: 'checkbox',
        title: t('schedule.tasks.emptyTitle'),
        message: t('schedule.tasks.emptyMessage'),
        actionLabel: t('schedule.tasks.addFirst'),
      }}
    />
  );
}
