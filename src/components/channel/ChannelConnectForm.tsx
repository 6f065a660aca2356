import * as Linking from 'expo-linking';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showErrorToast } from '@/hooks/useApi';
import { type Channel, useStartAuthorization } from '@/hooks/useChannel';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeLiveError } from '@/lib/live';
import { createTextSchema, withMessage } from '@/lib/validation';

const limits = fieldLimits.ChannelAuthorizationCreate;
const SETUP_STEPS = [
  { name: 'api', url: 'https://console.cloud.google.com/apis/library/youtube.googleapis.com' },
  { name: 'consent', url: 'https://console.cloud.google.com/auth/audience' },
  { name: 'client', url: 'https://console.cloud.google.com/auth/clients' },
] as const;

function createSchema(storedClientId: string) {
  return z
    .object({
      clientId: createTextSchema(limits.clientId),
      clientSecret: createTextSchema(limits.clientSecret),
    })
    .refine(({ clientId, clientSecret }) => clientSecret || clientId === storedClientId, {
      path: ['clientSecret'],
      ...withMessage('common.required'),
    });
}

export function ChannelConnectForm({ channel: { clientId, failure } }: { channel: Channel }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const authorize = useStartAuthorization();
  const form = useZodForm(createSchema(clientId), { clientId, clientSecret: '' });
  const footer = (
    <>
      {authorize.isError && <Banner tone="danger" message={describeLiveError(authorize.error)} />}
      {status === 'cloud' && <Banner icon="wifi" message={t('common.errors.local_only')} />}
      <Button
        icon="link"
        label={t('live.channel.connect')}
        isDisabled={status !== 'local'}
        isLoading={authorize.isPending}
        onPress={form.handleSubmit((values) => authorize.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={t('live.channel.title')} footer={footer}>
      <Banner
        tone={failure ? 'accent' : 'primary'}
        icon="logo-youtube"
        title={t('live.destinations.notConnected')}
        message={t(failure ? `live.channel.failures.${failure}` : 'live.channel.introduction')}
      />
      <FormTextField
        control={form.control}
        name="clientId"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('live.fields.clientId')}
      />
      <FormTextField
        control={form.control}
        name="clientSecret"
        secureTextEntry
        autoCapitalize="none"
        label={t('live.channel.clientSecret')}
        hint={clientId ? t('live.channel.secretHint') : undefined}
      />
      <Section title={t('live.channel.setupTitle')} hint={t('live.channel.setupHint')}>
        {SETUP_STEPS.map(({ name, url }) => (
          <ListRow
            key={name}
            leading={<Icon name="open-outline" color="primary" />}
            title={t(`live.channel.steps.${name}.title`)}
            subtitle={t(`live.channel.steps.${name}.detail`)}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </Section>
    </Screen>
  );
}
