import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { VisibilityRow } from '@/components/form/VisibilityRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';
import { createTextSchema } from '@/lib/validation';

export const videoSettingsSchema = z.object({
  title: createTextSchema(fieldLimits.VideoCreate.title),
  soundEnabled: z.boolean(),
  active: z.boolean(),
});

type VideoSettings = z.input<typeof videoSettingsSchema>;

export const DEFAULT_VIDEO_SETTINGS: VideoSettings = {
  title: '',
  soundEnabled: false,
  active: true,
};

/** The fields that every video form has. */
export function VideoSettingsFields<Values extends VideoSettings, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const bindField = (name: keyof VideoSettings) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <FormTextField {...bindField('title')} label={t('announcements.fields.title')} />
      <Section>
        <FormSwitchRow
          {...bindField('soundEnabled')}
          icon="volume-high"
          title={t('videos.sound')}
          subtitle={t('videos.soundHint')}
        />
        <VisibilityRow {...bindField('active')} />
      </Section>
    </>
  );
}
