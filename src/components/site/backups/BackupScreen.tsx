import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import {
  type Backup,
  type BackupStatus,
  useBackupStatus,
  useStartBackup,
} from '@/hooks/useBackups';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useInstantFormatter } from '@/hooks/useInstantFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { StatusCard } from '../StatusCard';
import { BACKUP_STATE_STYLES, BackupHistory, BackupLocations } from './BackupSections';

function LatestBackup({ backup }: { backup?: Backup }) {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const startBackup = useStartBackup();
  const isRunning = backup?.state === 'running';
  const card = backup
    ? {
        ...BACKUP_STATE_STYLES[backup.state],
        title: t(`site.backups.state.${backup.state}`),
        message: isRunning ? t('site.backups.runningMessage') : formatInstant(backup.createdAt),
      }
    : ({
        icon: 'archive',
        tone: 'primary',
        title: t('site.backups.never'),
        message: t('site.backups.neverMessage'),
      } as const);
  return (
    <StatusCard {...card} isBusy={isRunning}>
      <OnlineButton
        icon="archive"
        label={t('site.backups.backUpNow')}
        isDisabled={isRunning}
        isLoading={startBackup.isPending}
        onPress={startBackup.mutate}
      />
    </StatusCard>
  );
}

function RecoveryRows({ status }: { status: BackupStatus }) {
  const { t } = useTranslation();
  const isLocal = useConnectionStatus() === 'local';
  const isCurrent = status.isRecoverySheetCurrent;
  return (
    <Section
      title={t('site.backups.recovery')}
      hint={isLocal ? undefined : t('common.errors.local_only')}
    >
      <ListRow
        icon="key"
        tone={isCurrent ? 'success' : 'accent'}
        title={t('site.recovery.title')}
        subtitle={t(isCurrent ? 'site.recovery.current' : 'site.recovery.outdated')}
        isDisabled={!isLocal}
        onPress={() => router.navigate('/recovery-sheet')}
      />
      <ListRow
        icon="time"
        title={t('site.restore.title')}
        subtitle={t('site.restore.subtitle')}
        isDisabled={!isLocal}
        onPress={() => router.navigate('/restore')}
      />
    </Section>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('site.backups.title')} isRefreshable>
      <QueryView query={useBackupStatus()}>
        {(status) => (
          <>
            <LatestBackup backup={status.recentBackups[0]} />
            <BackupLocations status={status} />
            <RecoveryRows status={status} />
            <BackupHistory backups={status.recentBackups} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
