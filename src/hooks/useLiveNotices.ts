import { useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { invalidateEntities } from '@core/api/invalidation';

import { translate } from '@/lib/i18n';
import { claimLiveNotice } from '@/lib/live-notice';
import { queryClient } from '@/lib/query-client';
import { getServices } from '@/services';
import { showToast } from '@/stores/toasts';

import { showErrorToast } from './useApi';
import { useServerEvent } from './useConnection';
import { useLiveStatus } from './useLive';
import { useSession } from './useSession';

/** Keeps the live queries current, and announces a broadcast that another phone started. */
export function useLiveNotices(): void {
  const { deviceId } = useSession();
  const { data } = useLiveStatus();
  const session = data?.status === 'live' ? data.session : null;
  const [id, title, isOwn] = [session?.id, session?.title, session?.deviceId === deviceId];

  useServerEvent('live:status', () => void invalidateEntities(queryClient, ['LiveSession']));
  useEffect(() => {
    if (!id) return;
    void claimLiveNotice(id).then((isNew) => {
      if (!isNew || isOwn) return;
      showToast({
        message: translate('live.notice', { title }),
        action: { label: translate('live.view'), onPress: () => router.navigate('/live-now') },
      });
    });
  }, [id, title, isOwn]);
}

/** The setting for notices while the app is closed. The system holds its state. */
export function useLiveNotificationSetting() {
  const { liveNotifications } = getServices();
  const { data: isEnabled = false, refetch } = useQuery({
    queryKey: ['liveNotifications'],
    queryFn: liveNotifications.isEnabled,
    networkMode: 'always',
    staleTime: 0,
    meta: { entities: [], isPersisted: false },
  });

  async function applySetting(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) return liveNotifications.disable();
    if (await liveNotifications.enable(translate('live.notifications.title'))) return;
    showToast({
      tone: 'error',
      message: translate('live.notifications.denied'),
      action: { label: translate('common.openSettings'), onPress: Linking.openSettings },
    });
  }

  const setIsEnabled = (shouldEnable: boolean) =>
    void applySetting(shouldEnable).then(() => refetch(), showErrorToast);
  return { isEnabled, setIsEnabled };
}
