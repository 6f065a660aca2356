import { Tile } from '@/components/ui/Tile';
import { useIsOnline } from '@/hooks/useConnection';
import { useLiveStatus } from '@/hooks/useLive';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { ElapsedTime } from './ElapsedTime';

/** Broadcasters always see it. Everyone else sees it during a broadcast. */
export function LiveTile() {
  const { t } = useTranslation();
  const canBroadcast = usePermission('broadcast');
  const isOnline = useIsOnline();
  const { data } = useLiveStatus();
  const session = isOnline && data?.status === 'live' ? data.session : null;

  if (session?.startedAt) {
    return (
      <Tile
        icon="videocam"
        tone="urgent"
        href={canBroadcast ? '/live' : '/live-now'}
        label={t('live.liveNow')}
        caption={session.title}
        badge={<ElapsedTime since={session.startedAt} variant="numeral" />}
      />
    );
  }
  if (!canBroadcast) return null;
  return (
    <Tile
      icon="videocam"
      tone="danger"
      href="/live"
      label={t('live.title')}
      caption={t('live.start')}
    />
  );
}
