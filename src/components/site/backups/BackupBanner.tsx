import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useBackupStatus } from '@/hooks/useBackups';
import { useTranslation } from '@/hooks/useTranslation';

export function BackupBanner() {
  const { t } = useTranslation();
  const status = useBackupStatus().data;
  // A box that has not had its first nightly backup has nothing to lose yet.
  if (!status?.recentBackups.length) return null;
  if (!status.hasRecentOffBoxCopy) {
    return (
      <Banner
        icon="archive"
        message={t('site.backups.noOffBoxBanner')}
        action={{ label: t('connection.review'), onPress: () => router.navigate('/backups') }}
      />
    );
  }
  if (status.isRecoverySheetCurrent) return null;
  return (
    <Banner
      icon="key"
      message={t('site.recovery.banner')}
      action={{
        label: t('site.recovery.print'),
        onPress: () => router.navigate('/recovery-sheet'),
      }}
    />
  );
}
