import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import { OptionalDateTimeRow } from '@/components/schedule/OptionalDateTimeRow';
import { StartField } from '@/components/schedule/StartField';
import { useTranslation } from '@/hooks/useTranslation';
import type { ActivityStart } from '@/lib/activities';

interface SessionTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

/** A session's start, and its optional end if it starts at a clock time. */
export function SessionTimeField<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
}: SessionTimeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const start: ActivityStart = useWatch({ control, name: startName });
  return (
    <StartField control={control} name={startName}>
      <OptionalDateTimeRow
        control={control}
        name={endName}
        mode="time"
        title={t('kuliah.optionalEndTime')}
        initialValue={start.time ?? undefined}
      />
    </StartField>
  );
}
