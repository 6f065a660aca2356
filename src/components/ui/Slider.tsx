import NativeSlider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** The platform's slider in the app's colours. It takes the free width of its row. */
export function Slider({ label, ...props }: SliderProps & { label: string }) {
  const colors = useColors();
  return (
    <NativeSlider
      aria-label={label}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
