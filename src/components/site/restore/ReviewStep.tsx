import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showErrorToast } from '@/hooks/useApi';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { type Restore, useCancelRestore, useConfirmRestore } from '@/hooks/useRestore';
import { useTranslation } from '@/hooks/useTranslation';
import { translate } from '@/lib/i18n';
import { parseInvitation } from '@/lib/invitation';
import { joinBox } from '@/lib/join';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toasts';

import { StatusCard } from '../StatusCard';

/** A takeover replaces the box's identity, so this phone joins again with the recovery key. */
async function finishRestore(joinLink: string | null): Promise<void> {
  showToast({ message: translate('site.restore.done') });
  const target = joinLink && parseInvitation(joinLink);
  if (target) await joinBox(target).catch(showErrorToast);
  // Replacing the enrollment opens the Join screen, so this comes last.
  router.dismissTo('/');
}

export function ReviewStep({ restore }: { restore: Restore }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const [keptDeviceIds, setKeptDeviceIds] = useState(() => restore.devices.map(({ id }) => id));
  const confirmRestore = useConfirmRestore(restore.id);
  const cancelRestore = useCancelRestore();
  const isLocal = useConnectionStatus() === 'local';
  const moment = formatInstant(restore.snapshotCreatedAt ?? '');

  async function applyRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('site.restore.confirmTitle'),
      message: t('site.restore.confirmMessage', { moment }),
      confirmLabel: t('site.restore.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unlike a mutate callback, the promise settles even if an event has unmounted this step.
    const result = await confirmRestore.mutateAsync({ keptDeviceIds }).catch(showErrorToast);
    if (result) await finishRestore(result.joinLink);
  }

  const setDeviceKept = (deviceId: string, isKept: boolean) =>
    setKeptDeviceIds((ids) => (isKept ? [...ids, deviceId] : ids.filter((id) => id !== deviceId)));

  const footer = (
    <Button
      variant="destructive"
      icon="time"
      label={t('site.restore.apply')}
      isDisabled={!isLocal}
      isLoading={confirmRestore.isPending}
      onPress={applyRestore}
    />
  );

  return (
    <Screen title={t('site.restore.title')} footer={footer}>
      <StatusCard
        icon="shield-checkmark"
        tone="success"
        isBusy={confirmRestore.isPending}
        title={t(confirmRestore.isPending ? 'site.restore.applying' : 'site.restore.readyTitle')}
        message={moment}
      />
      {restore.devices.length > 0 && (
        <>
          <Banner icon="people" message={t('site.restore.reviewDevices')} />
          <Section title={t('site.restore.devices')}>
            {restore.devices.map(({ id, name, userName, role }) => (
              <SwitchRow
                key={id}
                icon={role ? 'phone-portrait' : 'tv'}
                title={name}
                subtitle={
                  role ? `${userName} · ${t(`users.values.${role}`)}` : t('site.tvs.follower')
                }
                value={keptDeviceIds.includes(id)}
                onChange={(isKept) => setDeviceKept(id, isKept)}
              />
            ))}
          </Section>
        </>
      )}
      <Section title={t('site.restore.effects')}>
        <ListRow
          icon="swap-horizontal"
          tone="accent"
          title={t('site.restore.replaced')}
          subtitle={t('site.restore.replacedDetail')}
        />
        <ListRow
          icon="people"
          title={t(restore.isTakeover ? 'site.restore.takeover' : 'site.restore.kept')}
          subtitle={t(
            restore.isTakeover ? 'site.restore.takeoverDetail' : 'site.restore.keptDetail',
          )}
        />
        <ListRow
          icon="arrow-undo"
          tone="success"
          title={t('site.restore.undoable')}
          subtitle={t('site.restore.undoableDetail')}
        />
      </Section>
      <Button
        variant="plain"
        label={t('site.restore.cancel')}
        isDisabled={!isLocal || confirmRestore.isPending}
        isLoading={cancelRestore.isPending}
        onPress={cancelRestore.mutate}
      />
    </Screen>
  );
}
