import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { OnlineButton } from '@/components/ui/OnlineButton';
import {
  type MailPreference,
  useMailPreference,
  useSendTestMail,
  useUpdateMailPreference,
} from '@/hooks/useBoxHealth';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema, withMessage } from '@/lib/validation';
import { showToast } from '@/stores/toasts';

const schema = z.object({
  recipient: createTextSchema(fieldLimits.MailPreferenceUpdate.recipient).refine(
    (text) => text === '' || z.regexes.email.test(text),
    withMessage('site.mail.invalid'),
  ),
});

function MailForm({ preference }: { preference: MailPreference }) {
  const { t, language } = useTranslation();
  const { version, recipient, isServerConfigured } = preference;
  const form = useZodForm(schema, { recipient });
  const updatePreference = useUpdateMailPreference();
  const sendTestMail = useSendTestMail();
  const reportSent = () => showToast({ message: t('site.mail.testSent', { recipient }) });
  return (
    <FormScreen
      title={t('site.mail.title')}
      form={form}
      permission="manageBox"
      onSubmit={(values) => updatePreference.mutateAsync({ ...values, language, version })}
    >
      {isServerConfigured ? (
        <Banner tone="primary" icon="mail" message={t('site.mail.explanation')} />
      ) : (
        <Banner message={t('site.mail.notConfigured')} />
      )}
      <FormTextField
        control={form.control}
        name="recipient"
        label={t('site.fields.recipient')}
        hint={t('site.mail.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isServerConfigured && recipient !== '' && (
        <OnlineButton
          variant="secondary"
          icon="send"
          label={t('site.mail.test')}
          isDisabled={form.formState.isDirty}
          isLoading={sendTestMail.isPending}
          onPress={() => sendTestMail.mutate(undefined, { onSuccess: reportSent })}
        />
      )}
    </FormScreen>
  );
}

export function WarningMailScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('site.mail.title')} query={useMailPreference()}>
      {(preference) => <MailForm preference={preference} />}
    </RecordLoader>
  );
}
