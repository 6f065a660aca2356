import type { Schemas } from '@core/api/types';

import { useTranslation } from '@/hooks/useTranslation';

import type { ListSection } from './RecordListScreen';
import { useShowingSection } from './useShowingSection';

/** Groups items that have a switch instead of dates into on TV now and hidden. */
export function useVisibilitySections<Item extends { active: boolean }>(
  items: Item[] = [],
  kind?: Schemas['SlideKind'],
): ListSection<Item>[] {
  const { t } = useTranslation();
  const activeItems = items.filter((item) => item.active);
  const hiddenItems = items.filter((item) => !item.active);
  return [
    useShowingSection(kind, activeItems),
    { title: t('content.hiddenSection', { total: hiddenItems.length }), items: hiddenItems },
  ];
}
