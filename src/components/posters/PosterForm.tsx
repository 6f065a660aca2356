import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { getScheduleStatus } from '@core/time/schedule';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ScheduleField } from '@/components/form/ScheduleField';
import { FormImageField } from '@/components/media/FormImageField';
import { useTimeContext } from '@/hooks/useNow';
import { type Poster, useDeletePoster, useSavePoster } from '@/hooks/usePosters';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { requiredImageKeySchema } from '@/lib/image-key';
import { createSchedule, scheduleSchema } from '@/lib/schedule';
import { createTextSchema } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

const DURATIONS_SEC = [10, 15, 30, 60];
const DEFAULT_DURATION_SEC = 15;
const DEFAULT_DAY_COUNT = 7;

const schema = z.object({
  imageKey: requiredImageKeySchema,
  title: createTextSchema(fieldLimits.PosterCreate.title),
  durationSec: z.number(),
  schedule: scheduleSchema,
});

export function PosterForm({ poster }: { poster?: Poster }) {
  const { t } = useTranslation();
  const context = useTimeContext();
  const savePoster = useSavePoster(poster);
  const deletePoster = useDeletePoster();
  const durationSec = poster?.durationSec ?? DEFAULT_DURATION_SEC;
  const form = useZodForm(schema, {
    imageKey: poster?.imageKey ?? null,
    title: poster?.title ?? '',
    durationSec,
    schedule: poster
      ? { startAt: poster.startAt, endAt: poster.endAt }
      : createSchedule(DEFAULT_DAY_COUNT, context),
  });
  const { control } = form;
  const durationChoices = [...new Set([...DURATIONS_SEC, durationSec])]
    .sort((first, second) => first - second)
    .map((count) => ({ value: count, label: t('content.seconds', { count }) }));

  async function saveValues({ schedule, ...fields }: z.output<typeof schema>): Promise<void> {
    await savePoster({ ...fields, ...schedule });
    showToast({ message: t(`content.posters.saved.${getScheduleStatus(schedule, context.now)}`) });
  }

  return (
    <FormScreen
      title={t(poster ? 'content.posters.edit' : 'content.posters.new')}
      form={form}
      permission="editContent"
      submitLabel={poster ? undefined : t('announcements.publish')}
      submitIcon={poster ? undefined : 'tv'}
      onSubmit={saveValues}
      onDelete={poster && (() => deletePoster(poster))}
    >
      <FormImageField
        control={control}
        name="imageKey"
        purpose="poster"
        isRequired
        allowsCamera
        label={t('content.fields.imageKey')}
        hint={t('content.posters.imageHint')}
      />
      <ScheduleField control={control} name="schedule" />
      <FormChoiceChips
        control={control}
        name="durationSec"
        label={t('content.fields.durationSec')}
        choices={durationChoices}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('content.posters.name')}
        hint={t('content.posters.nameHint')}
      />
    </FormScreen>
  );
}
