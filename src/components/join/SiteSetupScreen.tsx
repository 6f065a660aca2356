import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { useCompleteSetup } from '@/hooks/useBox';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeError } from '@/lib/i18n';
import { LANGUAGE_CHOICES, LANGUAGES } from '@/lib/language';
import { createTextSchema } from '@/lib/validation';

const schema = z.object({
  displayName: createTextSchema(fieldLimits.BoxSetup.displayName),
  siteName: createTextSchema(fieldLimits.BoxSetup.siteName),
  tvLang: z.enum(LANGUAGES),
});

export function SiteSetupScreen({ onSubmit }: { onSubmit: () => void }) {
  const { t, language } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, {
    displayName: '',
    siteName: '',
    tvLang: language,
  });
  const setup = useCompleteSetup();
  const footer = (
    <>
      {setup.error && <Banner tone="danger" message={describeError(setup.error)} />}
      <Button
        label={t('common.continue')}
        isLoading={setup.isPending}
        onPress={handleSubmit((values) => {
          onSubmit();
          setup.mutate(values);
        })}
      />
    </>
  );
  return (
    <Screen variant="root" title={t('join.setupTitle')} footer={footer}>
      <Hint>{t('join.setupMessage')}</Hint>
      <FormTextField
        control={control}
        name="displayName"
        label={t('join.yourName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="siteName"
        label={t('join.siteName')}
        hint={t('join.siteNameHint')}
        autoCapitalize="words"
      />
      <FormChoiceChips
        control={control}
        name="tvLang"
        variant="segmented"
        label={t('join.tvLanguage')}
        choices={LANGUAGE_CHOICES}
      />
    </Screen>
  );
}
