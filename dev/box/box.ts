import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Schemas } from '@core/api/types';

import { BOX_SERVICES, HEADLESS_KIOSK_FLAGS, type ServiceName } from './box-services';
import { ensureDatabase, getDatabaseUrl } from './database';
import { LOOPBACK_HOST, retryUntilSuccess } from './network';
import { DEV_DIRECTORY, getPythonPath, SERVER_DIRECTORY } from './paths';
import { readFingerprint, startPinnedProxy } from './pinned-proxy';
import { type RunningProcess, startProcess } from './processes';

/** empty is unclaimed, blank has one user per role, and baseline has five years of data. */
export type Dataset = 'empty' | 'blank' | 'sample' | 'baseline';

export interface BoxConfig {
  databaseName: string;
  dataDirectory: string;
  port: number;
  /** Additional TABUH_* variables. */
  environment?: Record<string, string>;
}

export interface BoxCredentials {
  certFingerprint: string;
  displayToken: string;
  invitations: Partial<Record<Schemas['Role'], Schemas['Invitation']>>;
  deviceTokens: Partial<Record<Schemas['Role'], string>>;
}

export interface RunningBox extends BoxConfig, BoxCredentials {
  /** host:port of the HTTPS server. */
  address: string;
  /** Plain HTTP on loopback, pinned to the box's certificate. */
  proxyUrl: string;
  tvUrl: string;
  environment: Record<string, string>;
  processes: Map<ServiceName, RunningProcess>;
  startService: (name: ServiceName) => Promise<void>;
  stopService: (name: ServiceName, signal?: NodeJS.Signals) => Promise<void>;
  stop: () => Promise<void>;
}

function buildEnvironment(config: BoxConfig): Record<string, string> {
  return {
    PYTHONPATH: [SERVER_DIRECTORY, path.join(DEV_DIRECTORY, 'server')].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: getDatabaseUrl(config.databaseName),
    TABUH_REDIS_PREFIX: config.databaseName,
    TABUH_DATA_DIRECTORY: config.dataDirectory,
    TABUH_PORT: String(config.port),
    TABUH_CHROMIUM_FLAGS: JSON.stringify(HEADLESS_KIOSK_FLAGS),
    ...config.environment,
  };
}

/** Creates, migrates and seeds the box's database if needed, and issues fresh join codes. */
export async function prepareBox(
  config: BoxConfig,
  dataset: Dataset,
  scale = 1,
): Promise<BoxCredentials> {
  await ensureDatabase(config.databaseName);
  const { stdout } = await promisify(execFile)(
    getPythonPath(),
    ['-m', 'tabuh_dev.prepare', dataset, String(scale)],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...buildEnvironment(config) } },
  );
  return JSON.parse(stdout);
}

export async function startBox(
  config: BoxConfig,
  credentials: BoxCredentials,
  serviceNames: ServiceName[],
): Promise<RunningBox> {
  const environment = buildEnvironment(config);
  const processes = new Map<ServiceName, RunningProcess>();
  const proxy = await startPinnedProxy(config.port, credentials.certFingerprint);
  const logDirectory = path.join(config.dataDirectory, 'logs');
  mkdirSync(logDirectory, { recursive: true });

  async function startService(name: ServiceName): Promise<void> {
    const logPath = path.join(logDirectory, `${name}.log`);
    const command = [getPythonPath(), ...BOX_SERVICES[name]];
    const service = startProcess({ command, directory: SERVER_DIRECTORY, environment, logPath });
    processes.set(name, service);
    if (name !== 'api' && name !== 'server') return;
    await Promise.race([
      retryUntilSuccess(() => readFingerprint(config.port)),
      service.exited.then(() => Promise.reject(new Error(`The API exited. See ${logPath}.`))),
    ]);
  }

  await Promise.all(serviceNames.map(startService));
  return {
    ...config,
    ...credentials,
    address: `${LOOPBACK_HOST}:${config.port}`,
    proxyUrl: proxy.url,
    tvUrl: `${proxy.url}/tv/#token=${credentials.displayToken}`,
    environment,
    processes,
    startService,
    stopService: async (name, signal) => processes.get(name)?.stop(signal),
    async stop() {
      proxy.close();
      await Promise.all([...processes.values()].map((service) => service.stop()));
    },
  };
}
