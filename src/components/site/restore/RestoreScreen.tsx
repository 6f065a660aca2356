import { useState } from 'react';

import { RecordLoader } from '@/components/records/RecordLoader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import {
  type Restore,
  type RestoreSource,
  type Snapshot,
  useCancelRestore,
  useRestoreStatus,
} from '@/hooks/useRestore';
import { useTranslation } from '@/hooks/useTranslation';

import { describeErrorCode } from '../error-text';
import { StatusCard } from '../StatusCard';
import { ReviewStep } from './ReviewStep';
import { SnapshotStep } from './SnapshotStep';
import { SourceStep } from './SourceStep';

function StagingStep({ restore }: { restore: Restore }) {
  const { t } = useTranslation();
  const cancelRestore = useCancelRestore();
  return (
    <Screen title={t('site.restore.title')} isRefreshable>
      {restore.errorCode ? (
        <StatusCard
          icon="alert-circle"
          tone="danger"
          title={t('site.restore.failedTitle')}
          message={`${describeErrorCode(restore.errorCode)} ${t('site.restore.nothingChanged')}`}
        >
          <Button
            label={t('site.restore.chooseAnother')}
            isLoading={cancelRestore.isPending}
            onPress={cancelRestore.mutate}
          />
        </StatusCard>
      ) : (
        <StatusCard
          isBusy
          icon="sync"
          tone="primary"
          title={t('site.restore.preparingTitle')}
          message={t('site.restore.preparingMessage')}
        />
      )}
    </Screen>
  );
}

/** The box holds the staged restore, so leaving and returning resumes at the same step. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const [listing, setListing] = useState<{ source: RestoreSource; snapshots: Snapshot[] }>();

  function renderStep({ restore }: { restore: Restore | null }) {
    if (restore?.state === 'ready') return <ReviewStep key={restore.id} restore={restore} />;
    if (restore) return <StagingStep restore={restore} />;
    if (listing) return <SnapshotStep {...listing} onBack={() => setListing(undefined)} />;
    return <SourceStep onListed={(source, snapshots) => setListing({ source, snapshots })} />;
  }

  return (
    <RecordLoader title={t('site.restore.title')} query={useRestoreStatus()}>
      {renderStep}
    </RecordLoader>
  );
}
