import { Tile } from '@/components/ui/Tile';
import { useSession } from '@/hooks/useSession';
import { useDisplaySettings } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { LANGUAGE_NAMES } from '@/stores/preferences';

export function ThemeTiles() {
  const { t } = useTranslation();
  const settings = useDisplaySettings().data;
  const languageName = LANGUAGE_NAMES[useSession().box.tvLang];
  return (
    <>
      <Tile
        href="/themes"
        icon="color-palette"
        tone="success"
        label={t('themes.title')}
        caption={settings && joinDetails(t(`themes.values.${settings.theme.base}`), languageName)}
      />
      <Tile
        href="/slides"
        icon="layers"
        tone="success"
        label={t('themes.slides.title')}
        value={settings?.slides.filter(({ enabled }) => enabled).length}
        caption={t('themes.slides.caption')}
      />
    </>
  );
}
