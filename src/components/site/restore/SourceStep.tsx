import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { fieldLimits } from '@core/api/generated/limits';
import { formatCode } from '@core/text/codes';

import { FormChoiceChips, FormTextField } from '@/components/form/fields';
import { InvitationScanner } from '@/components/join/InvitationScanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useConnectionStatus } from '@/hooks/useConnection';
import { type RestoreSource, type Snapshot, useListSnapshots } from '@/hooks/useRestore';
import { useTranslation } from '@/hooks/useTranslation';
import { useZodForm } from '@/hooks/useZodForm';
import { describeError } from '@/lib/i18n';
import { type JoinTarget, normalizeJoinCode, RECOVERY_KEY_LENGTH } from '@/lib/invitation';
import { readRelayLinkCode } from '@/lib/recovery-sheet';
import { createTextSchema, withMessage } from '@/lib/validation';
import { getServices } from '@/services';
import { showToast } from '@/stores/toasts';

import { LOCATION_ICONS } from '../backups/BackupSections';

const LOCATIONS = ['box', 'usb', 'relay'] as const;

const schema = z
  .object({
    isOtherBox: z.boolean(),
    location: z.enum(LOCATIONS),
    recoveryKey: z.string().transform(normalizeJoinCode),
    linkCode: createTextSchema(fieldLimits.RestoreSource.linkCode),
  })
  .refine(
    ({ isOtherBox, recoveryKey }) => !isOtherBox || recoveryKey.length === RECOVERY_KEY_LENGTH,
    {
      ...withMessage('site.restore.keyIncomplete'),
      path: ['recoveryKey'],
    },
  )
  .transform(({ isOtherBox, location, recoveryKey, linkCode }): RestoreSource =>
    isOtherBox ? { location, recoveryKey, linkCode: linkCode || null } : { location },
  );

interface SourceStepProps {
  onListed: (source: RestoreSource, snapshots: Snapshot[]) => void;
}

export function SourceStep({ onListed }: SourceStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useZodForm(schema, {
    isOtherBox: false,
    location: 'box',
    recoveryKey: '',
    linkCode: '',
  });
  const [isOtherBox, location] = useWatch({ control, name: ['isOtherBox', 'location'] });
  const [isScanning, setIsScanning] = useState(false);
  const listSnapshots = useListSnapshots();
  const isLocal = useConnectionStatus() === 'local';

  function reportCameraUnavailable(): void {
    setIsScanning(false);
    showToast({ message: t('site.restore.cameraUnavailable'), tone: 'error' });
  }

  async function startScanning(): Promise<void> {
    if (await getServices().scanner.requestPermission()) setIsScanning(true);
    else reportCameraUnavailable();
  }

  function fillFromSheet({ code }: JoinTarget, content: string): void {
    const linkCode = readRelayLinkCode(content);
    setValue('recoveryKey', formatCode(code), { shouldValidate: true });
    setValue('linkCode', linkCode ?? '');
    setValue('location', linkCode ? 'relay' : 'usb');
    setIsScanning(false);
  }

  if (isScanning) {
    return (
      <InvitationScanner
        hint={t('site.restore.scanHint')}
        onScan={fillFromSheet}
        onUnavailable={reportCameraUnavailable}
        onClose={() => setIsScanning(false)}
      />
    );
  }

  const findSnapshots = (source: RestoreSource) =>
    listSnapshots.mutate(source, { onSuccess: ({ items }) => onListed(source, items) });
  const footer = (
    <>
      {listSnapshots.error && <Banner tone="danger" message={describeError(listSnapshots.error)} />}
      <Button
        icon={isLocal ? 'search' : 'lock-closed'}
        label={t('site.restore.find')}
        isDisabled={!isLocal}
        isLoading={listSnapshots.isPending}
        onPress={handleSubmit(findSnapshots)}
      />
    </>
  );

  return (
    <Screen title={t('site.restore.title')} footer={footer}>
      <FormChoiceChips
        control={control}
        name="isOtherBox"
        variant="segmented"
        label={t('site.restore.origin')}
        hint={t(isOtherBox ? 'site.restore.otherBoxHint' : 'site.restore.thisBoxHint')}
        choices={[
          { value: false, label: t('site.restore.thisBox') },
          { value: true, label: t('site.restore.otherBox') },
        ]}
      />
      {isOtherBox && (
        <>
          <Button
            variant="secondary"
            icon="scan"
            label={t('site.restore.scan')}
            onPress={startScanning}
          />
          <FormTextField
            control={control}
            name="recoveryKey"
            label={t('site.recovery.key')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <Field label={t('site.restore.location')}>
        <ChoiceList
          value={location}
          onChange={(value) => setValue('location', value)}
          choices={LOCATIONS.map((value) => ({
            value,
            icon: LOCATION_ICONS[value],
            label: t(`site.backups.location.${value}`),
          }))}
        />
      </Field>
      {isOtherBox && location === 'relay' && (
        <FormTextField
          control={control}
          name="linkCode"
          label={t('site.cloud.linkCode')}
          hint={t('site.restore.linkCodeHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
}
