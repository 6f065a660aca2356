import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radius, shadows, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function useCardStyle(): ViewStyle {
  const colors = useColors();
  return { ...styles.card, backgroundColor: colors.surface, borderColor: colors.divider };
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, borderWidth: 1, boxShadow: shadows.card },
  padded: { padding: spacing.md, gap: spacing.md },
  divider: { height: 1, marginStart: spacing.md },
});
