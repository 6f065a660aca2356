import { getScheduleStatus, type Schedule, type ScheduleStatus } from '@core/time/schedule';

import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';

import type { ListSection } from './RecordListScreen';

/** Groups the items of the current and ended lists into on TV now, scheduled and ended. */
export function useScheduleSections<Item extends Schedule & { id: string }>(
  currentItems: Item[] = [],
  endedItems: Item[] = [],
): ListSection<Item>[] {
  const { t } = useTranslation();
  const now = useNow();
  // An item that has just ended or been renewed is in both lists until both are refetched.
  const currentIds = new Set(currentItems.map((item) => item.id));
  const items = [...currentItems, ...endedItems.filter((item) => !currentIds.has(item.id))];
  const buildSection = (status: ScheduleStatus): ListSection<Item> => {
    const sectionItems = items.filter((item) => getScheduleStatus(item, now) === status);
    return {
      title: t(`common.schedule.section.${status}`, { total: sectionItems.length }),
      color: status === 'showing' ? 'success' : undefined,
      items: sectionItems,
    };
  };
  return [buildSection('showing'), buildSection('scheduled'), buildSection('ended')];
}
