import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';

/** Renders a row as if it were already swiped open. */
export default function FakeSwipeable({ children, renderRightActions }: SwipeableProps) {
  return (
    <>
      {children}
      {renderRightActions?.(undefined as never, undefined as never, { close() {} } as never)}
    </>
  );
}
