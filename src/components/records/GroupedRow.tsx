import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

interface GroupedRowProps extends PropsWithChildren {
  /** Resets the swipe when the list recycles this row for another item. */
  itemKey: string;
  isFirst: boolean;
  isLast: boolean;
  onDelete?: () => void;
}

/** One row of a virtualized list, drawn as part of a card, with optional swipe to delete. */
export function GroupedRow({ itemKey, isFirst, isLast, onDelete, children }: GroupedRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const surface = { backgroundColor: colors.surface };

  // Screen reader users delete from the item's form instead.
  const renderDeleteAction = (_progress: unknown, _offset: unknown, row: SwipeableMethods) => (
    <Touchable
      aria-hidden
      testID="swipe-delete"
      style={[styles.deleteAction, { backgroundColor: colors.dangerFill }]}
      onPress={() => {
        row.close();
        onDelete?.();
      }}
    >
      <Icon name="trash" color="white" />
      <Text variant="label" color="white">
        {t('common.delete')}
      </Text>
    </Touchable>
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
        <Swipeable key={itemKey} overshootRight={false} renderRightActions={renderDeleteAction}>
          <View style={surface}>{children}</View>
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
  deleteAction: { width: 96, alignItems: 'center' },
});
