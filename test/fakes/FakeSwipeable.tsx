import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSharedValue } from 'react-native-reanimated';

/** Renders a row as if it were already swiped open. */
export default function FakeSwipeable({ children, renderRightActions }: SwipeableProps) {
  const progress = useSharedValue(1);
  return (
    <>
      {children}
      {renderRightActions?.(progress, undefined as never, { close() {} } as never)}
    </>
  );
}
