import { useTranslation } from '@/hooks/useTranslation';

import type { ListSection } from './RecordListScreen';

/** Groups items that have a switch instead of dates into on TV now and hidden. */
export function useVisibilitySections<Item extends { active: boolean }>(
  items: Item[] = [],
): ListSection<Item>[] {
  const { t } = useTranslation();
  const activeItems = items.filter((item) => item.active);
  const hiddenItems = items.filter((item) => !item.active);
  return [
    {
      title: t('common.schedule.section.showing', { total: activeItems.length }),
      color: 'success',
      items: activeItems,
    },
    { title: t('content.hiddenSection', { total: hiddenItems.length }), items: hiddenItems },
  ];
}
