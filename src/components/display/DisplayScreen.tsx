import { router } from 'expo-router';

import { AnnouncementTile } from '@/components/announcements/AnnouncementTile';
import { PrayerTile } from '@/components/prayer/PrayerTile';
import { ScheduleSection } from '@/components/schedule/ScheduleSection';
import { ThemeTiles } from '@/components/themes/ThemeTiles';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { TileGrid } from '@/components/ui/Tile';
import { useTranslation } from '@/hooks/useTranslation';

import { CardTiles } from './CardTiles';
import { MessageTiles } from './MessageTiles';

export function DisplayScreen() {
  const { t } = useTranslation();
  const previewButton = (
    <Button
      isCompact
      variant="secondary"
      icon="tv-outline"
      label={t('home.viewTv')}
      onPress={() => router.navigate('/preview')}
    />
  );
  return (
    <Screen variant="root" title={t('home.tabs.display')} action={previewButton} isRefreshable>
      <Column gap="sm">
        <SectionTitle title={t('home.messagesAndMedia')} />
        <TileGrid>
          <AnnouncementTile tone="solid" />
          <MessageTiles />
        </TileGrid>
      </Column>
      <ScheduleSection />
      <Column gap="sm">
        <SectionTitle title={t('home.cardsAndSettings')} />
        <TileGrid>
          <CardTiles />
          <PrayerTile />
          <ThemeTiles />
        </TileGrid>
      </Column>
    </Screen>
  );
}
