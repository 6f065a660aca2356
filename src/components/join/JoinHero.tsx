import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { PickerSheet } from '@/components/ui/PickerRow';
import { Text } from '@/components/ui/Text';
import { lightColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { changeLanguage, LANGUAGE_CHOICES } from '@/lib/language';
import { LANGUAGE_NAMES } from '@/stores/preferences';

const FRAME_COLOR = '#4E6C99';

function TvIllustration() {
  const { t } = useTranslation();
  return (
    <Column aria-hidden align="center">
      <Row gap="lg" style={styles.television}>
        <View style={styles.viewfinder}>
          <View style={styles.code}>
            <Icon name="qr-code" color="onHeroAccent" size={84} />
          </View>
        </View>
        <Text variant="headline" color="onHero" maxFontSizeMultiplier={1} style={styles.caption}>
          {t('join.illustration')}
        </Text>
      </Row>
      <View style={styles.neck} />
      <View style={styles.base} />
    </Column>
  );
}

export function JoinHero({ isCompact }: { isCompact: boolean }) {
  const { t, language } = useTranslation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <Hero>
      <Row gap="md">
        <Logo size={48} />
        <Column grows>
          <Text variant="numeral" color="onHero">
            Tabuh
          </Text>
        </Column>
        <Button
          isCompact
          variant="hero"
          icon="globe-outline"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Row>
      {!isCompact && (
        <Column gap="sm" style={styles.welcome}>
          <TvIllustration />
          <Text role="heading" variant="titleLarge" color="onHero" isCentered>
            {t('join.welcome')}
          </Text>
          <Text color="onHeroSecondary" isCentered>
            {t('join.tagline')}
          </Text>
        </Column>
      )}
      {isChoosingLanguage && (
        <PickerSheet
          title={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          value={language}
          onChange={changeLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  welcome: { padding: spacing.lg },
  television: {
    width: 268,
    padding: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 4,
    borderColor: FRAME_COLOR,
    backgroundColor: lightColors.screenBackground,
  },
  viewfinder: {
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: lightColors.heroAccent,
  },
  code: { padding: spacing.sm, borderRadius: spacing.sm, backgroundColor: lightColors.white },
  caption: { flex: 1 },
  neck: { width: 32, height: 12, backgroundColor: FRAME_COLOR },
  base: {
    width: 104,
    height: 6,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: FRAME_COLOR,
  },
});
