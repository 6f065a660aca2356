import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;

/** Fills its parent. Pinch, double tap or the button zooms children, and a drag pans them. */
export function ZoomView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The offset of the content's centre at scale 1, so that zooming keeps the same point centred.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length * (1 - 1 / scale.get())) / 2;
    return clamp(offset, -limit, limit);
  }

  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : STEP_SCALE));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => {
        'worklet';
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        offsetX.set(clampOffset(offsetX.get() + changeX / scale.get(), width));
        offsetY.set(clampOffset(offsetY.get() + changeY / scale.get(), height));
      },
    }),
    useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom }),
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
    ],
  }));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.frame, transformStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Button
        isIconOnly
        variant="secondary"
        icon="search"
        label={t('finance.photos.zoom')}
        onPress={toggleZoom}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  button: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
});
