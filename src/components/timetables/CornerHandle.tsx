import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { radius, shadows, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

const RING_SIZE = 30;
const ACCESSIBILITY_STEP = 12;
const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

type Direction = keyof typeof DIRECTIONS;

interface CornerHandleProps {
  label: string;
  /** The center, in points from the picture's top left corner. */
  x: number;
  y: number;
  onMove: (changeX: number, changeY: number) => void;
}

export function CornerHandle({ label, x, y, onMove }: CornerHandleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    testID: label,
    onUpdate: ({ changeX, changeY }) => onMove(changeX, changeY),
  });

  function moveByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const [signX, signY] = DIRECTIONS[nativeEvent.actionName as Direction];
    onMove(signX * ACCESSIBILITY_STEP, signY * ACCESSIBILITY_STEP);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        aria-label={label}
        accessibilityActions={(Object.keys(DIRECTIONS) as Direction[]).map((name) => ({
          name,
          label: t(`timetable.corners.move.${name}`),
        }))}
        onAccessibilityAction={moveByStep}
        style={[styles.target, { left: x, top: y }]}
      >
        <View
          style={[styles.ring, { borderColor: colors.heroAccent, outlineColor: colors.brand }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.full,
    borderWidth: 5,
    outlineWidth: 2,
    outlineStyle: 'solid',
    boxShadow: shadows.overlay,
  },
});
