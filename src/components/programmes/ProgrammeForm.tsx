import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { formatDaysRemaining } from '@core/schedule/labels';
import type { Programme } from '@core/schedule/types';
import { formatDate } from '@core/time/format';
import { addDays, countDaysBetween } from '@core/time/site-time';

import { FormDateTimeRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ActivityPreview } from '@/components/schedule/ActivityPreview';
import { StartField } from '@/components/schedule/StartField';
import { Section } from '@/components/ui/Section';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useDeleteProgramme, useSaveProgramme } from '@/hooks/useProgrammes';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { dateSchema, joinDetails, startSchema } from '@/lib/activities';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  title: createTextSchema(fieldLimits.ProgrammeCreate.title),
  date: dateSchema,
  start: startSchema,
  location: createTextSchema(fieldLimits.ProgrammeCreate.location),
});

export function ProgrammeForm({ programme }: { programme?: Programme }) {
  const { t } = useTranslation();
  const { tvLang } = useSession().box;
  const { formatStart } = useActivityLabels(tvLang);
  const today = useToday();
  const saveProgramme = useSaveProgramme(programme);
  const deleteProgramme = useDeleteProgramme();
  const form = useZodForm(schema, {
    title: programme?.title ?? '',
    date: programme?.date ?? addDays(today, 7),
    start: programme
      ? { afterPrayer: programme.afterPrayer, time: programme.time }
      : { afterPrayer: 'maghrib', time: null },
    location: programme?.location ?? '',
  });
  const { control } = form;
  const [title, date, start, location] = useWatch({
    control,
    name: ['title', 'date', 'start', 'location'],
  });
  const dayCount = countDaysBetween(today, date);

  return (
    <FormScreen
      title={t(programme ? 'schedule.programmes.edit' : 'schedule.programmes.new')}
      form={form}
      permission="editContent"
      submitLabel={programme ? undefined : t('announcements.publish')}
      submitIcon={programme ? undefined : 'tv'}
      onSubmit={({ start: startFields, ...fields }) => saveProgramme({ ...fields, ...startFields })}
      onDelete={programme && (() => deleteProgramme(programme))}
    >
      <ActivityPreview
        eyebrow={formatDate(date, 'full', tvLang)}
        title={title || t('schedule.programmes.name')}
        details={joinDetails(formatStart(start.afterPrayer, start.time), location)}
        highlight={dayCount < 0 ? '' : formatDaysRemaining(dayCount, tvLang)}
      />
      <FormTextField control={control} name="title" label={t('schedule.programmes.name')} />
      <Section
        hint={t(dayCount < 0 ? 'schedule.programmes.endedHint' : 'schedule.programmes.dateHint')}
      >
        <FormDateTimeRow
          control={control}
          name="date"
          mode="date"
          title={t('schedule.fields.date')}
        />
      </Section>
      <StartField control={control} name="start" allowsAllDay />
      <FormTextField control={control} name="location" label={t('schedule.programmes.location')} />
    </FormScreen>
  );
}
