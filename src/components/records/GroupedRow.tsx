import type { PropsWithChildren } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

/** Screen reader users delete from the item's form instead. */
function DeleteAction({
  progress,
  onPress,
}: {
  progress: SharedValue<number>;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const backgroundColor = useColors().dangerFill;
  // Behind a closed row, the red would show at the card's rounded corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  return (
    <Animated.View style={visibility}>
      <Touchable
        aria-hidden
        testID="swipe-delete"
        style={[styles.deleteAction, { backgroundColor }]}
        onPress={onPress}
      >
        <Icon name="trash" color="white" />
        <Text variant="label" color="white">
          {t('common.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

interface GroupedRowProps extends PropsWithChildren {
  /** Resets the swipe when the list recycles this row for another item. */
  itemKey: string;
  isFirst: boolean;
  isLast: boolean;
  onDelete?: () => void;
}

/** One row of a virtualized list, drawn as part of a card, with optional swipe to delete. */
export function GroupedRow({ itemKey, isFirst, isLast, onDelete, children }: GroupedRowProps) {
  const colors = useColors();
  const { direction } = useTranslation();
  const surface = { backgroundColor: colors.surface };

  const renderDeleteAction = (
    progress: SharedValue<number>,
    _offset: unknown,
    row: SwipeableMethods,
  ) => (
    <DeleteAction
      progress={progress}
      onPress={() => {
        row.close();
        onDelete?.();
      }}
    />
  );

  return (
    <View
      style={[
        styles.row,
        surface,
        { borderColor: colors.divider },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {onDelete ? (
        <Swipeable
          key={itemKey}
          overshootLeft={false}
          overshootRight={false}
          renderLeftActions={direction === 'rtl' ? renderDeleteAction : undefined}
          renderRightActions={direction === 'ltr' ? renderDeleteAction : undefined}
          containerStyle={styles.swipeable}
        >
          <View style={[surface, { direction }]}>{children}</View>
        </Swipeable>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderStartWidth: 1, borderEndWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
    marginBottom: spacing.lg,
  },
  // Swipeable's sides are physical, and it positions them by I18nManager's direction.
  swipeable: { direction: I18nManager.isRTL ? 'rtl' : 'ltr' },
  deleteAction: { flex: 1, width: 96, alignItems: 'center' },
});
