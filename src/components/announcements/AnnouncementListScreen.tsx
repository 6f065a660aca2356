import { RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useScheduleSections } from '@/components/records/useScheduleSections';
import { useAnnouncements, useDeleteAnnouncement } from '@/hooks/useAnnouncements';
import { useTranslation } from '@/hooks/useTranslation';

import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementListScreen() {
  const { t } = useTranslation();
  const current = useAnnouncements('current');
  const ended = useAnnouncements('ended');
  return (
    <RecordListScreen
      title={t('announcements.title')}
      query={{ ...current, loadMore: ended.loadMore, isLoadingMore: ended.isLoadingMore }}
      sections={useScheduleSections('announcements', current.data, ended.data)}
      renderRow={(announcement) => <AnnouncementRow announcement={announcement} />}
      header={<SlideOffBanner kind="announcements" />}
      permission="editContent"
      addHref="/announcements/new"
      onDelete={useDeleteAnnouncement()}
      empty={{
        icon: 'megaphone',
        title: t('announcements.emptyTitle'),
        message: t('announcements.emptyMessage'),
        actionLabel: t('announcements.addFirst'),
      }}
    />
  );
}
