import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { FormImageField } from '@/components/media/FormImageField';
import { RecordLoader } from '@/components/records/RecordLoader';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { Hint } from '@/components/ui/Section';
import { type Branding, useBranding, useSaveBranding } from '@/hooks/useBranding';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { imageKeySchema } from '@/lib/image-key';
import { createTextSchema } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

const schema = z.object({
  name: createTextSchema(fieldLimits.BoxUpdate.name),
  logoKey: imageKeySchema,
  donationQrKey: imageKeySchema,
  donationText: createTextSchema(fieldLimits.BrandingUpdate.donationText),
});

function BrandingForm({
  branding: { logoKey, donationQrKey, donationText },
}: {
  branding: Branding;
}) {
  const { t } = useTranslation();
  const saveBranding = useSaveBranding();
  const form = useZodForm(schema, {
    name: useSession().box.name,
    logoKey,
    donationQrKey,
    donationText,
  });
  const { control } = form;
  const { dirtyFields } = form.formState;

  async function saveValues(values: z.output<typeof schema>): Promise<void> {
    await saveBranding(
      Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields)),
    );
    showToast({ message: t('content.branding.saved') });
  }

  return (
    <FormScreen
      title={t('content.branding.title')}
      form={form}
      permission="editContent"
      onSubmit={saveValues}
    >
      <FormTextField
        control={control}
        name="name"
        autoCapitalize="words"
        label={t('content.branding.name')}
      />
      <FormImageField
        control={control}
        name="logoKey"
        purpose="logo"
        shape="square"
        label={t('content.fields.logoKey')}
        hint={t('content.branding.logoHint')}
      />
      <FormImageField
        control={control}
        name="donationQrKey"
        purpose="donationQr"
        isCropped
        shape="square"
        label={t('content.fields.donationQrKey')}
        hint={t('content.branding.qrHint')}
      />
      <FormTextField
        control={control}
        name="donationText"
        multiline
        label={t('content.fields.donationText')}
        hint={t('content.branding.textHint')}
      />
      <SlideOffBanner kind="donation" />
      <Hint>{t('content.branding.noPayments')}</Hint>
    </FormScreen>
  );
}

export function BrandingScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('content.branding.title')} query={useBranding()}>
      {(branding) => <BrandingForm branding={branding} />}
    </RecordLoader>
  );
}
