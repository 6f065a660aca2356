import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import { useCreatePairingCode, useCreateTv } from '@/hooks/useTvs';
import { useZodForm } from '@/hooks/useZodForm';
import { navigateBack } from '@/lib/navigation';
import { createTextSchema } from '@/lib/validation';

import { PairingSheet } from './PairingSheet';

const schema = z.object({ name: createTextSchema(fieldLimits.TvCreate.name) });

export function NewTvScreen() {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name: '' });
  const [id] = useState(randomUUID);
  const createTv = useCreateTv();
  const createPairingCode = useCreatePairingCode({ handlesErrors: true });

  async function addTv({ name }: { name: string }): Promise<void> {
    await createTv.mutateAsync({ id, name });
    await createPairingCode.mutateAsync(id);
  }

  return (
    <FormScreen
      title={t('site.tvs.new')}
      form={form}
      permission="manageBox"
      submitLabel={t('site.tvs.getCode')}
      submitIcon="keypad"
      onSubmit={addTv}
      onSaved={() => undefined}
    >
      <Banner tone="primary" message={t('site.tvs.requirement')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('site.tvs.name')}
        placeholder={t('site.tvs.namePlaceholder')}
      />
      {createPairingCode.data && (
        <PairingSheet tvId={id} pairing={createPairingCode.data} onClose={navigateBack} />
      )}
    </FormScreen>
  );
}
