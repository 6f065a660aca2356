import { router } from 'expo-router';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Field } from '@/components/ui/Field';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Sheet } from '@/components/ui/Sheet';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useLiveOverview } from '@/hooks/useLive';
import { type Recording, useRequestUpload } from '@/hooks/useRecordings';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeLiveError, listPrivacyChoices, PRIVACIES } from '@/lib/live';
import { createTextSchema } from '@/lib/validation';

const titleLimits = fieldLimits.RecordingUploadCreate.title;
const schema = z.object({ title: createTextSchema(titleLimits), privacy: z.enum(PRIVACIES) });

export function UploadSheet({ recording, onClose }: { recording: Recording; onClose: () => void }) {
  const { t } = useTranslation();
  const isCloudMode = useConnectionStatus() === 'cloud';
  const isDisconnected = useLiveOverview().data?.channel.isConnected === false;
  const canManageChannel = usePermission('manageChannel');
  const upload = useRequestUpload(recording.id);
  const defaultTitle = [recording.title, recording.speakerName].filter(Boolean).join(' - ');
  const { control, handleSubmit } = useZodForm(schema, {
    title: recording.uploadTitle || defaultTitle.slice(0, titleLimits.maxLength),
    privacy: recording.uploadPrivacy,
  });

  function openChannel(): void {
    onClose();
    router.push('/channel');
  }

  return (
    <Sheet title={t('live.uploads.title')} onClose={onClose}>
      {isDisconnected &&
        (canManageChannel ? (
          <Banner
            message={t('live.channel.introduction')}
            action={{ label: t('live.channel.connect'), onPress: openChannel }}
          />
        ) : (
          <Banner message={t('live.channel.failures.notConnected')} />
        ))}
      <FormTextField control={control} name="title" label={t('live.fields.uploadTitle')} />
      <Field label={t('live.fields.privacy')}>
        <Controller
          control={control}
          name="privacy"
          render={({ field: { value, onChange } }) => (
            <ChoiceList choices={listPrivacyChoices(t)} value={value} onChange={onChange} />
          )}
        />
      </Field>
      {isCloudMode && <Banner tone="primary" icon="wifi" message={t('live.uploads.wifiHint')} />}
      {upload.isError && <Banner tone="danger" message={describeLiveError(upload.error)} />}
      <OnlineButton
        icon="cloud-upload"
        label={t(isCloudMode ? 'live.uploads.queue' : 'live.uploads.start')}
        isDisabled={isDisconnected}
        isLoading={upload.isPending}
        onPress={handleSubmit((values) => upload.mutate(values, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}
