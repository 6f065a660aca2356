import { getScheduleStatus } from '@core/time/schedule';

import { useDisplayData } from '../hooks/useDisplayData';
import { AnnouncementSlide } from './AnnouncementSlide';
import type { Slide } from './types';

const MIN_DURATION_MS = 12_000;
const READING_MS_PER_CHARACTER = 70;

export function useAnnouncementSlides(now: number): Slide[] {
  const announcements = useDisplayData('/display/announcements', ['Announcement'])?.items ?? [];
  return announcements
    .filter((announcement) => getScheduleStatus(announcement, now) === 'showing')
    .map((announcement) => ({
      key: `${announcement.id}:${announcement.version}`,
      title: announcement.title,
      isUrgent: announcement.urgent,
      durationMs: Math.max(MIN_DURATION_MS, announcement.body.length * READING_MS_PER_CHARACTER),
      content: <AnnouncementSlide announcement={announcement} />,
    }));
}
