import { getStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/hooks/useTranslation';
import { inspectVideoLink, useSaveVideo, useVideoLink } from '@/hooks/useVideos';
import { useZodForm } from '@/hooks/useZodForm';
import { describeError } from '@/lib/i18n';
import { createTextSchema } from '@/lib/validation';

import { PlayerFrame, PlayerNotice } from './PlayerFrame';
import {
  DEFAULT_VIDEO_SETTINGS,
  VideoSettingsFields,
  videoSettingsSchema,
} from './VideoSettingsFields';
import { YouTubePlayer } from './YouTubePlayer';

const INSPECTION_DELAY_MS = 500;

const schema = videoSettingsSchema.extend({
  url: createTextSchema({ ...fieldLimits.VideoCreate.url, minLength: 1 }),
});

export function VideoLinkForm() {
  const { t } = useTranslation();
  const saveVideo = useSaveVideo();
  const form = useZodForm(schema, { ...DEFAULT_VIDEO_SETTINGS, url: '' });
  const { control, setValue, getFieldState } = form;
  const url = useDebouncedValue(useWatch({ control, name: 'url' }).trim(), INSPECTION_DELAY_MS);
  const { data: link, error, isFetching } = useVideoLink(url);

  useEffect(() => {
    if (link && !getFieldState('title').isDirty) setValue('title', link.title ?? '');
  }, [link, getFieldState, setValue]);

  async function saveValues(values: z.output<typeof schema>): Promise<void> {
    // The user can save before the debounced check has run.
    const { title } = await inspectVideoLink(values.url);
    await saveVideo({ ...values, title: values.title || (title ?? ''), source: 'link' });
  }

  async function pasteLink(): Promise<void> {
    const text = await getStringAsync();
    if (text) setValue('url', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('videos.values.link')}
      form={form}
      permission="editContent"
      onSubmit={saveValues}
    >
      <FormTextField
        control={control}
        name="url"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="https://youtu.be/…"
        label={t('videos.fields.url')}
        hint={t('videos.linkHint')}
        {...(error && { error: describeError(error) })}
      />
      <Button
        isCompact
        variant="secondary"
        icon="clipboard"
        label={t('videos.paste')}
        onPress={pasteLink}
      />
      <PlayerFrame>
        {link ? (
          <YouTubePlayer youtubeId={link.youtubeId} />
        ) : (
          <PlayerNotice
            icon="logo-youtube"
            message={t(isFetching ? 'videos.checkingLink' : 'videos.previewHint')}
          />
        )}
      </PlayerFrame>
      {link?.title === null && <Banner message={t('videos.linkUnverified')} />}
      <VideoSettingsFields control={control} />
    </FormScreen>
  );
}
