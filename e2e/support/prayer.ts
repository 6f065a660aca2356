import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';
import { getDayEntries } from '@core/prayer/days';
import type { DayEntries, PrayerSettings } from '@core/prayer/types';
import { addDays } from '@core/time/site-time';

import { createBoxApi } from '../../dev/box/api';
import type { RunningBox } from '../../dev/box/box';
import { setBoxTime } from '../../dev/box/temporary-box';
import { chooseFile } from './media';
import { pressButton } from './phone';

/** A CSV for 2027 in which every day has the same times, with Asar at 16:37. */
export function buildYearCsv(dayCount = 365): string {
  const times = '05:50,06:00,07:10,07:35,13:15,16:37,19:15,20:30';
  const rows = Array.from(
    { length: dayCount },
    (_, index) => `${addDays('2027-01-01', index)},${times}`,
  );
  return ['date,imsak,subuh,syuruk,dhuha,zohor,asar,maghrib,isyak', ...rows].join('\r\n');
}

export function chooseCsv(phone: Page, buttonName: string, content: string): Promise<void> {
  const file = { name: 'takwim-2027.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return chooseFile(phone, () => pressButton(phone, buttonName), file);
}

/** Makes the fake clock report a boot without NTP. */
export function rebootWithoutNtp(box: RunningBox): void {
  const directory = path.join(box.dataDirectory, 'fakes');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'clock-boot-id'), 'second-boot');
}

/** Moves the box to date, which must be in the sample data's year, and returns its times. */
export async function moveToDate(box: RunningBox, date: string): Promise<DayEntries> {
  setBoxTime(box, `${date}T10:00+08:00`);
  const entries = getDayEntries(await createBoxApi(box, 'Admin').get('/prayer/schedule'), date);
  if (!entries) throw new Error(`The box has no prayer times for ${date}.`);
  return entries;
}

export async function updatePrayerSettings(api: ApiClient, changes: Partial<PrayerSettings>) {
  await api.put('/prayer/settings', {
    body: { ...(await api.get('/prayer/settings')), ...changes },
  });
}
