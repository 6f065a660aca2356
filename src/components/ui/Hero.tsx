import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { gradients } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';

const STAR_PATH =
  'M28 0l8.2 8.2h11.6v11.6L56 28l-8.2 8.2v11.6H36.2L28 56l-8.2-8.2H8.2V36.2L0 28l8.2-8.2V8.2h11.6z';

interface HeroProps extends PropsWithChildren {
  gradient?: keyof typeof gradients;
}

/** The patterned panel at the top of a screen. It extends under the status bar. */
export function Hero({ gradient = 'brand', children }: HeroProps) {
  const patternId = useId().replace(/\W/g, '');
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const [, , lastColor] = gradients[gradient];
  return (
    <LinearGradient colors={gradients[gradient]} style={[styles.hero, { paddingTop }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={56} height={56} patternUnits="userSpaceOnUse">
            <Path d={STAR_PATH} fill="none" stroke="white" strokeOpacity={0.1} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <LinearGradient colors={[`${lastColor}00`, lastColor]} style={StyleSheet.absoluteFill} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
});
