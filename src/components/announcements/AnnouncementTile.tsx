import { getScheduleStatus } from '@core/time/schedule';

import { Badge } from '@/components/ui/Badge';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/colors';
import { useAnnouncements } from '@/hooks/useAnnouncements';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

export function AnnouncementTile({ tone, caption }: { tone?: Tone; caption?: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const showing = useAnnouncements('current').data?.filter(
    (announcement) => getScheduleStatus(announcement, now) === 'showing',
  );
  const urgentCount = showing?.filter((announcement) => announcement.urgent).length ?? 0;
  return (
    <Tile
      href="/announcements"
      icon="megaphone"
      tone={tone}
      label={t('announcements.title')}
      caption={caption}
      value={showing?.length}
      badge={
        urgentCount > 0 && (
          <Badge tone="danger" label={t('announcements.urgentCount', { total: urgentCount })} />
        )
      }
    />
  );
}
