import { Tile } from '@/components/ui/Tile';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

export function PrayerTile() {
  const { t } = useTranslation();
  const caption = usePrayerSchedule().data?.settings.locationName ?? undefined;
  return (
    <Tile href="/prayer" icon="moon" tone="accent" label={t('prayer.title')} caption={caption} />
  );
}
