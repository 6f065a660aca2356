import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { formatFingerprint } from '@core/text/codes';
import { isolateLeftToRight } from '@core/text/direction';

import { FormTextField } from '@/components/form/fields';
import { CONNECTION_ICONS } from '@/components/home/ConnectionPill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useConnectionStatus, useIsOnline } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { findBoxAddress } from '@/lib/box-discovery';
import { connectToBox } from '@/lib/connection';
import { updateAddresses } from '@/lib/enrollment';
import { describeError } from '@/lib/i18n';
import { addressSchema } from '@/lib/validation';
import { useSessionStore } from '@/stores/session';

const STATUS_TONES = {
  connecting: 'primary',
  local: 'success',
  cloud: 'success',
  offline: 'inverse',
  identityChanged: 'danger',
} as const;

const schema = z.object({ address: addressSchema });

function AddressForm({ fingerprint }: { fingerprint: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, { address: '' });
  const switchAddress = useMutation({
    async mutationFn(address: string) {
      await findBoxAddress({ fingerprint, localAddresses: [address] });
      await updateAddresses([address]);
      await connectToBox();
    },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('connection.newAddress')}
        hint={t('connection.newAddressHint')}
        placeholder={t('connection.addressExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {switchAddress.error && <Banner tone="danger" message={describeError(switchAddress.error)} />}
      <Button
        label={t('connection.connect')}
        isLoading={switchAddress.isPending}
        onPress={handleSubmit(({ address }) => switchAddress.mutate(address))}
      />
    </>
  );
}

/** isRoot is set when the phone has no cached session, so no other screen can open yet. */
export function ConnectionScreen({ isRoot }: { isRoot?: boolean }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const isOnline = useIsOnline();
  const enrollment = useSessionStore((session) => session.enrollment);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  if (!enrollment) return null;

  // Through the relay nothing is wrong, so the form waits until the user asks for it.
  const showsAddressForm =
    status === 'cloud' ? isEditingAddress : status === 'offline' || status === 'identityChanged';
  return (
    <Screen title={t('connection.title')} variant={isRoot ? 'root' : 'list'} hidesConnectionBanner>
      <Banner
        tone={STATUS_TONES[status]}
        icon={CONNECTION_ICONS[status]}
        title={t(`connection.status.${status}`)}
        message={t(`connection.explanation.${status}`)}
        action={isOnline ? undefined : { label: t('common.retry'), onPress: connectToBox }}
      />
      <Section>
        <ListRow
          icon="tv"
          title={t('join.address')}
          subtitle={isolateLeftToRight(enrollment.localAddresses[0] ?? '')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('join.identity')}
          subtitle={isolateLeftToRight(formatFingerprint(enrollment.fingerprint))}
        />
        <ListRow
          icon="cloud"
          title={t('connection.cloudLink')}
          subtitle={t(enrollment.relayAddress ? 'connection.linked' : 'connection.notLinked')}
        />
      </Section>
      {showsAddressForm && <AddressForm fingerprint={enrollment.fingerprint} />}
      {status === 'cloud' && !isEditingAddress && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('connection.changeAddress')}
          onPress={() => setIsEditingAddress(true)}
        />
      )}
      <Button
        variant="secondary"
        icon="scan"
        label={t('connection.joinAgain')}
        onPress={() => router.push('/join')}
      />
    </Screen>
  );
}
