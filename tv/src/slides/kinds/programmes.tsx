import type { Schemas } from '@core/api/types';
import { formatDaysRemaining } from '@core/schedule/labels';
import { formatDate } from '@core/time/format';
import { countDaysBetween } from '@core/time/site-time';

import { useBoardState } from '../../board/board-state';
import { useDisplayData } from '../../hooks/useDisplayData';
import type { Slide } from '../../rotation/types';
import { useSite } from '../../site';
import { HeroSlide } from '../parts/HeroSlide';
import { Text } from '../parts/Text';
import { useDateText } from '../useDateText';

// Programmes after these take turns, so that a year's plan does not fill every cycle.
const ALWAYS_SHOWN_COUNT = 2;

function ProgrammeSlide({ programme }: { programme: Schemas['ProgrammeResponse'] }) {
  const { language, text } = useSite();
  const { today } = useBoardState();
  const { formatStart } = useDateText();
  const start = formatStart(programme.afterPrayer, programme.time);
  const date = formatDate(programme.date, 'weekdayDayMonth', language);
  const daysRemaining = formatDaysRemaining(countDaysBetween(today, programme.date), language);
  return (
    <HeroSlide eyebrow={text.programme} title={programme.title} contentKey={daysRemaining}>
      <Text variant="lead">{start ? `${date} · ${start}` : date}</Text>
      <Text variant="detail">{programme.location}</Text>
      <Text variant="badge">{daysRemaining}</Text>
    </HeroSlide>
  );
}

export function useProgrammeSlides(): Slide[] {
  const { today } = useBoardState();
  const programmes = useDisplayData('/display/programmes', ['Programme'])?.items ?? [];
  return programmes
    .filter(({ date }) => date >= today)
    .map((programme, index) => ({
      key: `${programme.id}:${programme.version}`,
      title: programme.title,
      group: index < ALWAYS_SHOWN_COUNT ? undefined : 'laterProgrammes',
      content: <ProgrammeSlide programme={programme} />,
    }));
}
