import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ARCH_PATH = 'M100 4c10 20 64 26 64 76v76H36V80c0-50 54-56 64-76z';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** An illustrated card that says what to do next. children are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={200} height={160} style={StyleSheet.absoluteFill}>
          <Path d={ARCH_PATH} fill={colors.accentContainer} />
          <Rect x={4} y={155} width={192} height={2} rx={1} fill={colors.divider} />
          <Rect x={20} y={56} width={160} height={86} rx={12} fill={colors.brand} />
          <Rect
            x={29}
            y={65}
            width={142}
            height={68}
            rx={6}
            fill="none"
            stroke={colors.chartSecondary}
            strokeDasharray="4 4"
          />
          <Path
            d="M100 142v11M80 154h40"
            stroke={colors.primary}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} color="heroAccent" size={40} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg },
  illustration: { width: 200, height: 160, alignSelf: 'center' },
  icon: { marginTop: 56, height: 86, alignItems: 'center', justifyContent: 'center' },
});
