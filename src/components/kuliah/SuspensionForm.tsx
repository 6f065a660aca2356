import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { findRamadanRange } from '@core/schedule/hijri-range';
import type { KuliahSuspension } from '@core/schedule/types';
import { addDays } from '@core/time/site-time';

import { FormDateTimeRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCalendar } from '@/hooks/useCalendar';
import { useDeleteSuspension, useSaveSuspension } from '@/hooks/useKuliah';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useTvTranslator } from '@/hooks/useTvTranslator';
import { useZodForm } from '@/hooks/useZodForm';
import { dateSchema, formatDateRange } from '@/lib/activities';
import { createTextSchema, withMessage } from '@/lib/validation';

const schema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    reason: createTextSchema(fieldLimits.KuliahSuspensionCreate.reason),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...withMessage('common.schedule.endBeforeStart'),
    path: ['endDate'],
  });

export function SuspensionForm({ suspension }: { suspension?: KuliahSuspension }) {
  const { t, language } = useTranslation();
  const translateForTv = useTvTranslator();
  const today = useToday();
  const deleteSuspension = useDeleteSuspension();
  const calendar = useCalendar({ from: today, to: addDays(today, 365) }).data;
  const ramadan = calendar && findRamadanRange(calendar.hijriDates);
  const form = useZodForm(schema, {
    startDate: suspension?.startDate ?? today,
    endDate: suspension?.endDate ?? addDays(today, 6),
    reason: suspension?.reason ?? '',
  });
  const { control, formState } = form;

  function applyRamadan({ from, to }: { from: string; to: string }): void {
    const reason = translateForTv('kuliah.suspensions.ramadan');
    form.reset({ startDate: from, endDate: to, reason }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(suspension ? 'kuliah.suspensions.title' : 'kuliah.suspensions.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveSuspension(suspension)}
      onDelete={suspension && (() => deleteSuspension(suspension))}
    >
      {!suspension && ramadan && (
        <Section title={t('kuliah.suspensions.suggestion')}>
          <ListRow
            icon="moon"
            tone="accent"
            title={t('kuliah.suspensions.ramadan')}
            subtitle={formatDateRange(ramadan.from, ramadan.to, language)}
            isImmediate
            onPress={() => applyRamadan(ramadan)}
          />
        </Section>
      )}
      <Field
        hint={t('kuliah.suspensions.hint')}
        error={formState.errors.endDate && t('common.schedule.endBeforeStart')}
      >
        <Section>
          <FormDateTimeRow
            control={control}
            name="startDate"
            mode="date"
            title={t('kuliah.fields.startDate')}
          />
          <FormDateTimeRow
            control={control}
            name="endDate"
            mode="date"
            title={t('kuliah.fields.endDate')}
          />
        </Section>
      </Field>
      <FormTextField
        control={control}
        name="reason"
        label={t('kuliah.suspensions.reason')}
        hint={t('kuliah.suspensions.reasonHint')}
      />
    </FormScreen>
  );
}
