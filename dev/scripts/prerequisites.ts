import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';

import { executeSql } from '../box/database';
import { getPythonPath } from '../box/paths';

const MIN_NODE_VERSION = 24;
const PROGRAMS = [
  process.env.TABUH_CHROMIUM_EXECUTABLE ?? 'chromium',
  'ffmpeg',
  'mediamtx',
  'tesseract',
  'restic',
  'ssh',
];

async function findPostgresProblem(): Promise<string | null> {
  try {
    await executeSql('SELECT 1');
    return null;
  } catch (error) {
    return `PostgreSQL is not reachable; start it or set DATABASE_URL (${error}).`;
  }
}

async function findRedisProblem(): Promise<string | null> {
  const { hostname, port } = new URL(process.env.REDIS_URL ?? 'redis://127.0.0.1');
  const socket = connect(Number(port || 6379), hostname);
  try {
    await once(socket, 'connect');
    return null;
  } catch (error) {
    return `Redis is not reachable; start it or set REDIS_URL (${error}).`;
  } finally {
    socket.destroy();
  }
}

/** Returns one line for each missing prerequisite. */
export async function findMissingPrerequisites(): Promise<string[]> {
  const problems = [
    parseInt(process.versions.node) < MIN_NODE_VERSION &&
      `Node ${MIN_NODE_VERSION} is required, but this is Node ${process.versions.node}.`,
    !existsSync(getPythonPath()) &&
      "The server's packages are missing; run: poetry -C server install",
    ...PROGRAMS.map((name) => spawnSync('which', [name]).status !== 0 && `${name} is not on PATH.`),
    await findPostgresProblem(),
    await findRedisProblem(),
  ];
  return problems.filter((problem) => typeof problem === 'string');
}
