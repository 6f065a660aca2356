import { create as createQrCode } from 'qrcode';
import { type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '@/constants/colors';
import { radius } from '@/constants/theme';

// The margin that the QR standard requires, in modules.
const QUIET_ZONE = 4;
const SIZE = 232;

interface QrCodeProps {
  value: string;
  label: string;
  ref?: Ref<Svg>;
}

/** Returns a path with a unit square for each dark module, and the side length with the margins. */
function traceModules(value: string): { path: string; sideLength: number } {
  const { data, size } = createQrCode(value).modules;
  const squares = Array.from(data, (isDark, index) => {
    const [x, y] = [QUIET_ZONE + (index % size), QUIET_ZONE + Math.floor(index / size)];
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), sideLength: size + 2 * QUIET_ZONE };
}

/** Dark on light in both colour schemes, since some scanners cannot read an inverted code. */
export function QrCode({ value, label, ref }: QrCodeProps) {
  const { path, sideLength } = useMemo(() => traceModules(value), [value]);
  return (
    <View role="img" aria-label={label} style={styles.frame}>
      <Svg ref={ref} width={SIZE} height={SIZE} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} fill={lightColors.surface} />
        <Path d={path} fill={lightColors.screenBackground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.sm },
});
