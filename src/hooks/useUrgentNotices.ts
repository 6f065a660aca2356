import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { translate } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';

import { useServerEvent } from './useConnection';
import { useSession } from './useSession';

export function useUrgentNotices(): void {
  const { deviceId } = useSession();
  useServerEvent('urgent:notice', ({ title, authorDeviceId }) => {
    if (authorDeviceId === deviceId) return;
    void notificationAsync(NotificationFeedbackType.Warning);
    showToast({ tone: 'urgent', message: translate('announcements.urgentNotice', { title }) });
  });
}
