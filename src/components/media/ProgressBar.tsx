import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** fraction is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
