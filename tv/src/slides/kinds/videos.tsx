import type { Schemas } from '@core/api/types';

import { useTv } from '../../hooks/display-queries';
import { useDisplayData } from '../../hooks/useDisplayData';
import { useTurn } from '../../rotation/turn';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { FilePlayer } from '../players/FilePlayer';
import { YouTubePlayer } from '../players/YouTubePlayer';

function VideoSlide({ video }: { video: Schemas['VideoResponse'] }) {
  const { index } = useTurn();
  const isMuted = !(useTv()?.soundEnabled && video.soundEnabled);
  if (video.youtubeId) {
    return <YouTubePlayer key={index} youtubeId={video.youtubeId} isMuted={isMuted} />;
  }
  return <FilePlayer key={index} mediaKey={video.mediaKey!} isMuted={isMuted} />;
}

export function useVideoSlides(): Slide[] {
  const { text } = useSite();
  const videos = useDisplayData('/display/videos', ['Video'])?.items ?? [];
  return videos.map((video) => ({
    key: `${video.id}:${video.version}`,
    title: video.title || text.video,
    coverage: 'captioned',
    group: 'videos',
    content: <VideoSlide video={video} />,
  }));
}
