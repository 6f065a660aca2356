import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Section } from '@/components/ui/Section';
import { type Recording, useCreateClip } from '@/hooks/useRecordings';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { type ClipEdge, moveClipEdge } from '@/lib/recordings';
import { createTextSchema } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

import { ClipScrubber } from './ClipScrubber';
import { RecordingPlayer } from './RecordingPlayer';

const DEFAULT_CLIP_SECONDS = 60;

const schema = z.object({
  title: createTextSchema(fieldLimits.RecordingClipCreate.title),
  soundEnabled: z.boolean(),
  range: z.object({ clipStart: z.number(), clipEnd: z.number() }),
});

export function ClipForm({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const { mutateAsync: createClip } = useCreateClip(recording.id);
  const [videoId] = useState(randomUUID);
  const [seekSec, setSeekSec] = useState(0);
  const form = useZodForm(schema, {
    title: recording.title,
    soundEnabled: false,
    range: { clipStart: 0, clipEnd: Math.min(recording.durationSec, DEFAULT_CLIP_SECONDS) },
  });
  const { control } = form;
  const { field: rangeField } = useController({ control, name: 'range' });

  function moveEdge(edge: ClipEdge, positionSec: number): void {
    const range = moveClipEdge(rangeField.value, edge, positionSec, recording.durationSec);
    rangeField.onChange(range);
    setSeekSec(range[edge]);
  }

  async function saveClip({ range, ...fields }: z.output<typeof schema>): Promise<void> {
    await createClip({ id: videoId, ...range, ...fields });
    showToast({ message: t('live.clips.saved') });
  }

  return (
    <FormScreen
      title={t('live.clips.title')}
      form={form}
      permission="editContent"
      submitLabel={t('live.clips.save')}
      submitIcon="cut"
      onSubmit={saveClip}
      onSaved={() => router.dismissTo('/videos')}
    >
      <RecordingPlayer recording={recording} seekSec={seekSec} />
      <ClipScrubber recording={recording} range={rangeField.value} onMove={moveEdge} />
      <FormTextField control={control} name="title" label={t('live.details.titleField')} />
      <Section>
        <FormSwitchRow
          control={control}
          name="soundEnabled"
          icon="volume-high"
          title={t('live.clips.sound')}
        />
      </Section>
    </FormScreen>
  );
}
