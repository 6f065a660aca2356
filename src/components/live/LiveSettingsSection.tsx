import { router } from 'expo-router';

import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLiveNotificationSetting } from '@/hooks/useLiveNotices';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

export function LiveSettingsSection() {
  const { t } = useTranslation();
  const canListRecordings = usePermission('listRecordings');
  const canBroadcast = usePermission('broadcast');
  const canManageChannel = usePermission('manageChannel');
  const { isEnabled, setIsEnabled } = useLiveNotificationSetting();
  return (
    <Section title={t('live.title')}>
      {canListRecordings && (
        <ListRow
          icon="film"
          title={t('live.recordings.title')}
          onPress={() => router.push('/recordings')}
        />
      )}
      {canBroadcast && (
        <ListRow
          icon="videocam"
          title={t('live.sources.title')}
          onPress={() => router.push('/live-sources')}
        />
      )}
      {canManageChannel && (
        <ListRow
          icon="logo-youtube"
          tone="danger"
          title={t('live.channel.title')}
          onPress={() => router.push('/channel')}
        />
      )}
      <SwitchRow
        icon="notifications"
        title={t('live.notifications.title')}
        subtitle={t('live.notifications.hint')}
        value={isEnabled}
        onChange={setIsEnabled}
      />
    </Section>
  );
}
