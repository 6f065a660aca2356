import { StyleSheet } from 'react-native';

import { AnnouncementTile } from '@/components/announcements/AnnouncementTile';
import { FinanceTile } from '@/components/finance/FinanceTile';
import { TreasurerTiles } from '@/components/finance/TreasurerTiles';
import { LiveTile } from '@/components/live/LiveTile';
import { PrayerBanners } from '@/components/prayer/PrayerBanners';
import { PrayerHero } from '@/components/prayer/PrayerHero';
import { KuliahTile } from '@/components/schedule/KuliahTile';
import { BackupBanner } from '@/components/site/backups/BackupBanner';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { SecondAdminBanner } from '@/components/users/SecondAdminBanner';
import { UserTile } from '@/components/users/UserTile';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { ConnectionPill } from './ConnectionPill';
import { PreviewCard } from './PreviewCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { box, permissions, user } = useSession();
  const hero = (
    <PrayerHero>
      <Row style={styles.heading}>
        <Text role="heading" variant="title" color="onHero" style={styles.siteName}>
          {box.name}
        </Text>
        <ConnectionPill />
      </Row>
    </PrayerHero>
  );
  return (
    <Screen hero={hero} isRefreshable>
      <PrayerBanners />
      <PreviewCard />
      <TileGrid>
        {permissions.includes('readContent') && (
          <AnnouncementTile caption={t('announcements.showingCaption')} />
        )}
        {permissions.includes('readFinanceSummary') && <FinanceTile />}
        {user.role === 'Treasurer' && <TreasurerTiles />}
        {permissions.includes('readContent') && <KuliahTile />}
        <LiveTile />
        {user.role === 'Live' && (
          <Tile href="/recordings" icon="film" label={t('live.recordings.title')} />
        )}
        {permissions.includes('manageUsers') && <UserTile />}
      </TileGrid>
      {permissions.includes('manageBox') && <BackupBanner />}
      {permissions.includes('manageUsers') && <SecondAdminBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long name takes the whole width, with the status above it.
  heading: { flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  siteName: { flexShrink: 1 },
});
