import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useAnnouncement } from '@/hooks/useAnnouncements';
import { useTranslation } from '@/hooks/useTranslation';

import { AnnouncementForm } from './AnnouncementForm';

export function EditAnnouncementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('announcements.edit')} query={useAnnouncement(id)}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordLoader>
  );
}
