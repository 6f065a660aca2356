import { router } from 'expo-router';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useShowingSection } from '@/components/records/useShowingSection';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeleteWorldClock, useWorldClocks } from '@/hooks/useWorldClocks';

import { WorldClockRow } from './WorldClockRow';

export function WorldClockListScreen() {
  const { t } = useTranslation();
  const clocks = useWorldClocks();
  return (
    <RecordListScreen
      title={t('content.worldClocks.title')}
      query={clocks}
      sections={[useShowingSection('worldTime', clocks.data ?? [])]}
      renderRow={({ id, label, tz }) => (
        <WorldClockRow label={label} tz={tz} onPress={() => router.push(`/world-clocks/${id}`)} />
      )}
      header={<SlideOffBanner kind="worldTime" />}
      permission="editContent"
      addHref="/world-clocks/new"
      onDelete={useDeleteWorldClock()}
      empty={{
        icon: 'earth',
        title: t('content.worldClocks.emptyTitle'),
        message: t('content.worldClocks.emptyMessage'),
        actionLabel: t('content.worldClocks.addFirst'),
      }}
    />
  );
}
