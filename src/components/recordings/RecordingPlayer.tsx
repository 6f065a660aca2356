import { PlayerFrame, PlayerNotice } from '@/components/videos/PlayerFrame';
import { useBoxSource } from '@/hooks/useBoxSource';
import type { Recording } from '@/hooks/useRecordings';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';

export function RecordingPlayer({
  recording,
  seekSec,
}: {
  recording: Recording;
  seekSec?: number;
}) {
  const { t } = useTranslation();
  const { VideoPlayer } = getServices();
  const { id, status } = recording;
  const source = useBoxSource(`/recordings/${id}/file`);

  function renderContent() {
    if (status !== 'ready') {
      return <PlayerNotice icon="film-outline" message={t(`live.recordings.status.${status}`)} />;
    }
    if (!source)
      return <PlayerNotice icon="cloud-offline" message={t('common.notCachedMessage')} />;
    return <VideoPlayer source={source} seekSec={seekSec} />;
  }

  return <PlayerFrame>{renderContent()}</PlayerFrame>;
}
