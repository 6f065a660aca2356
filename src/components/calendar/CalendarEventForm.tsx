import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Schemas } from '@core/api/types';

import { FormDateTimeRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Section } from '@/components/ui/Section';
import { useDeleteCalendarEvent, useSaveCalendarEvent } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { dateSchema, parseDateParameter } from '@/lib/activities';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  title: createTextSchema(fieldLimits.CalendarEventCreate.title),
  date: dateSchema,
});

export function CalendarEventForm({ event }: { event?: Schemas['CalendarEventResponse'] }) {
  const { t } = useTranslation();
  const today = useToday();
  const requestedDate = parseDateParameter(useLocalSearchParams().date);
  const deleteEvent = useDeleteCalendarEvent();
  const form = useZodForm(schema, {
    title: event?.title ?? '',
    date: event?.date ?? requestedDate ?? today,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(event ? 'schedule.calendar.edit' : 'schedule.calendar.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveCalendarEvent(event)}
      onDelete={event && (() => deleteEvent(event))}
    >
      <FormTextField control={control} name="title" label={t('schedule.calendar.name')} />
      <Section hint={t('schedule.calendar.formHint')}>
        <FormDateTimeRow
          control={control}
          name="date"
          mode="date"
          title={t('schedule.fields.date')}
        />
      </Section>
    </FormScreen>
  );
}
