import type { Schemas } from '@core/api/types';
import { getScheduleStatus, type Schedule, type ScheduleStatus } from '@core/time/schedule';

import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

import type { ListSection } from './RecordListScreen';
import { useShowingSection } from './useShowingSection';

/** Groups the items of the current and ended lists into on TV now, scheduled and ended. */
export function useScheduleSections<Item extends Schedule & { id: string }>(
  kind: Schemas['SlideKind'],
  currentItems: Item[] = [],
  endedItems: Item[] = [],
): ListSection<Item>[] {
  const { t } = useTranslation();
  const now = useNow();
  // An item that has just ended or been renewed is in both lists until both are refetched.
  const currentIds = new Set(currentItems.map((item) => item.id));
  const items = [...currentItems, ...endedItems.filter((item) => !currentIds.has(item.id))];
  const filterByStatus = (status: ScheduleStatus) =>
    items.filter((item) => getScheduleStatus(item, now) === status);
  const scheduledItems = filterByStatus('scheduled');
  return [
    useShowingSection(kind, filterByStatus('showing')),
    {
      title: t('common.schedule.section.scheduled', { total: scheduledItems.length }),
      items: scheduledItems,
    },
    { title: t('common.schedule.section.ended'), items: filterByStatus('ended') },
  ];
}
