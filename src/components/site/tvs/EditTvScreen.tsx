import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormSwitchRow, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { useListedRecord } from '@/components/records/useListedRecord';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { type Tv, useCreatePairingCode, useRevokeTv, useTvs, useUpdateTv } from '@/hooks/useTvs';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';
import { requestConfirmation } from '@/stores/confirmation';

import { PairingSheet } from './PairingSheet';
import { describeTvPresence, getTvName, getTvTone } from './tv-text';

const schema = z.object({
  name: createTextSchema(fieldLimits.TvUpdate.name),
  soundEnabled: z.boolean(),
  liveSoundEnabled: z.boolean(),
});

function TvForm({ tv }: { tv: Tv }) {
  const { t } = useTranslation();
  const timeContext = useTimeContext();
  const { name, soundEnabled, liveSoundEnabled } = tv;
  const form = useZodForm(schema, { name, soundEnabled, liveSoundEnabled });
  const updateTv = useUpdateTv(tv);
  const revokeTv = useRevokeTv();
  const createPairingCode = useCreatePairingCode();

  async function confirmRevocation(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle', { name: getTvName(tv, t) }),
      message: t('site.tvs.revokeMessage'),
      confirmLabel: t('devices.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    // useApiMutation has already shown the error.
    return revokeTv.mutateAsync(tv.id).then(
      () => true,
      () => false,
    );
  }

  return (
    <FormScreen
      title={getTvName(tv, t)}
      form={form}
      permission="manageBox"
      onSubmit={updateTv.mutateAsync}
      onDelete={tv.isMain ? undefined : confirmRevocation}
    >
      <Section>
        <ListRow
          icon="tv"
          tone={getTvTone(tv)}
          title={t(tv.isMain ? 'site.tvs.mainBox' : 'site.tvs.follower')}
          subtitle={describeTvPresence(tv, t, timeContext)}
        />
      </Section>
      {!tv.isPaired && (
        <OnlineButton
          variant="secondary"
          icon="keypad"
          label={t('site.tvs.getCode')}
          isLoading={createPairingCode.isPending}
          onPress={() => createPairingCode.mutate(tv.id)}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('site.tvs.name')}
        placeholder={t(tv.isMain ? 'site.tvs.main' : 'site.tvs.namePlaceholder')}
      />
      <Section hint={t('site.tvs.feedbackHint')}>
        <FormSwitchRow
          control={form.control}
          name="soundEnabled"
          icon="volume-high"
          title={t('site.fields.soundEnabled')}
          subtitle={t('site.tvs.soundHint')}
        />
        <FormSwitchRow
          control={form.control}
          name="liveSoundEnabled"
          icon="mic"
          title={t('site.fields.liveSoundEnabled')}
          subtitle={t('site.tvs.liveSoundHint')}
        />
      </Section>
      {createPairingCode.data && (
        <PairingSheet
          tvId={tv.id}
          pairing={createPairingCode.data}
          onClose={createPairingCode.reset}
        />
      )}
    </FormScreen>
  );
}

export function EditTvScreen() {
  const { t } = useTranslation();
  const query = useListedRecord(useTvs(), ({ items }) => items);
  return (
    <RecordLoader title={t('site.tvs.title')} query={query}>
      {(tv) => <TvForm tv={tv} />}
    </RecordLoader>
  );
}
