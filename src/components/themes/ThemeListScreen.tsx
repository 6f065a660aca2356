import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useCardStyle } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission, useSession } from '@/hooks/useSession';
import { type Theme, useSetTvLanguage, useThemes } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_CHOICES } from '@/lib/language';

import { ThemeMiniature } from './ThemeMiniature';

function ThemeCard({ theme, isActive }: { theme: Theme; isActive: boolean }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  return (
    <Touchable
      onPress={() => router.navigate(`/themes/${theme.id}`)}
      style={[useCardStyle(), styles.card, isActive && { borderColor: primary }]}
    >
      <View style={styles.picture}>
        <ThemeMiniature theme={theme} />
      </View>
      <Column gap="xs" align="flex-start" style={styles.caption}>
        <Text variant="headline">{t(`themes.values.${theme.base}`)}</Text>
        {isActive ? (
          <Badge tone="success" icon="tv" label={t('themes.active')} />
        ) : (
          <Text variant="subhead" color="textSecondary">
            {t(`themes.descriptions.${theme.base}`)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

function TvLanguageField() {
  const { t } = useTranslation();
  const { box } = useSession();
  const { mutate, isPending, variables } = useSetTvLanguage(box);
  const canEdit = usePermission('editContent');
  const isOnline = useIsOnline();
  return (
    <Field label={t('themes.tvLanguage')} hint={t('themes.tvLanguageHint')}>
      <ChoiceChips
        variant="segmented"
        label={t('themes.tvLanguage')}
        choices={LANGUAGE_CHOICES}
        value={isPending ? variables : box.tvLang}
        onChange={(language) => mutate(language)}
        isDisabled={!canEdit || !isOnline || isPending}
      />
    </Field>
  );
}

export function ThemeListScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('themes.title')} isRefreshable>
      <TvLanguageField />
      <QueryView query={useThemes()}>
        {({ items, activeThemeId }) => (
          <Field label={t('themes.choose')} hint={t('themes.chooseHint')}>
            <TileGrid>
              {items.map((theme) => (
                <ThemeCard key={theme.id} theme={theme} isActive={theme.id === activeThemeId} />
              ))}
            </TileGrid>
          </Field>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderWidth: 2,
    overflow: 'hidden',
  },
  picture: { width: '100%', aspectRatio: 16 / 9 },
  caption: { padding: spacing.md },
});
