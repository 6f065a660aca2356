import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The CellRendererComponent of every FlashList. A layout event can arrive after its row was
 * deleted, and FlashList throws on the stale index, so the event goes to the current handler only.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => void (currentHandler.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
