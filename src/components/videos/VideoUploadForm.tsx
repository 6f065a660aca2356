import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useFormField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { formatFileSize } from '@/lib/media-format';
import { MAX_VIDEO_BYTES } from '@/lib/upload';
import { withMessage } from '@/lib/validation';
import { enqueueVideo } from '@/lib/video-queue';
import { getServices } from '@/services';

import { PlayerFrame, PlayerNotice } from './PlayerFrame';
import {
  DEFAULT_VIDEO_SETTINGS,
  VideoSettingsFields,
  videoSettingsSchema,
} from './VideoSettingsFields';

const fileSchema = z.object(
  { uri: z.string(), name: z.string(), sizeBytes: z.number() },
  withMessage('videos.fileRequired'),
);

const schema = videoSettingsSchema.extend({
  file: fileSchema
    .nullable()
    .pipe(fileSchema)
    .refine((file) => file.sizeBytes <= MAX_VIDEO_BYTES, withMessage('videos.tooLarge')),
});

export function VideoUploadForm() {
  const { t } = useTranslation();
  const { VideoPlayer } = getServices();
  const { pickVideo } = useFilePicker();
  const form = useZodForm(schema, { ...DEFAULT_VIDEO_SETTINGS, file: null });
  const { error } = useFormField({ control: form.control, name: 'file' });
  const file = useWatch({ control: form.control, name: 'file' });
  const uri = file?.uri;
  const source = useMemo(() => uri && { uri, headers: {} }, [uri]);

  async function chooseVideo(): Promise<void> {
    const pickedFile = await pickVideo();
    if (pickedFile) form.setValue('file', pickedFile, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('videos.upload')}
      form={form}
      permission="editContent"
      submitLabel={t('videos.startUpload')}
      submitIcon="cloud-upload"
      onSubmit={({ file: validFile, ...settings }) => enqueueVideo(validFile, settings)}
    >
      <Field
        error={error}
        hint={file ? t('videos.fileSize', { size: formatFileSize(file.sizeBytes) }) : undefined}
      >
        <PlayerFrame>
          {source ? (
            <VideoPlayer source={source} />
          ) : (
            <PlayerNotice icon="videocam" message={t('videos.fileHint')} />
          )}
        </PlayerFrame>
        <Button
          variant="secondary"
          icon="images"
          label={t(file ? 'videos.changeFile' : 'videos.chooseFile')}
          onPress={chooseVideo}
        />
      </Field>
      <VideoSettingsFields control={form.control} />
    </FormScreen>
  );
}
