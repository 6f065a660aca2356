import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { clearCache } from '@/lib/cache-persistence';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // A cached response that a screen cannot render would crash it again before any refetch.
  const restartApp = () => clearCache().finally(retry);
  return (
    <MessageScreen
      icon="alert-circle"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={restartApp} />
    </MessageScreen>
  );
}
