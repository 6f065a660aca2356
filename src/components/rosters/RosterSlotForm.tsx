import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { getWeekStart } from '@core/schedule/calendar';
import type { RosterSlot } from '@core/schedule/types';

import { FormDateTimeRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Section } from '@/components/ui/Section';
import {
  useAssignDuty,
  useDeleteRosterSlot,
  useRosterSuggestions,
  useSaveRosterSlot,
} from '@/hooks/useRosters';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useTvTranslator } from '@/hooks/useTvTranslator';
import { useZodForm } from '@/hooks/useZodForm';
import { dateSchema, parseDateParameter } from '@/lib/activities';
import { createTextSchema, withMessage } from '@/lib/validation';

import { SuggestedTextField } from './SuggestedTextField';
import { WeekDatesField } from './WeekDatesField';

const COMMON_DUTIES = ['imam', 'bilal', 'khatib', 'siak'] as const;

const schema = z.object({
  duty: createTextSchema(fieldLimits.RosterSlotCreate.duty),
  personName: createTextSchema(fieldLimits.RosterSlotCreate.personName),
  // An existing slot has exactly one date.
  dates: z.array(dateSchema).min(1, withMessage('schedule.rosters.chooseDays')),
});

/** Assigns a duty on several days of a week, or edits one slot. */
export function RosterSlotForm({ slot }: { slot?: RosterSlot }) {
  const { t } = useTranslation();
  const translateForTv = useTvTranslator();
  const today = useToday();
  const weekStart = getWeekStart(parseDateParameter(useLocalSearchParams().date) ?? today);
  const { duties = [], personNames = [] } = useRosterSuggestions().data ?? {};
  const commonDuties = COMMON_DUTIES.map((duty) =>
    translateForTv(`schedule.rosters.duties.${duty}`),
  );
  const assignDuty = useAssignDuty();
  const saveSlot = useSaveRosterSlot(slot);
  const deleteSlot = useDeleteRosterSlot();
  const form = useZodForm(schema, {
    duty: slot?.duty ?? '',
    personName: slot?.personName ?? '',
    dates: slot ? [slot.date] : [],
  });
  const { control } = form;

  function saveValues({ dates, ...fields }: z.output<typeof schema>): Promise<unknown> {
    return slot
      ? saveSlot({ ...fields, date: dates[0] ?? slot.date })
      : assignDuty({ ...fields, dates });
  }

  return (
    <FormScreen
      title={t(slot ? 'schedule.rosters.edit' : 'schedule.rosters.new')}
      form={form}
      permission="editContent"
      onSubmit={saveValues}
      onDelete={slot && (() => deleteSlot(slot))}
    >
      <SuggestedTextField
        control={control}
        name="duty"
        label={t('schedule.fields.duty')}
        suggestions={[...new Set([...duties, ...commonDuties])]}
      />
      <SuggestedTextField
        control={control}
        name="personName"
        label={t('schedule.fields.personName')}
        suggestions={personNames}
      />
      {slot ? (
        <Section>
          <FormDateTimeRow
            control={control}
            name="dates.0"
            mode="date"
            title={t('schedule.fields.date')}
          />
        </Section>
      ) : (
        <WeekDatesField control={control} name="dates" weekStart={weekStart} />
      )}
    </FormScreen>
  );
}
