import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const CELL_INDICES = Array.from({ length: 28 }, (_, index) => index);
const HIGHLIGHTED_INDICES = [4, 9, 13, 15, 20, 24];
const FRAME_PATH =
  'M4 30V14Q4 4 14 4h16M190 4h16q10 0 10 10v16M216 110v16q0 10-10 10h-16M30 136H14q-10 0-10-10v-16';

/** A month grid inside a camera's frame. */
export function ScanIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={220} height={140}>
        <Path
          d={FRAME_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect x={18} y={18} width={184} height={104} rx={10} fill={colors.brand} />
        <Rect x={70} y={27} width={80} height={7} rx={3.5} fill={colors.heroAccent} />
        {CELL_INDICES.map((index) => (
          <Rect
            key={index}
            x={28 + (index % 7) * 24}
            y={43 + Math.floor(index / 7) * 18}
            width={20}
            height={14}
            rx={3}
            fill={HIGHLIGHTED_INDICES.includes(index) ? colors.heroAccent : colors.chartSecondary}
            opacity={HIGHLIGHTED_INDICES.includes(index) ? 1 : 0.5}
          />
        ))}
      </Svg>
    </View>
  );
}
