import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';

import { FormTextField } from '@/components/form/fields';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Sheet } from '@/components/ui/Sheet';
import { type Device, useRenameDevice, useRevokeDevice } from '@/hooks/useDevices';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { createTextSchema } from '@/lib/validation';
import { requestConfirmation } from '@/stores/confirmation';

const schema = z.object({ name: createTextSchema(fieldLimits.DeviceUpdate.name) });

export function DeviceSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(schema, { name: device.name });
  const rename = useRenameDevice(device.id);
  const revoke = useRevokeDevice(device.id);

  async function confirmAndRevoke(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle', { name: device.name }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate(undefined, { onSuccess: onClose });
  }

  return (
    <Sheet title={device.user.displayName} onClose={onClose}>
      <FormTextField control={control} name="name" label={t('devices.name')} />
      <OnlineButton
        label={t('common.save')}
        isLoading={rename.isPending}
        onPress={handleSubmit((values) => rename.mutate(values, { onSuccess: onClose }))}
      />
      <OnlineButton
        variant="plainDestructive"
        icon="log-out-outline"
        label={t('devices.revoke')}
        isLoading={revoke.isPending}
        onPress={confirmAndRevoke}
      />
    </Sheet>
  );
}
