import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useDeleteSuspension, useSuspensions } from '@/hooks/useKuliah';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateRange } from '@/lib/activities';

export function SuspensionListScreen() {
  const { t, language } = useTranslation();
  const today = useToday();
  const suspensions = useSuspensions();
  const items = suspensions.data ?? [];
  return (
    <RecordListScreen
      title={t('kuliah.suspensions.title')}
      query={suspensions}
      sections={[
        { items: items.filter(({ endDate }) => endDate >= today) },
        {
          title: t('common.schedule.section.ended'),
          items: items.filter(({ endDate }) => endDate < today).reverse(),
        },
      ]}
      renderRow={({ id, reason, startDate, endDate }) => (
        <ListRow
          icon="pause"
          tone={endDate < today ? 'neutral' : 'accent'}
          title={formatDateRange(startDate, endDate, language)}
          subtitle={reason}
          onPress={() => router.push(`/kuliah/suspensions/${id}`)}
        />
      )}
      permission="editContent"
      addHref="/kuliah/suspensions/new"
      onDelete={useDeleteSuspension()}
      empty={{
        icon: 'pause',
        title: t('kuliah.suspensions.emptyTitle'),
        message: t('kuliah.suspensions.emptyMessage'),
        actionLabel: t('kuliah.suspensions.addFirst'),
      }}
    />
  );
}
