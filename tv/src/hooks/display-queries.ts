/** Display routes that more than one component reads. */
import { getScheduleStatus } from '@core/time/schedule';

import { useDisplayData } from './useDisplayData';

export function useBranding() {
  return useDisplayData('/display/branding', ['Branding']);
}

export function useTv() {
  return useDisplayData('/display/tv', ['Tv']);
}

export function useDisplaySettings() {
  return useDisplayData('/display/settings', ['DisplaySettings', 'Theme']);
}

export function useCurrentAnnouncements(now: number) {
  const announcements = useDisplayData('/display/announcements', ['Announcement'])?.items ?? [];
  return announcements.filter((announcement) => getScheduleStatus(announcement, now) === 'showing');
}
