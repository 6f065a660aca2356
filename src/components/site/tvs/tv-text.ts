import type { Tv } from '@/hooks/useTvs';
import { formatMoment, type TimeContext } from '@/lib/schedule';
import type { Translate } from '@/lib/translator';

export function getTvName(tv: Tv, t: Translate): string {
  return tv.name || t(tv.isMain ? 'site.tvs.main' : 'site.tvs.follower');
}

export function describeTvPresence(tv: Tv, t: Translate, timeContext: TimeContext): string {
  if (!tv.isPaired) return t('site.tvs.unpaired');
  if (tv.isOnline) return t('site.tvs.online');
  if (!tv.lastSeen) return t('site.tvs.offline');
  return t('devices.lastSeen', { moment: formatMoment(tv.lastSeen, timeContext) });
}

export function getTvTone({ isPaired, isOnline }: Tv) {
  if (!isPaired) return 'accent';
  return isOnline ? 'success' : 'neutral';
}
