import { type ListSection, RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useVisibilitySections } from '@/components/records/useVisibilitySections';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeleteVideo, useVideos, type Video } from '@/hooks/useVideos';
import { type QueuedVideo, useVideoQueue } from '@/stores/video-queue';

import { AddVideoButtons } from './AddVideoButtons';
import { confirmCancellation, QueuedVideoRow } from './QueuedVideoRow';
import { VideoRow } from './VideoRow';

function isStored(video: Video | QueuedVideo): video is Video {
  return 'status' in video;
}

export function VideoListScreen() {
  const { t } = useTranslation();
  const canEdit = usePermission('editContent');
  const videos = useVideos();
  const deleteVideo = useDeleteVideo();
  const queuedVideos = useVideoQueue((queue) => queue.videos);
  const filterByStatus = (status: Video['status']) =>
    videos.data?.filter((video) => video.status === status) ?? [];
  const sections: ListSection<Video | QueuedVideo>[] = [
    { title: t('videos.sections.queued'), items: queuedVideos },
    { title: t('videos.sections.failed'), color: 'danger', items: filterByStatus('failed') },
    { title: t('videos.sections.pending'), items: filterByStatus('pending') },
    ...useVisibilitySections(filterByStatus('ready'), 'videos'),
  ];
  return (
    <RecordListScreen
      title={t('videos.title')}
      query={videos}
      sections={sections}
      renderRow={(video) =>
        isStored(video) ? <VideoRow video={video} /> : <QueuedVideoRow video={video} />
      }
      permission="editContent"
      header={
        <>
          <SlideOffBanner kind="videos" />
          {canEdit && <AddVideoButtons />}
        </>
      }
      onDelete={(video) => (isStored(video) ? deleteVideo(video) : confirmCancellation(video))}
      empty={{
        icon: 'play',
        title: t(canEdit ? 'videos.addFirst' : 'videos.emptyTitle'),
        message: t('videos.emptyMessage'),
      }}
    />
  );
}
