import type { Schemas } from '@core/api/types';
import { CALENDAR_ENTITIES } from '@core/schedule/types';
import { formatDate } from '@core/time/format';
import { addDays } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { TableSlide } from '../parts/TableSlide';
import { useDateText } from '../useDateText';

const LOOKAHEAD_DAYS = 30;

function CalendarSlide({ events }: { events: Schemas['CalendarEntry'][] }) {
  const { language, text } = useSite();
  const { today } = useBoardState();
  const { formatDay } = useDateText();
  const columns = [{ label: text.date, detailLabel: text.day }, { label: text.event }];
  const rows = events.map(({ date, title, source }) => ({
    isCurrent: date === today,
    cells: [
      { text: formatDay(date, 'dayMonth'), detail: formatDate(date, 'weekday', language) },
      { text: title, detail: source === 'holiday' ? text.publicHoliday : undefined },
    ],
  }));
  return <TableSlide title={text.calendar} table={{ columns, rows }} />;
}

export function useCalendarSlides(): Slide[] {
  const { text } = useSite();
  const { today } = useBoardState();
  const calendar = useDisplayData('/display/calendar', CALENDAR_ENTITIES);
  const lastDate = addDays(today, LOOKAHEAD_DAYS);
  const events = calendar?.events.filter(({ date }) => date >= today && date <= lastDate) ?? [];
  // Public holidays accompany the site's own events. Alone they are not news of the mosque.
  if (events.every(({ source }) => source === 'holiday')) return [];
  return [{ key: 'calendar', title: text.calendar, content: <CalendarSlide events={events} /> }];
}
