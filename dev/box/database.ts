import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql:///postgres';
const DEFAULT_SOCKET_DIRECTORY = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';

function getServerUrl(): URL {
  return new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the PostgreSQL server at DATABASE_URL and returns its rows. */
export async function executeSql(sql: string, databaseName?: string): Promise<unknown[]> {
  const url = databaseName ? new URL(getDatabaseUrl(databaseName)) : getServerUrl();
  // node-postgres lacks libpq's defaults: the local socket and the operating system's user name.
  if (!url.host && !url.searchParams.has('host')) {
    url.searchParams.set('host', process.env.PGHOST ?? DEFAULT_SOCKET_DIRECTORY);
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const client = new Client(url.href);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string, templateName = 'template1'): Promise<void> {
  if ((await executeSql(`SELECT FROM pg_database WHERE datname = '${name}'`)).length > 0) return;
  await executeSql(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await executeSql(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
