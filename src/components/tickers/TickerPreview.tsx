import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getTextDirection } from '@core/text/direction';

import { TvMockup } from '@/components/display/TvMockup';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const MILLISECONDS_PER_POINT = 18;
// Wider than the longest allowed text, so that it is laid out on one line.
const TRACK_WIDTH = 6000;

/** Scrolls text in its own reading direction, as the TV does. */
export function TickerPreview({ text }: { text: string }) {
  const colors = useColors();
  const [stripWidth, setStripWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const direction = getTextDirection(text);
  // The distance scrolled. At 0 the text begins at the strip's leading edge.
  const offset = useSharedValue(0);

  useEffect(() => {
    const scrollTo = (distance: number, fromDistance: number) =>
      withTiming(distance, {
        duration: (distance - fromDistance) * MILLISECONDS_PER_POINT,
        easing: Easing.linear,
      });
    offset.set(0);
    if (textWidth > 0 && stripWidth > 0) {
      const jumpToTrailingEdge = withTiming(-stripWidth, { duration: 0 });
      offset.set(
        withRepeat(
          withSequence(scrollTo(textWidth, 0), jumpToTrailingEdge, scrollTo(0, -stripWidth)),
          -1,
        ),
      );
    }
    return () => cancelAnimation(offset);
  }, [offset, textWidth, stripWidth]);

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: direction === 'rtl' ? offset.get() : -offset.get() }],
  }));

  return (
    <TvMockup>
      <View style={[styles.slide, { backgroundColor: colors.heroOverlay }]}>
        <View style={[styles.line, styles.heading, { backgroundColor: colors.heroControl }]} />
        <View style={[styles.line, { backgroundColor: colors.heroControl }]} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        style={[styles.strip, { direction, backgroundColor: colors.screenBackground }]}
      >
        <Animated.View style={[styles.track, scrollStyle]}>
          <Text
            variant="headline"
            color="heroAccent"
            onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
            style={[styles.text, { writingDirection: direction }]}
          >
            {text}
          </Text>
        </Animated.View>
      </View>
    </TvMockup>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.sm,
  },
  line: { width: '36%', height: 8, borderRadius: radius.full },
  heading: { width: '56%', height: 14 },
  strip: { overflow: 'hidden', paddingVertical: spacing.sm, borderRadius: radius.sm },
  track: { width: TRACK_WIDTH, flexDirection: 'row' },
  text: { paddingHorizontal: spacing.md },
});
