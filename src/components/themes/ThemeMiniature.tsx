import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import type { ThemeChoice } from '@core/theme/definitions';
import { resolvePalette } from '@core/theme/palette';

import { fonts } from '@/constants/theme';

import { MINIATURES } from './miniatures';

const SAMPLE_TIME = '6:54';

/** A sketch of the theme's layout in its colours. It fills its parent and needs no connection. */
export function ThemeMiniature({ theme }: { theme: ThemeChoice }) {
  const palette = resolvePalette(theme.base, theme.colours);
  const { gradient, shapes, clock } = MINIATURES[theme.base];
  const chosenGradient = [palette.background, palette.highlight] as const;
  const skyColors = theme.colours.background ? chosenGradient : gradient;
  return (
    <LinearGradient
      aria-hidden
      colors={(gradient && skyColors) ?? [palette.background, palette.background]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 160 90">
        {shapes.map(([colour, path]) => (
          <Path key={path} d={path} fill={palette[colour]} />
        ))}
        <Text
          x={clock.x}
          y={clock.y}
          fill={palette.text}
          fontFamily={fonts.display}
          fontSize={clock.size}
          textAnchor="middle"
        >
          {SAMPLE_TIME}
        </Text>
      </Svg>
    </LinearGradient>
  );
}
