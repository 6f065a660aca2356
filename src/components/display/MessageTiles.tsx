import { getScheduleStatus } from '@core/time/schedule';

import { Badge } from '@/components/ui/Badge';
import { Tile } from '@/components/ui/Tile';
import { useNow } from '@/hooks/useNow';
import { usePosters } from '@/hooks/usePosters';
import { useTickers } from '@/hooks/useTickers';
import { useTranslation } from '@/hooks/useTranslation';
import { useVideos } from '@/hooks/useVideos';
import { useVideoQueue } from '@/stores/video-queue';

/** Each count is what is on the TV now. */
export function MessageTiles() {
  const { t } = useTranslation();
  const now = useNow();
  const tickers = useTickers().data?.filter((ticker) => ticker.active);
  const posters = usePosters('current').data?.filter(
    (poster) => getScheduleStatus(poster, now) === 'showing',
  );
  const videos = useVideos().data?.filter((video) => video.active && video.status === 'ready');
  const queuedCount = useVideoQueue((queue) => queue.videos.length);
  return (
    <>
      <Tile
        href="/tickers"
        icon="text"
        tone="solid"
        label={t('content.tickers.title')}
        value={tickers?.length}
      />
      <Tile
        href="/posters"
        icon="image"
        tone="solid"
        label={t('content.posters.title')}
        value={posters?.length}
      />
      <Tile
        href="/videos"
        icon="play"
        tone="solid"
        label={t('videos.title')}
        value={videos?.length}
        badge={
          queuedCount > 0 && <Badge tone="accent" icon="cloud-upload" label={String(queuedCount)} />
        }
      />
    </>
  );
}
