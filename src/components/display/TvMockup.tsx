import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { getLanguageDirection } from '@core/text/direction';
import { formatClockTime } from '@core/time/format';
import { getSiteTime } from '@core/time/site-time';

import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { gradients } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { FontScaleOverride } from '@/hooks/useFontScale';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

/** A sketch of the TV around a form's unsaved content. Its text has a fixed size. */
export function TvMockup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { box } = useSession();
  return (
    <Column gap="sm">
      <SectionTitle title={t('home.tvMockup')} />
      <LinearGradient
        aria-hidden
        colors={gradients.brand}
        style={[styles.screen, { borderColor: useColors().divider }]}
      >
        <FontScaleOverride value={1}>
          <Row style={[styles.header, { direction: getLanguageDirection(box.tvLang) }]}>
            <Text variant="label" color="onHero" numberOfLines={1} style={styles.siteName}>
              {box.name}
            </Text>
            <Text variant="numeral" color="heroAccent">
              {formatClockTime(getSiteTime(useNow(), box.timeZone))}
            </Text>
          </Row>
          {children}
        </FontScaleOverride>
      </LinearGradient>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: {
    minHeight: 196,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  header: { justifyContent: 'space-between' },
  siteName: { flexShrink: 1 },
});
