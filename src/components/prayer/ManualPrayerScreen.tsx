import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { MANUAL_PRAYER_NAMES } from '@core/prayer/names';
import { getBoxTime } from '@core/time/box-clock';
import { addDays, getSiteDate, MINUTE_MS, toInstant } from '@core/time/site-time';

import { FormChoiceChips, FormDateTimeRow } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Field } from '@/components/ui/Field';
import { Hint, Section } from '@/components/ui/Section';
import { useTimeContext } from '@/hooks/useNow';
import { useSaveManualPrayer } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { START_MARGIN_MS } from '@/lib/schedule';

import { StepperRow } from './StepperRow';

const KINDS = ['jenazah', 'raya', 'tarawih', 'other'] as const;
const DURATION_LIMITS = { minimum: 5, maximum: 240 };

function createSchema(timeZone: string) {
  return z
    .object({
      kind: z.enum(KINDS),
      startsNow: z.boolean(),
      date: z.string(),
      time: z.string(),
      durationMin: z.number(),
    })
    .transform(({ kind, startsNow, date, time, durationMin }) => {
      const start = startsNow ? getBoxTime() - START_MARGIN_MS : toInstant(date, time, timeZone);
      return { kind, start, end: start + durationMin * MINUTE_MS };
    })
    .refine(({ end }) => end > getBoxTime(), { path: ['time'] });
}

export function ManualPrayerScreen() {
  const { t, language } = useTranslation();
  const { now, timeZone } = useTimeContext();
  const savePrayer = useSaveManualPrayer();
  const form = useZodForm(createSchema(timeZone), {
    kind: 'jenazah',
    startsNow: true,
    date: addDays(getSiteDate(now, timeZone), 1),
    time: '08:30',
    durationMin: 10,
  });
  const { control } = form;
  const startsNow = useWatch({ control, name: 'startsNow' });
  const duration = useController({ control, name: 'durationMin' }).field;
  const isInPast = useController({ control, name: 'time' }).fieldState.invalid;
  return (
    <FormScreen
      title={t('prayer.manual.title')}
      form={form}
      permission="editContent"
      submitLabel={t(startsNow ? 'prayer.manual.start' : 'common.save')}
      onSubmit={({ kind, start, end }) =>
        savePrayer({
          kind,
          startAt: new Date(start).toISOString(),
          endAt: new Date(end).toISOString(),
        })
      }
    >
      <Hint>{t('prayer.manual.hint')}</Hint>
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('prayer.manual.kind')}
        choices={KINDS.map((value) => ({ value, label: MANUAL_PRAYER_NAMES[value][language] }))}
      />
      <FormChoiceChips
        control={control}
        name="startsNow"
        variant="segmented"
        label={t('prayer.manual.when')}
        choices={[
          { value: true, label: t('prayer.manual.now') },
          { value: false, label: t('prayer.manual.later') },
        ]}
      />
      <Field error={isInPast ? t('prayer.manual.inPast') : undefined}>
        <Section>
          {!startsNow && (
            <FormDateTimeRow
              control={control}
              name="date"
              mode="date"
              title={t('common.schedule.startAtDate')}
            />
          )}
          {!startsNow && (
            <FormDateTimeRow
              control={control}
              name="time"
              mode="time"
              title={t('common.schedule.startAtTime')}
            />
          )}
          <StepperRow
            title={t('prayer.manual.duration')}
            value={duration.value}
            limits={DURATION_LIMITS}
            step={5}
            onChange={duration.onChange}
          />
        </Section>
      </Field>
    </FormScreen>
  );
}
