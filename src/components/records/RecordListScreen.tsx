import { FlashList } from '@shopify/flash-list';
import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Permission } from '@core/api/types';

import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListCell } from '@/components/ui/ListCell';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { QueryPlaceholder, type QueryState } from '@/components/ui/QueryView';
import { ActiveQueryRefreshControl, ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { GroupedRow } from './GroupedRow';

// Leaves the last row reachable above an undo toast.
const TOAST_CLEARANCE = sizes.toastOffset + sizes.row;

export interface ListSection<Item> {
  title?: string;
  color?: ColorName;
  items: Item[];
}

interface RecordListScreenProps<Item> {
  title: string;
  /** Gives the loading, error and offline states, and the next page if it is paged. */
  query: QueryState<unknown> & { loadMore?: () => void; isLoadingMore?: boolean };
  /** Sections without items are left out. */
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  empty: EmptyStateProps & { actionLabel?: string };
  /** Needed to add and to delete. */
  permission: Permission;
  addHref?: Href;
  /** Enables swipe to delete. */
  onDelete?: (item: Item) => unknown;
  /** Returns false for an item that has no swipe to delete. */
  canDelete?: (item: Item) => boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

type Entry<Item> =
  | { type: 'title'; key: string; title: string; color?: ColorName }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSections<Item extends { id: string | number }>(
  sections: ListSection<Item>[],
): Entry<Item>[] {
  return sections.flatMap(({ title, color, items }): Entry<Item>[] => {
    const rows = items.map((item, index) => ({
      type: 'row' as const,
      key: `${title}:${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'title', key: title, title, color }, ...rows] : rows;
  });
}

export function RecordListScreen<Item extends { id: string | number }>(
  props: RecordListScreenProps<Item>,
) {
  const { title, query, sections, renderRow, empty, addHref, onDelete } = props;
  const { t } = useTranslation();
  const canEdit = usePermission(props.permission);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding() + TOAST_CLEARANCE;
  // The message of a list that users add to asks them to add something.
  const isEmptyForReader = !canEdit && addHref !== undefined;

  const renderAddButton = (label: string, isCompact: boolean) =>
    canEdit &&
    addHref && (
      <OnlineButton
        label={label}
        isCompact={isCompact}
        icon="add"
        onPress={() => router.push(addHref)}
      />
    );

  function renderEntry({ item: entry }: { item: Entry<Item> }) {
    if (entry.type === 'title') {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={entry.title} color={entry.color} />
        </View>
      );
    }
    const isDeletable = canEdit && isOnline && (props.canDelete?.(entry.item) ?? true);
    const deleteItem = isDeletable && onDelete ? () => onDelete(entry.item) : undefined;
    return (
      <GroupedRow
        itemKey={entry.key}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        onDelete={deleteItem}
      >
        {renderRow(entry.item)}
      </GroupedRow>
    );
  }

  return (
    <ScreenFrame title={title} action={renderAddButton(t('common.add'), true)}>
      <FlashList
        data={query.data === undefined ? [] : flattenSections(sections)}
        renderItem={renderEntry}
        CellRendererComponent={ListCell}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        onEndReached={query.loadMore}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<ActiveQueryRefreshControl />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <ConnectionBanner />
            {props.header}
          </Column>
        }
        ListFooterComponent={query.isLoadingMore ? <ActivityIndicator /> : <>{props.footer}</>}
        ListEmptyComponent={
          <View style={styles.empty}>
            {query.data === undefined ? (
              <QueryPlaceholder query={query} />
            ) : (
              <EmptyState
                icon={empty.icon}
                title={empty.title}
                message={isEmptyForReader ? t('common.emptyForReader') : empty.message}
              >
                {empty.actionLabel && renderAddButton(empty.actionLabel, false)}
              </EmptyState>
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  empty: { paddingBottom: spacing.lg },
});
