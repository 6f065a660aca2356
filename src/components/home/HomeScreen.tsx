import { AnnouncementTile } from '@/components/announcements/AnnouncementTile';
import { FinanceTile } from '@/components/finance/FinanceTile';
import { LiveTile } from '@/components/live/LiveTile';
import { PrayerBanners } from '@/components/prayer/PrayerBanners';
import { PrayerHero } from '@/components/prayer/PrayerHero';
import { KuliahTile } from '@/components/schedule/KuliahTile';
import { SiteBanners } from '@/components/site/SiteBanners';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/Tile';
import { SecondAdminBanner } from '@/components/users/SecondAdminBanner';
import { UserTile } from '@/components/users/UserTile';
import { useSession } from '@/hooks/useSession';

import { ConnectionPill } from './ConnectionPill';
import { PreviewCard } from './PreviewCard';

export function HomeScreen() {
  const { box, permissions } = useSession();
  const hero = (
    <PrayerHero>
      <Row>
        <Column grows>
          <Text role="heading" variant="title" color="onHero">
            {box.name}
          </Text>
        </Column>
        <ConnectionPill />
      </Row>
    </PrayerHero>
  );
  return (
    <Screen hero={hero} isRefreshable>
      <PrayerBanners />
      <PreviewCard />
      <TileGrid>
        {permissions.includes('readContent') && <AnnouncementTile />}
        {permissions.includes('readFinanceSummary') && <FinanceTile />}
        {permissions.includes('readContent') && <KuliahTile />}
        <LiveTile />
        {permissions.includes('manageUsers') && <UserTile />}
      </TileGrid>
      {permissions.includes('manageBox') && <SiteBanners />}
      {permissions.includes('manageUsers') && <SecondAdminBanner />}
    </Screen>
  );
}
