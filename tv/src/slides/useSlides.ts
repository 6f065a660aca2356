import { useDisplaySettings } from '../hooks/display-queries';
import { orderSlides } from '../rotation/playlist';
import type { Slide } from '../rotation/types';
import { useAnnouncementSlides } from './kinds/announcements';
import { useCalendarSlides } from './kinds/calendar';
import { useCardSlides } from './kinds/cards';
import { useDonationSlides } from './kinds/donation';
import { useFundSlides } from './kinds/funds';
import { useKuliahSlides } from './kinds/kuliah';
import { usePosterSlides } from './kinds/posters';
import { useProgrammeSlides } from './kinds/programmes';
import { useRamadanSlides } from './kinds/ramadan';
import { useRosterSlides } from './kinds/rosters';
import { useTaskSlides } from './kinds/tasks';
import { useVideoSlides } from './kinds/videos';
import { useWorldTimeSlides } from './kinds/world-time';

/** Returns every slide that is due now, in rotation order. */
export function useSlides(): Slide[] {
  const slidesByKind = {
    announcements: useAnnouncementSlides(),
    ...useKuliahSlides(),
    posters: usePosterSlides(),
    programmes: useProgrammeSlides(),
    cards: useCardSlides(),
    funds: useFundSlides(),
    donation: useDonationSlides(),
    rosters: useRosterSlides(),
    calendar: useCalendarSlides(),
    worldTime: useWorldTimeSlides(),
    videos: useVideoSlides(),
    tasks: useTaskSlides(),
  };
  return orderSlides(slidesByKind, useDisplaySettings()?.slides ?? [], useRamadanSlides());
}
