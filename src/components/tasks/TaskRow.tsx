import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Task } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { ActivityRow } from '@/components/schedule/ActivityRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/useSession';
import { useToggleTask } from '@/hooks/useTasks';
import { useTranslation } from '@/hooks/useTranslation';

export function TaskRow({ task, today }: { task: Task; today: string }) {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const canToggle = usePermission('editContent') && isOnline;
  const toggle = useToggleTask();
  // The list recycles rows, so a pending toggle may belong to another task.
  const isSaving = toggle.isPending && toggle.variables.id === task.id;
  const { due, done } = task;

  return (
    <Row style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={done}
        disabled={!canToggle || isSaving}
        onPress={() => toggle.mutate(task)}
        style={styles.checkbox}
      >
        {isSaving ? (
          <ActivityIndicator />
        ) : (
          <Icon
            size={30}
            name={done ? 'checkmark-circle' : 'ellipse-outline'}
            color={done ? 'success' : 'border'}
          />
        )}
      </Touchable>
      <Column grows>
        <ActivityRow
          title={task.title}
          details={[task.assigneeName ?? t('schedule.tasks.unassigned')]}
          badge={
            due &&
            !done && (
              <Badge
                tone={due < today ? 'danger' : 'primary'}
                icon={due < today ? 'alert-circle' : 'calendar'}
                label={formatDate(due, 'weekdayDayMonth', language)}
              />
            )
          }
          isMuted={done}
          onPress={() => router.push(`/tasks/${task.id}`)}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingStart: spacing.xs },
  checkbox: { alignSelf: 'stretch', alignItems: 'center', marginEnd: -spacing.sm, zIndex: 1 },
});
