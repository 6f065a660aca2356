import { useState } from 'react';

import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';
import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { type Device, useDevices, useRevokeInactiveDevices } from '@/hooks/useDevices';
import { useTimeContext } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { formatMoment } from '@/lib/schedule';
import { requestConfirmation } from '@/stores/confirmation';

import { DeviceSheet } from './DeviceSheet';

export function DeviceListScreen() {
  const { t } = useTranslation();
  const { deviceId } = useSession();
  const context = useTimeContext();
  const devices = useDevices();
  const revokeInactive = useRevokeInactiveDevices();
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  const activeDevices = devices.data?.filter((device) => !device.isInactive) ?? [];
  const inactiveDevices = devices.data?.filter((device) => device.isInactive) ?? [];

  async function confirmAndRevokeInactive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.removeInactiveTitle', { total: inactiveDevices.length }),
      message: t('devices.removeInactiveMessage'),
      confirmLabel: t('devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInactive.mutate();
  }

  function renderRow(device: Device) {
    const moment = device.isInactive
      ? formatDate(getSiteDate(device.lastSeen, context.timeZone), 'dayMonthYear', context.language)
      : formatMoment(device.lastSeen, context);
    const activity =
      device.id === deviceId ? t('devices.thisPhone') : t('devices.lastSeen', { moment });
    return (
      <ListRow
        icon="phone-portrait"
        tone={device.isInactive ? 'neutral' : 'primary'}
        title={device.name}
        subtitle={`${device.user.displayName}\n${activity}`}
        onPress={() => setSelectedDevice(device)}
      />
    );
  }

  return (
    <>
      <RecordListScreen
        title={t('devices.title')}
        query={devices}
        sections={[
          { title: t('devices.active'), items: activeDevices },
          { title: t('devices.inactive'), items: inactiveDevices },
        ]}
        renderRow={renderRow}
        permission="manageUsers"
        empty={{
          icon: 'phone-portrait',
          title: t('devices.title'),
          message: t('devices.emptyMessage'),
        }}
        footer={
          inactiveDevices.length > 0 && (
            <OnlineButton
              variant="secondary"
              icon="trash-outline"
              label={t('devices.removeInactive')}
              isLoading={revokeInactive.isPending}
              onPress={confirmAndRevokeInactive}
            />
          )
        }
      />
      {selectedDevice && (
        <DeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
      )}
    </>
  );
}
