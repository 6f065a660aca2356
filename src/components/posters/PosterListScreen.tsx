import { router } from 'expo-router';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ScheduleRow } from '@/components/records/ScheduleRow';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useScheduleSections } from '@/components/records/useScheduleSections';
import { useDeletePoster, usePosters } from '@/hooks/usePosters';
import { useTranslation } from '@/hooks/useTranslation';

export function PosterListScreen() {
  const { t } = useTranslation();
  const current = usePosters('current');
  const ended = usePosters('ended');
  return (
    <RecordListScreen
      title={t('content.posters.title')}
      query={{ ...current, loadMore: ended.loadMore, isLoadingMore: ended.isLoadingMore }}
      sections={useScheduleSections('posters', current.data, ended.data)}
      renderRow={(poster) => (
        <ScheduleRow
          title={poster.title || t('content.posters.edit')}
          schedule={poster}
          leading={<MediaThumbnail mediaKey={poster.imageKey} />}
          onPress={() => router.push(`/posters/${poster.id}`)}
        />
      )}
      header={<SlideOffBanner kind="posters" />}
      permission="editContent"
      addHref="/posters/new"
      onDelete={useDeletePoster()}
      empty={{
        icon: 'image',
        title: t('content.posters.emptyTitle'),
        message: t('content.posters.emptyMessage'),
        actionLabel: t('content.posters.addFirst'),
      }}
    />
  );
}
