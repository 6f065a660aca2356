import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { useBoxSource } from '@/hooks/useBoxSource';
import { usePermission } from '@/hooks/useSession';
import { useIsOnSiteWifi } from '@/hooks/useSiteWifi';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeleteVideo, useRetryVideo, useSaveVideo, type Video } from '@/hooks/useVideos';
import { useZodForm } from '@/hooks/useZodForm';
import { getServices } from '@/services';

import { PlayerFrame, PlayerNotice } from './PlayerFrame';
import { VideoSettingsFields, videoSettingsSchema } from './VideoSettingsFields';
import { YouTubePlayer } from './YouTubePlayer';

function VideoPreview({ video }: { video: Video }) {
  const { t } = useTranslation();
  const { VideoPlayer } = getServices();
  const source = useBoxSource(`/media/${video.mediaKey}`);
  // A player buffers as soon as it is mounted, which would spend mobile data.
  const isOnSiteWifi = useIsOnSiteWifi();
  if (video.youtubeId) return <YouTubePlayer youtubeId={video.youtubeId} />;
  if (video.status === 'failed')
    return <PlayerNotice icon="videocam-off" message={t('videos.notOnTv')} />;
  if (video.status === 'pending')
    return <PlayerNotice icon="hourglass" message={t('videos.converting')} />;
  if (!source || !isOnSiteWifi)
    return <PlayerNotice icon="wifi" message={t('videos.playbackNeedsWifi')} />;
  return <VideoPlayer source={source} />;
}

export function VideoForm({ video }: { video: Video }) {
  const { t } = useTranslation();
  const saveVideo = useSaveVideo(video);
  const deleteVideo = useDeleteVideo();
  const { mutate: retryVideo } = useRetryVideo();
  const { id, title, soundEnabled, active, source, mediaKey, url, failure } = video;
  const form = useZodForm(videoSettingsSchema, { title, soundEnabled, active });
  const canRetry = usePermission('editContent') && failure !== 'fileMissing';
  return (
    <FormScreen
      title={t('videos.edit')}
      form={form}
      permission="editContent"
      onSubmit={(settings) => saveVideo({ ...settings, source, mediaKey, url })}
      onDelete={() => deleteVideo(video)}
    >
      <PlayerFrame>
        <VideoPreview video={video} />
      </PlayerFrame>
      {failure && (
        <Banner
          tone="danger"
          message={t(`videos.failures.${failure}`)}
          action={
            canRetry ? { label: t('common.retry'), onPress: () => retryVideo(id) } : undefined
          }
        />
      )}
      <VideoSettingsFields control={form.control} />
    </FormScreen>
  );
}
