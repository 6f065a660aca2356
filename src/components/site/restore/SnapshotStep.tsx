import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { type RestoreSource, type Snapshot, useStartRestore } from '@/hooks/useRestore';
import { useTranslation } from '@/hooks/useTranslation';

interface SnapshotStepProps {
  source: RestoreSource;
  /** Newest first. */
  snapshots: Snapshot[];
  onBack: () => void;
}

export function SnapshotStep({ source, snapshots, onBack }: SnapshotStepProps) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const [snapshotId, setSnapshotId] = useState(snapshots[0]?.id);
  const startRestore = useStartRestore();
  const isLocal = useConnectionStatus() === 'local';

  if (!snapshotId) {
    return (
      <Screen title={t('site.restore.title')} onBack={onBack}>
        <EmptyState
          icon="archive"
          title={t('site.backups.never')}
          message={t('site.errors.backup_not_found')}
        >
          <Button variant="secondary" label={t('site.restore.changeLocation')} onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={!isLocal}
      isLoading={startRestore.isPending}
      onPress={() => startRestore.mutate({ ...source, snapshotId })}
    />
  );
  return (
    <Screen title={t('site.restore.choose')} footer={footer} onBack={onBack}>
      <Hint>{t('site.restore.chooseHint')}</Hint>
      <ChoiceList
        value={snapshotId}
        onChange={setSnapshotId}
        choices={snapshots.map(({ id, createdAt, isPreRestore }) => ({
          value: id,
          icon: isPreRestore ? 'arrow-undo' : 'archive',
          label: formatInstant(createdAt),
          description: isPreRestore ? t('site.values.preRestore') : undefined,
        }))}
      />
    </Screen>
  );
}
