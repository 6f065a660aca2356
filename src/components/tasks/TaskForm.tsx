import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Task } from '@core/schedule/types';

import { FormSwitchRow, FormTextField, useFormField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { OptionalDateTimeRow } from '@/components/schedule/OptionalDateTimeRow';
import type { Choice } from '@/components/ui/ChoiceChips';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useAssignees, useDeleteTask, useSaveTask } from '@/hooks/useTasks';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { dateSchema } from '@/lib/activities';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  title: createTextSchema(fieldLimits.TaskCreate.title),
  assigneeId: z.string().nullable(),
  due: dateSchema.nullable(),
  done: z.boolean(),
});

function AssigneeRow({ control, task }: { control: Control<z.infer<typeof schema>>; task?: Task }) {
  const { t } = useTranslation();
  const { value, onChange, isReadOnly } = useFormField({ control, name: 'assigneeId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const users = useAssignees().data ?? [];
  const choices: Choice<string | null>[] = [
    ...users.map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: null, label: t('schedule.tasks.unassigned') },
  ];
  // A reader cannot list users, so the saved assignee's name comes from the task.
  const name =
    value === task?.assigneeId
      ? task.assigneeName
      : users.find(({ id }) => id === value)?.displayName;
  const title = t('schedule.fields.assigneeId');
  return (
    <>
      <ListRow
        isField
        icon="person"
        title={title}
        subtitle={name ?? t('schedule.tasks.unassigned')}
        isDisabled={isReadOnly}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={title}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function TaskForm({ task }: { task?: Task }) {
  const { t } = useTranslation();
  const today = useToday();
  const deleteTask = useDeleteTask();
  const form = useZodForm(schema, {
    title: task?.title ?? '',
    assigneeId: task?.assigneeId ?? null,
    due: task?.due ?? null,
    done: task?.done ?? false,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(task ? 'schedule.tasks.edit' : 'schedule.tasks.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveTask(task)}
      onDelete={task && (() => deleteTask(task))}
    >
      <FormTextField control={control} name="title" label={t('schedule.tasks.name')} />
      <Section>
        <AssigneeRow control={control} task={task} />
        <OptionalDateTimeRow
          control={control}
          name="due"
          mode="date"
          title={t('schedule.fields.due')}
          initialValue={today}
        />
        {task && (
          <FormSwitchRow
            control={control}
            name="done"
            icon="checkmark-done"
            tone="success"
            title={t('schedule.fields.done')}
          />
        )}
      </Section>
    </FormScreen>
  );
}
