import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PRAYER_ANCHORS } from '@core/schedule/types';

import { type BindingProps, useFormField } from '@/components/form/fields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { DateTimeRow, PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useTranslation } from '@/hooks/useTranslation';
import type { ActivityStart } from '@/lib/activities';

const INITIAL_STARTS = {
  prayer: { afterPrayer: 'maghrib', time: null },
  clock: { afterPrayer: null, time: '09:00' },
  allDay: { afterPrayer: null, time: null },
} as const satisfies Record<string, ActivityStart>;

type StartMode = keyof typeof INITIAL_STARTS;

function getStartMode({ afterPrayer, time }: ActivityStart): StartMode {
  if (afterPrayer) return 'prayer';
  return time ? 'clock' : 'allDay';
}

/** Edits an ActivityStart. children are rows shown below the clock time. */
export function StartField<Values extends FieldValues, Output>({
  allowsAllDay,
  children,
  ...binding
}: BindingProps<Values, Output> & PropsWithChildren<{ allowsAllDay?: boolean }>) {
  const { t } = useTranslation();
  const { getPrayerName, formatStart } = useActivityLabels();
  const { value, onChange, error, isReadOnly } = useFormField(binding);
  const start: ActivityStart = value;
  const mode = getStartMode(start);
  const modes: StartMode[] = allowsAllDay ? ['prayer', 'clock', 'allDay'] : ['prayer', 'clock'];

  if (isReadOnly) {
    return (
      <Section>
        <ListRow
          isField
          icon="time"
          title={t('schedule.start.label')}
          subtitle={formatStart(start.afterPrayer, start.time) || t('schedule.start.allDay')}
        />
        {start.time && children}
      </Section>
    );
  }

  return (
    <Field label={t('schedule.start.label')} error={error}>
      <ChoiceChips
        variant="segmented"
        label={t('schedule.start.label')}
        choices={modes.map((choice) => ({ value: choice, label: t(`schedule.start.${choice}`) }))}
        value={mode}
        onChange={(newMode) => newMode !== mode && onChange(INITIAL_STARTS[newMode])}
      />
      {start.afterPrayer && (
        <Section>
          <PickerRow
            icon="moon"
            title={t('schedule.start.prayer')}
            choices={PRAYER_ANCHORS.map((prayer) => ({
              value: prayer,
              label: getPrayerName(prayer),
            }))}
            value={start.afterPrayer}
            onChange={(afterPrayer) => onChange({ afterPrayer, time: null })}
          />
        </Section>
      )}
      {start.time && (
        <Section>
          <DateTimeRow
            mode="time"
            title={t('common.schedule.startAtTime')}
            value={start.time}
            onChange={(time) => onChange({ afterPrayer: null, time })}
          />
          {children}
        </Section>
      )}
    </Field>
  );
}
