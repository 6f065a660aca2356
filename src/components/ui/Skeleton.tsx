import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

import { Column, Row } from './Layout';
import { Section } from './Section';

const TITLE_WIDTHS = ['70%', '55%', '80%', '60%'] as const;

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function ListSkeleton() {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surfaceMuted };
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={useReducedMotion() ? undefined : PULSE_ANIMATION}
    >
      <Section>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={[styles.icon, fill]} />
            <Column grows gap="sm">
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, fill, { width: '40%' }]} />
            </Column>
          </Row>
        ))}
      </Section>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  icon: { width: sizes.iconBox, height: sizes.iconBox, borderRadius: radius.sm },
  line: { height: 14, borderRadius: radius.full },
});
