/** Injects faults during writes. TABUH_FAULT_COUNT sets the number of kills. */
import { execFileSync, spawnSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, type Page, test as base } from '@playwright/test';

import { DAY_MS } from '@core/time/site-time';

import { createBoxApi } from '../../dev/box/api';
import type { RunningBox } from '../../dev/box/box';
import { executeSql } from '../../dev/box/database';
import { readServerPid, type ServerProcessName } from '../../dev/box/server-processes';
import { setBoxTime, setBoxTimeToMorning, startTemporaryBox } from '../../dev/box/temporary-box';
import { startPrivateServices } from './private-services';
import { startWorkload } from './workload';

const FAULT_COUNT = Number(process.env.TABUH_FAULT_COUNT ?? 6);
const RECOVERY_TIMEOUT_MS = 180_000;

interface Site extends Awaited<ReturnType<typeof startPrivateServices>> {
  box: RunningBox;
  tv: Page;
  workload: Awaited<ReturnType<typeof startWorkload>>;
  /** Holds the database and the box's data directory. */
  directory: string;
}

const test = base.extend<{ site: Site; usesSmallDisk: boolean }>({
  usesSmallDisk: [false, { option: true }],
  site: async ({ page: tv, usesSmallDisk }, provide, testInfo) => {
    const temporaryDirectory = tmpdir();
    const directory = mkdtempSync(path.join(temporaryDirectory, 'tabuh-faults-'));
    if (usesSmallDisk) {
      const { status } = spawnSync('mount', [
        '-t',
        'tmpfs',
        '-o',
        'size=1600m',
        'tmpfs',
        directory,
      ]);
      base.skip(status !== 0, 'Mounting a small file system needs root.');
    }
    const logDirectory = testInfo.outputPath('logs');
    mkdirSync(logDirectory, { recursive: true });
    const services = await startPrivateServices(directory, logDirectory);
    process.env.TMPDIR = directory;
    const box = await startTemporaryBox('sample', { services: ['server'] });
    setBoxTimeToMorning(box);
    await tv.goto(box.tvUrl);
    await tv.getByRole('timer').first().waitFor();
    await tv.evaluate(
      `window.blankCount = 0; setInterval(() => { if (!document.body.innerText.trim()) blankCount++; }, 100)`,
    );
    const workload = await startWorkload(box);

    await provide({ ...services, box, tv, workload, directory });

    await workload.stop();
    cpSync(path.join(box.dataDirectory, 'logs'), logDirectory, { recursive: true });
    await box.stop();
    await Promise.all([services.postgres.stop(), services.redis.stop()]);
    if (usesSmallDisk) execFileSync('umount', ['--lazy', directory]);
    rmSync(directory, { recursive: true, force: true });
    process.env.TMPDIR = temporaryDirectory;
  },
});

/** A random count makes each fault land at another point of the writes in progress. */
async function waitForMoreWrites({ workload }: Site): Promise<void> {
  const targetCount = workload.acknowledgedWrites.length + randomInt(3, 10);
  await expect
    .poll(() => workload.acknowledgedWrites.length, {
      timeout: RECOVERY_TIMEOUT_MS,
      intervals: [20],
    })
    .toBeGreaterThan(targetCount);
}

/** A conversion that meets a full disk keeps its upload, and the phone offers Retry. */
async function retryVideosRefusedForSpace(box: RunningBox): Promise<void> {
  const api = createBoxApi(box, 'Media');
  for (const { id, failure } of (await api.get('/videos')).items) {
    if (failure === 'diskFull') await api.post('/videos/{id}/retry', { path: { id } });
  }
}

async function expectNothingLost(site: Site): Promise<void> {
  const { box, tv, workload } = site;
  const runQuery = (sql: string) => executeSql(sql, box.databaseName);
  await waitForMoreWrites(site);
  await workload.stop();

  await expect
    .poll(() => runQuery('SELECT name FROM job'), { timeout: RECOVERY_TIMEOUT_MS })
    .toEqual([]);
  expect(await runQuery("SELECT id, status FROM video WHERE status <> 'ready'")).toEqual([]);
  for (const [table, writes] of Map.groupBy(workload.acknowledgedWrites, (write) => write.table)) {
    const missingRows = await runQuery(`
      SELECT written.id FROM unnest('{${writes.map((write) => write.id)}}'::uuid[]) AS written(id)
      WHERE NOT EXISTS (SELECT FROM ${table} WHERE id = written.id)
         OR NOT EXISTS (SELECT FROM change_log WHERE entity_id = written.id::text)`);
    expect(missingRows, `acknowledged ${table} rows that are absent or unlogged`).toEqual([]);
  }
  for (const { mediaKey } of workload.acknowledgedWrites) {
    if (mediaKey) expect((await workload.downloadMedia(mediaKey)).data.length).toBeGreaterThan(0);
  }
  expect(await tv.evaluate('blankCount'), 'samples in which the TV was blank').toBe(0);
  const tableCounts = [...Map.groupBy(workload.acknowledgedWrites, (write) => write.table)].map(
    ([table, writes]) => `${table} ${writes.length}`,
  );
  console.log(`Acknowledged: ${tableCounts.join(', ')}. Refused:`, workload.refusalCounts);
}

test(`${FAULT_COUNT} kills lose no acknowledged write and leave no job stuck`, async ({ site }) => {
  const crashService = (name: ServerProcessName) => async () => {
    const pid = readServerPid(site.box, name);
    process.kill(-pid, 'SIGKILL');
    await expect.poll(() => readServerPid(site.box, name), { intervals: [100] }).not.toBe(pid);
  };
  const faults = [
    crashService('api'),
    site.postgres.crash,
    crashService('worker'),
    site.redis.crash,
    crashService('video-worker'),
    crashService('live'),
  ];

  for (let index = 0; index < FAULT_COUNT; index++) {
    await waitForMoreWrites(site);
    await faults[index % faults.length]!();
  }

  await expectNothingLost(site);
});

test.describe('long checks', { tag: '@long' }, () => {
  test('a clock set back a year loses nothing', async ({ site }) => {
    await waitForMoreWrites(site);

    setBoxTime(site.box, Date.now() - 365 * DAY_MS);

    await expectNothingLost(site);
  });

  test.describe('on a small disk', () => {
    test.use({ usesSmallDisk: true });

    test('a full disk refuses writes and loses none', async ({ site }) => {
      const fillerPath = path.join(site.directory, 'filler');
      const countRefusals = () =>
        Object.values(site.workload.refusalCounts).reduce((sum, count) => sum + count, 0);
      await waitForMoreWrites(site);

      const { bavail, bsize } = statfsSync(site.directory);
      execFileSync('fallocate', ['--length', String((bavail - 256) * bsize), fillerPath]);
      spawnSync('dd', ['if=/dev/zero', `of=${fillerPath}`, 'oflag=append', 'conv=notrunc']);
      await expect.poll(countRefusals, { timeout: RECOVERY_TIMEOUT_MS }).toBeGreaterThan(30);
      rmSync(fillerPath);
      await site.postgres.crash();
      await waitForMoreWrites(site);
      await retryVideosRefusedForSpace(site.box);

      await expectNothingLost(site);
    });
  });
});
