import { getStringAsync as readClipboard } from 'expo-clipboard';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useLinkRelay } from '@/hooks/useCloudLink';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeError } from '@/lib/i18n';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({ linkCode: createTextSchema(fieldLimits.CloudLinkRequest.linkCode) });

export function LinkCodeForm() {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useZodForm(schema, { linkCode: '' });
  const linkRelay = useLinkRelay();
  return (
    <>
      <FormTextField
        control={control}
        name="linkCode"
        label={t('site.cloud.linkCode')}
        hint={t('site.cloud.linkCodeHint')}
        placeholder="tabuh-relay:…"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {linkRelay.error && <Banner tone="danger" message={describeError(linkRelay.error)} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('site.cloud.paste')}
          onPress={async () =>
            setValue('linkCode', await readClipboard(), { shouldValidate: true })
          }
        />
        <OnlineButton
          icon="link"
          label={t('site.cloud.link')}
          isLoading={linkRelay.isPending}
          onPress={handleSubmit((values) => linkRelay.mutate(values))}
        />
      </ButtonRow>
    </>
  );
}
