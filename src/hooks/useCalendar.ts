import { CALENDAR_ENTITIES } from '@core/schedule/types';

import { createResourceHooks } from './createResourceHooks';
import { useApiQuery } from './useApi';
import { useTranslation } from './useTranslation';

export const {
  useRecord: useCalendarEvent,
  useSave: useSaveCalendarEvent,
  useDelete: useDeleteCalendarEvent,
} = createResourceHooks('/calendar-events', {
  entities: ['CalendarEvent'],
  deletedMessage: 'schedule.calendar.deleted',
});

/** Events, public holidays and Hijri dates. Both ends of range are inclusive. */
export function useCalendar(range: { from: string; to: string }) {
  const { language } = useTranslation();
  return useApiQuery('/calendar', {
    query: { ...range, lang: language },
    entities: CALENDAR_ENTITIES,
  });
}
