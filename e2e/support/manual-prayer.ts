import type { ApiClient } from '@core/api/client';
import { MINUTE_MS } from '@core/time/site-time';

export const FUNERAL_PRAYER_TEXT = 'Solat jenazah sedang didirikan';

/** Starts the prayer phase by hand and returns its id. */
export async function startFuneralPrayer(api: ApiClient): Promise<string> {
  const startAt = new Date(Date.now() - MINUTE_MS).toISOString();
  const endAt = new Date(Date.now() + 10 * MINUTE_MS).toISOString();
  return (await api.post('/manual-prayers', { body: { kind: 'jenazah', startAt, endAt } })).id;
}
