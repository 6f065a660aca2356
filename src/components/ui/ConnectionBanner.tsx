import { router } from 'expo-router';

import { useConnectionStatus } from '@/hooks/useConnection';
import { useTranslation } from '@/hooks/useTranslation';
import { connectToBox } from '@/lib/connection';

import { Banner } from './Banner';

export function ConnectionBanner() {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  if (status === 'identityChanged') {
    return (
      <Banner
        tone="danger"
        icon="shield"
        title={t('connection.status.identityChanged')}
        message={t('connection.identityChangedBanner')}
        action={{ label: t('connection.review'), onPress: () => router.navigate('/connection') }}
      />
    );
  }
  if (status !== 'offline') return null;
  return (
    <Banner
      tone="inverse"
      icon="cloud-offline"
      title={t('connection.status.offline')}
      message={t('connection.offlineBanner')}
      action={{ label: t('common.retry'), onPress: connectToBox }}
    />
  );
}
