import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useTranslation } from '@/hooks/useTranslation';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="alert-circle"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={retry} />
    </MessageScreen>
  );
}
