import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getScheduleStatus, type Schedule } from '@core/time/schedule';
import { getSiteDate, getSiteTime, toInstant } from '@core/time/site-time';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { DateTimeRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import {
  createSchedule,
  describeSchedule,
  formatMoment,
  formatStart,
  moveStart,
} from '@/lib/schedule';

import { type BindingProps, useFormField } from './fields';

const SHORTCUTS = [
  { dayCount: 1, label: 'common.schedule.today' },
  { dayCount: 3, label: 'common.schedule.threeDays' },
  { dayCount: 7, label: 'common.schedule.oneWeek' },
] as const;

/** Edits a {startAt, endAt} value with duration shortcuts, or with exact dates and times. */
export function ScheduleField<Values extends FieldValues, Output>(
  props: BindingProps<Values, Output>,
) {
  const { t } = useTranslation();
  const context = useTimeContext();
  const { value, onChange, error, isReadOnly } = useFormField(props);
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const schedule: Schedule = value;
  const { timeZone } = context;
  const status = getScheduleStatus(schedule, context.now);

  const matchingShortcut = SHORTCUTS.find(
    ({ dayCount }) =>
      status === 'showing' &&
      Date.parse(createSchedule(dayCount, context).endAt) === Date.parse(schedule.endAt),
  );
  const selection = hasChosenCustom ? 'custom' : (matchingShortcut?.dayCount ?? 'custom');

  function selectDuration(duration: number | 'custom'): void {
    setHasChosenCustom(duration === 'custom');
    if (duration !== 'custom') onChange(createSchedule(duration, context));
  }

  function renderBoundary(boundary: keyof Schedule) {
    const date = getSiteDate(schedule[boundary], timeZone);
    const time = getSiteTime(schedule[boundary], timeZone);
    function setBoundary(newDate: string, newTime: string): void {
      const instant = new Date(toInstant(newDate, newTime, timeZone)).toISOString();
      onChange(
        boundary === 'startAt'
          ? moveStart(schedule, instant, timeZone)
          : { ...schedule, endAt: instant },
      );
    }
    return (
      <Section>
        <DateTimeRow
          mode="date"
          title={t(`common.schedule.${boundary}Date`)}
          value={date}
          onChange={(newDate) => setBoundary(newDate, time)}
        />
        <DateTimeRow
          mode="time"
          title={t(`common.schedule.${boundary}Time`)}
          value={time}
          onChange={(newTime) => setBoundary(date, newTime)}
        />
      </Section>
    );
  }

  if (isReadOnly) {
    return (
      <Section>
        <ListRow
          isField
          icon="calendar"
          title={t('common.schedule.label')}
          subtitle={describeSchedule(schedule, context)}
        />
      </Section>
    );
  }

  const hint = t(`common.schedule.hint.${status}`, {
    start: formatStart(schedule.startAt, context),
    end: formatMoment(schedule.endAt, context),
  });
  return (
    <Field label={t('common.schedule.label')} hint={hint} error={error}>
      <ChoiceChips<number | 'custom'>
        label={t('common.schedule.label')}
        value={selection}
        onChange={selectDuration}
        choices={[
          ...SHORTCUTS.map(({ dayCount, label }) => ({ value: dayCount, label: t(label) })),
          { value: 'custom', label: t('common.schedule.custom') },
        ]}
      />
      {selection === 'custom' && (
        <>
          {renderBoundary('startAt')}
          {renderBoundary('endAt')}
        </>
      )}
    </Field>
  );
}
