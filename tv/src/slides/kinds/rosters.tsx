import { DAYS_PER_WEEK } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';
import { addDays } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { TableSlide } from '../parts/TableSlide';
import { useDateText } from '../useDateText';
import { listRuns, type RosterSlot, splitRoster } from './roster-layout';

interface RosterSlideProps {
  slots: RosterSlot[];
  duties: string[];
  /** Duties of one day, such as the khatib's. */
  singles: RosterSlot[];
}

function RosterSlide({ slots, duties, singles }: RosterSlideProps) {
  const { language, text } = useSite();
  const { today } = useBoardState();
  const { formatDay } = useDateText();
  const columns = [text.day, ...duties].map((label) => ({ label }));
  const rows = listRuns(slots, duties, today).map(({ firstDate, lastDate, names }) => {
    const days = [...new Set([firstDate, lastDate])].map((date) => formatDay(date, 'weekday'));
    return {
      isCurrent: firstDate === today,
      cells: [days.join(' – '), ...names].map((value) => ({ text: value || '–' })),
    };
  });
  const highlights = singles.map(({ duty, date, personName }) => ({
    label: duty,
    detail: formatDate(date, 'weekdayDayMonth', language),
    value: personName,
  }));
  return <TableSlide title={text.roster} table={{ columns, rows }} highlights={highlights} />;
}

export function useRosterSlides(): Slide[] {
  const { text } = useSite();
  const { today } = useBoardState();
  const lastDate = addDays(today, DAYS_PER_WEEK - 1);
  const allSlots = useDisplayData('/display/rosters', ['RosterSlot'])?.items ?? [];
  const slots = allSlots.filter(({ date }) => date >= today && date <= lastDate);
  if (slots.length === 0) return [];

  const { tables, singles } = splitRoster(slots);
  return (tables.length > 0 ? tables : [[]]).map((duties, index, all) => ({
    key: `roster:${index}`,
    title: text.roster,
    content: (
      <RosterSlide
        slots={slots}
        duties={duties}
        singles={index === all.length - 1 ? singles : []}
      />
    ),
  }));
}
