import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import type { Schemas } from '@core/api/types';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useDeleteLiveSource, useSaveLiveSource, useTestLiveSource } from '@/hooks/useLiveSources';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeLiveError, type LiveSource, SOURCE_KINDS } from '@/lib/live';
import { createTextSchema, withMessage } from '@/lib/validation';
import { useLiveSetup } from '@/stores/live-setup';

import { SOURCE_ICONS } from './SourceSheets';
import { SourceTestResult } from './SourceTestResult';

const limits = fieldLimits.LiveSourceCreate;
const EXAMPLE_URLS = {
  camera: 'rtsp://192.168.1.64:554/stream1',
  audio: 'http://192.168.1.50:8000/live.mp3',
};
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A saved source keeps its address while the address, user name and password are all empty. */
function createSchema(isSaved: boolean) {
  return z
    .object({
      kind: z.enum(SOURCE_KINDS),
      name: createTextSchema(limits.name),
      url: createTextSchema(limits.url),
      username: createTextSchema(limits.username),
      password: createTextSchema(limits.password),
    })
    .refine(({ url, username, password }) => url || (isSaved && !username && !password), {
      path: ['url'],
      ...withMessage('common.required'),
    });
}

interface SourceFormProps {
  source?: LiveSource;
  /** Set when the Live tab asked for this source, which is then selected once it is saved. */
  requestedKind?: Schemas['SourceKind'];
}

export function SourceForm({ source, requestedKind }: SourceFormProps) {
  const { t } = useTranslation();
  const saveSource = useSaveLiveSource(source);
  const deleteSource = useDeleteLiveSource();
  const test = useTestLiveSource();
  const form = useZodForm(createSchema(Boolean(source)), {
    kind: source?.kind ?? requestedKind ?? 'camera',
    name: source?.name ?? '',
    url: '',
    username: '',
    password: '',
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  async function saveValues(values: Schemas['LiveSourceCreate']): Promise<void> {
    const { id } = await saveSource(values);
    if (!requestedKind) return;
    useLiveSetup.setState(
      kind === 'camera' ? { cameraId: id } : { extraAudio: 'stream', audioSourceId: id },
    );
  }

  async function testSource(): Promise<void> {
    if (await form.trigger('url')) test.mutate({ ...form.getValues(), id: source?.id });
  }

  return (
    <FormScreen
      title={t(source ? `live.sources.kinds.${kind}` : `live.sources.add.${kind}`)}
      form={form}
      permission="broadcast"
      onSubmit={saveValues}
      onDelete={source && (() => deleteSource(source))}
    >
      {!source && !requestedKind && (
        <FormChoiceChips
          control={control}
          name="kind"
          variant="segmented"
          label={t('live.sources.kind')}
          choices={SOURCE_KINDS.map((value) => ({
            value,
            label: t(`live.sources.kinds.${value}`),
            icon: SOURCE_ICONS[value],
          }))}
        />
      )}
      <FormTextField control={control} name="name" label={t('common.fields.name')} />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="url"
        inputMode="url"
        label={t('live.fields.origin')}
        placeholder={source?.origin ?? EXAMPLE_URLS[kind]}
        hint={t(source ? 'live.sources.savedAddressHint' : 'live.sources.addressHint')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="username"
        label={t('live.sources.username')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={control}
        name="password"
        secureTextEntry
        label={t('live.sources.password')}
      />
      <OnlineButton
        variant="secondary"
        icon="pulse"
        label={t('live.sources.test')}
        isLoading={test.isPending}
        onPress={testSource}
      />
      {test.isError && <Banner tone="danger" message={describeLiveError(test.error)} />}
      {test.data && <SourceTestResult result={test.data} />}
    </FormScreen>
  );
}
