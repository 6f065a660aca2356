import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';
import { parseMalaysianTime } from '@core/prayer/test-fixtures';
import { addDays } from '@core/time/site-time';

import type { RunningBox } from '../../dev/box/box';
import { setBoxTime } from '../../dev/box/temporary-box';
import { chooseFile } from './media';

/** A CSV for 2027 in which every day has the same times. */
export function buildYearCsv({ dayCount = 365, asar = '16:45' } = {}): string {
  const times = `06:00,06:10,07:20,07:45,13:20,${asar},19:20,20:35`;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays('2027-01-01', index));
  const header = 'date,imsak,subuh,syuruk,dhuha,zohor,asar,maghrib,isyak';
  return [header, ...dates.map((date) => `${date},${times}`)].join('\r\n');
}

/** Chooses Kuala Lumpur and imports buildYearCsv(). */
export async function importYear(api: ApiClient): Promise<void> {
  await api.put('/prayer/district', { body: { zone: 'WLY01', district: 'Kuala Lumpur' } });
  const body = new FormData();
  body.append('year', '2027');
  body.append('file', new Blob([buildYearCsv()]), 'takwim.csv');
  await api.request('post', '/prayer/imports', { body });
}

export function chooseCsv(phone: Page, buttonName: string, content: string): Promise<void> {
  const file = { name: 'takwim-2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFile(phone, buttonName, file);
}

/** time is 'YYYY-MM-DD HH:mm[:ss]' in Malaysia. */
export function setSiteTime(box: RunningBox, time: string): void {
  setBoxTime(box, parseMalaysianTime(time));
}

/** Makes the fake clock report a boot without NTP. */
export function rebootWithoutNtp(box: RunningBox): void {
  writeFileSync(path.join(box.dataDirectory, 'fakes', 'clock-boot-id'), 'second-boot');
}
