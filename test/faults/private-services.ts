/** A PostgreSQL and a Redis of the test's own, which it may kill. */
import { execFileSync } from 'node:child_process';
import { chmodSync, globSync } from 'node:fs';
import path from 'node:path';

import { executeSql } from '../../dev/box/database';
import { findFreePort, retryUntilSuccess } from '../../dev/box/network';
import { type RunningProcess, startProcess } from '../../dev/box/processes';

export interface PrivateService {
  /** Sends SIGKILL and starts the service again. */
  crash: () => Promise<void>;
  stop: () => Promise<void>;
}

// PostgreSQL refuses to run as root.
const DROP_PRIVILEGES =
  process.getuid?.() === 0
    ? ['setpriv', '--reuid=postgres', '--regid=postgres', '--clear-groups']
    : [];

function getPostgresCommand(program: string): string[] {
  const [debianPath] = globSync(`/usr/lib/postgresql/*/bin/${program}`);
  return [...DROP_PRIVILEGES, debianPath ?? program];
}

async function startService(
  command: string[],
  logPath: string,
  checkReady: () => Promise<unknown>,
): Promise<PrivateService> {
  let running: RunningProcess | undefined;
  const start = () =>
    retryUntilSuccess(async () => {
      // PostgreSQL exits at once while backends of the killed instance still hold shared memory.
      if (!running) {
        running = startProcess({ command, directory: '/', logPath });
        void running.exited.then(() => (running = undefined));
      }
      await checkReady();
    });
  await start();
  return {
    async crash() {
      await running?.stop('SIGKILL');
      await start();
    },
    stop: async () => running?.stop('SIGQUIT'),
  };
}

/** Starts both, and points DATABASE_URL and REDIS_URL at them. */
export async function startPrivateServices(directory: string, logDirectory: string) {
  const [postgresPort, redisPort] = [String(await findFreePort()), String(await findFreePort())];
  const clusterDirectory = path.join(directory, 'postgres');
  chmodSync(directory, 0o777);
  const [initdb = '', ...initdbArguments] = getPostgresCommand('initdb');
  execFileSync(
    initdb,
    [
      ...initdbArguments,
      '--auth=trust',
      '--username=tabuh',
      '--encoding=UTF8',
      '--no-locale',
      clusterDirectory,
    ],
    { cwd: '/' },
  );
  process.env.DATABASE_URL = `postgresql://tabuh@127.0.0.1:${postgresPort}/postgres`;
  process.env.REDIS_URL = `redis://127.0.0.1:${redisPort}/0`;

  const postgres = await startService(
    [
      ...getPostgresCommand('postgres'),
      '-D',
      clusterDirectory,
      '-h',
      '127.0.0.1',
      '-p',
      postgresPort,
      '-k',
      '',
    ],
    path.join(logDirectory, 'postgres.log'),
    () => executeSql('SELECT 1'),
  );
  const redis = await startService(
    ['redis-server', '--bind', '127.0.0.1', '--port', redisPort, '--save', ''],
    path.join(logDirectory, 'redis.log'),
    async () => execFileSync('redis-cli', ['-p', redisPort, 'ping'], { stdio: 'ignore' }),
  );
  return { postgres, redis };
}
