import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Speaker } from '@core/schedule/types';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { FormImageField } from '@/components/media/FormImageField';
import { useDeleteSpeaker, useSaveSpeaker } from '@/hooks/useSpeakers';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { imageKeySchema } from '@/lib/image-key';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  name: createTextSchema(fieldLimits.SpeakerCreate.name),
  bio: createTextSchema(fieldLimits.SpeakerCreate.bio),
  photoKey: imageKeySchema,
});

export function SpeakerForm({ speaker }: { speaker?: Speaker }) {
  const { t } = useTranslation();
  const deleteSpeaker = useDeleteSpeaker();
  const form = useZodForm(schema, {
    name: speaker?.name ?? '',
    bio: speaker?.bio ?? '',
    photoKey: speaker?.photoKey ?? null,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(speaker ? 'kuliah.speakers.edit' : 'kuliah.speakers.new')}
      form={form}
      permission="editContent"
      onSubmit={useSaveSpeaker(speaker)}
      onDelete={speaker && (() => deleteSpeaker(speaker))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('kuliah.speakers.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormImageField
        control={control}
        name="photoKey"
        purpose="speakerPhoto"
        shape="circle"
        allowsCamera
        label={t('kuliah.speakers.photo')}
        hint={t('kuliah.speakers.photoHint')}
      />
      <FormTextField control={control} name="bio" label={t('kuliah.speakers.bio')} multiline />
    </FormScreen>
  );
}
