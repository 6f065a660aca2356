import type { Schemas } from '@core/api/types';

import { useIsSlideOff } from '@/hooks/useThemes';
import { useTranslation } from '@/hooks/useTranslation';

import type { ListSection } from './RecordListScreen';

/** The section of items that are due. It says that they are on the TV unless kind is turned off. */
export function useShowingSection<Item>(
  kind: Schemas['SlideKind'] | undefined,
  items: Item[],
): ListSection<Item> {
  const { t } = useTranslation();
  const total = items.length;
  return useIsSlideOff(kind)
    ? { title: t('content.readySection', { total }), items }
    : { title: t('common.schedule.section.showing', { total }), color: 'success', items };
}
