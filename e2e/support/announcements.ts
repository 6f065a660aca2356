import type { ApiClient } from '@core/api/client';
import type { Schemas } from '@core/api/types';
import { DAY_MS } from '@core/time/site-time';

export function postAnnouncement(api: ApiClient, fields: Partial<Schemas['AnnouncementCreate']>) {
  const startAt = new Date(Date.now() - DAY_MS).toISOString();
  const endAt = new Date(Date.now() + DAY_MS).toISOString();
  return api.post('/announcements', { body: { title: 'Makluman', startAt, endAt, ...fields } });
}
