import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteKitab, useKitabs } from '@/hooks/useKitabs';
import { useTranslation } from '@/hooks/useTranslation';

export function KitabListScreen() {
  const { t } = useTranslation();
  const kitabs = useKitabs();
  return (
    <RecordListScreen
      title={t('kuliah.kitabs.title')}
      query={kitabs}
      sections={[{ items: kitabs.data ?? [] }]}
      renderRow={({ id, title, author }) => (
        <ListRow
          icon="book"
          tone="accent"
          title={title}
          subtitle={author}
          onPress={() => router.push(`/kitabs/${id}`)}
        />
      )}
      permission="editContent"
      addHref="/kitabs/new"
      onDelete={useDeleteKitab()}
      empty={{
        icon: 'library',
        title: t('kuliah.kitabs.emptyTitle'),
        message: t('kuliah.kitabs.emptyMessage'),
        actionLabel: t('kuliah.kitabs.addFirst'),
      }}
    />
  );
}
