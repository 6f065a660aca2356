import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import type { Video } from '@/hooks/useVideos';
import { joinDetails } from '@/lib/activities';
import { formatDuration } from '@/lib/media-format';
import type { Translate } from '@/lib/translator';

function describeVideo(video: Video, t: Translate): string {
  if (video.failure) return t(`videos.failures.${video.failure}`);
  if (video.status === 'pending') return t('videos.converting');
  const length =
    video.durationSec === null
      ? t(`videos.values.${video.source}`)
      : formatDuration(video.durationSec);
  return joinDetails(length, t(video.soundEnabled ? 'videos.withSound' : 'videos.muted'));
}

export function VideoRow({ video }: { video: Video }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      title={video.title || t('videos.edit')}
      subtitle={describeVideo(video, t)}
      leading={
        <MediaThumbnail
          mediaKey={video.mediaKey}
          icon={video.youtubeId ? 'logo-youtube' : 'videocam'}
        />
      }
      trailing={video.status === 'pending' && <ActivityIndicator color={colors.primary} />}
      onPress={() => router.push(`/videos/${video.id}`)}
    />
  );
}
