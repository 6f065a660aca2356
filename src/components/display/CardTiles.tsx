import { joinWithCommas } from '@core/text/list';

import { Tile } from '@/components/ui/Tile';
import { useCards } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';
import { useWorldClocks } from '@/hooks/useWorldClocks';

export function CardTiles() {
  const { t, language } = useTranslation();
  const cards = useCards().data?.filter((card) => card.active);
  const clocks = useWorldClocks().data;
  return (
    <>
      <Tile
        href="/cards"
        icon="albums"
        tone="success"
        label={t('content.cards.title')}
        value={cards?.length}
        caption={t('content.cards.caption')}
      />
      <Tile
        href="/world-clocks"
        icon="earth"
        tone="success"
        label={t('content.worldClocks.title')}
        value={clocks?.length}
        caption={
          clocks &&
          joinWithCommas(
            clocks.map(({ label }) => label),
            language,
          )
        }
      />
      <Tile
        href="/branding"
        icon="business"
        tone="success"
        label={t('content.branding.title')}
        caption={t('content.fields.donationQrKey')}
      />
    </>
  );
}
