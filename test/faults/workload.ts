/** Writes, uploads and imports in a loop, and remembers what the box acknowledged. */
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, createHttpClient } from '@core/api/client';

import { buildUploadForm, createBoxApi } from '../../dev/box/api';
import type { RunningBox } from '../../dev/box/box';
import { postAnnouncement } from '../../e2e/support/announcements';
import { createImageFile, createVideoFile, type TestFile } from '../../e2e/support/media';

export interface AcknowledgedWrite {
  table: string;
  id: string;
  /** A file that must be downloadable in the end. */
  mediaKey?: string;
}

const WRITE_INTERVAL_MS = 100;
const JOB_INTERVAL_MS = 4_000;

export async function startWorkload(box: RunningBox) {
  const api = createBoxApi(box, 'Admin');
  const http = createHttpClient(box.proxyUrl, box.deviceTokens.Admin);
  const [image, video] = [createImageFile('300x200'), createVideoFile('mpeg4')];
  const [fund] = (await api.get('/funds')).items;
  const today = new Date().toISOString().slice(0, 10);
  const year = today.slice(0, 4);
  const prayerFile = Buffer.from((await http.get(`/prayer/template?year=${year}`)).data);

  const uploadMedia = async (purpose: string, file: TestFile): Promise<string> =>
    (await http.post(`/media?purpose=${purpose}`, buildUploadForm(file.buffer))).data.id;

  const writers: [intervalMs: number, write: () => Promise<AcknowledgedWrite>][] = [
    [
      WRITE_INTERVAL_MS * 10,
      async () => ({ table: 'announcement', ...(await postAnnouncement(api, {})) }),
    ],
    [
      WRITE_INTERVAL_MS,
      async () => {
        const body = { type: 'collection', amountSen: 100, date: today, fundId: fund!.id } as const;
        return { table: 'finance_entry', id: (await api.post('/finance-entries', { body })).id };
      },
    ],
    [
      WRITE_INTERVAL_MS * 10,
      async () => {
        const mediaKey = await uploadMedia('speakerPhoto', image);
        const { id } = await api.post('/speakers', {
          body: { name: mediaKey, photoKey: mediaKey },
        });
        return { table: 'speaker', id, mediaKey };
      },
    ],
    [
      JOB_INTERVAL_MS,
      async () => {
        const mediaKey = await uploadMedia('video', video);
        const { id } = await api.post('/videos', {
          body: { source: 'upload', mediaKey, active: false },
        });
        return { table: 'video', id, mediaKey };
      },
    ],
    [
      JOB_INTERVAL_MS,
      async () => ({
        table: 'prayer_import',
        id: (await http.post('/prayer/imports', buildUploadForm(prayerFile, { year }))).data.id,
      }),
    ],
  ];

  const acknowledgedWrites: AcknowledgedWrite[] = [];
  const refusalCounts: Record<string, number> = {};
  let isRunning = true;
  const loops = writers.map(async ([intervalMs, write]) => {
    while (isRunning) {
      try {
        acknowledgedWrites.push(await write());
      } catch (error) {
        const reason = error instanceof ApiError ? error.code : String(error);
        refusalCounts[reason] = (refusalCounts[reason] ?? 0) + 1;
      }
      await sleep(intervalMs);
    }
  });

  return {
    acknowledgedWrites,
    refusalCounts,
    downloadMedia: (mediaKey: string) =>
      http.get(`/media/${mediaKey}`, { responseType: 'arraybuffer' }),
    async stop() {
      isRunning = false;
      await Promise.all(loops);
    },
  };
}
