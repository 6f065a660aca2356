/** Disposable loopback boxes for tests, screenshots and benchmarks. */
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getSiteDate, toInstant } from '@core/time/site-time';

import {
  type BoxConfig,
  type BoxCredentials,
  type Dataset,
  prepareBox,
  type RunningBox,
  startBox,
} from './box';
import type { ServiceName } from './box-services';
import { dropDatabase, ensureDatabase } from './database';
import { findFreePort, LOOPBACK_HOST } from './network';

/** A seeded database and data directory, from which boxes are copied. */
export interface BoxTemplate {
  config: BoxConfig;
  credentials: BoxCredentials;
}

export interface TemporaryBoxOptions {
  /** The API always runs. */
  services?: ServiceName[];
  environment?: Record<string, string>;
}

async function createTemporaryConfig(environment?: Record<string, string>): Promise<BoxConfig> {
  return {
    databaseName: `tabuh_test_${randomUUID().replaceAll('-', '')}`,
    dataDirectory: mkdtempSync(path.join(tmpdir(), 'tabuh-')),
    port: await findFreePort(),
    environment: {
      TABUH_BIND_HOST: LOOPBACK_HOST,
      TABUH_ADVERTISED_HOST: LOOPBACK_HOST,
      TABUH_CLOUD_PORT: String(await findFreePort()),
      TABUH_LIVE_RTSP_PORT: String(await findFreePort()),
      TABUH_LIVE_SIGNALING_PORT: String(await findFreePort()),
      TABUH_LIVE_API_PORT: String(await findFreePort()),
      TABUH_LIVE_MEDIA_PORT: String(await findFreePort()),
      ...environment,
    },
  };
}

export async function deleteBoxData({ databaseName, dataDirectory }: BoxConfig): Promise<void> {
  await dropDatabase(databaseName);
  rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
}

export async function createBoxTemplate(dataset: Dataset, scale = 1): Promise<BoxTemplate> {
  const config = await createTemporaryConfig();
  return { config, credentials: await prepareBox(config, dataset, scale) };
}

/** Starts a copy of template. Stopping it deletes its data. */
export async function startBoxFromTemplate(
  template: BoxTemplate,
  { services = [], environment }: TemporaryBoxOptions = {},
): Promise<RunningBox> {
  const config = await createTemporaryConfig(environment);
  await ensureDatabase(config.databaseName, template.config.databaseName);
  cpSync(template.config.dataDirectory, config.dataDirectory, { recursive: true });
  const serviceNames: ServiceName[] = services.includes('server') ? services : ['api', ...services];
  const box = await startBox(config, template.credentials, serviceNames);
  return { ...box, stop: () => box.stop().finally(() => deleteBoxData(config)) };
}

export async function startTemporaryBox(
  dataset: Dataset,
  options: TemporaryBoxOptions & { scale?: number } = {},
): Promise<RunningBox> {
  const template = await createBoxTemplate(dataset, options.scale);
  return startBoxFromTemplate(template, options).finally(() => deleteBoxData(template.config));
}

/** Sets the box's fake system clock, which then keeps running. */
export function setBoxTime(box: BoxConfig, time: string | number): void {
  const offsetPath = path.join(box.dataDirectory, 'fakes/clock-offset-seconds');
  writeFileSync(`${offsetPath}.new`, String((new Date(time).getTime() - Date.now()) / 1000));
  renameSync(`${offsetPath}.new`, offsetPath);
}

/** Sets the clock to 10:00 today at the sample site, when no prayer phase covers the slides. */
export function setBoxTimeToMorning(box: BoxConfig): void {
  const timeZone = 'Asia/Kuala_Lumpur';
  setBoxTime(box, toInstant(getSiteDate(Date.now(), timeZone), '10:00', timeZone));
}
