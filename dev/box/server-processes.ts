import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RunningBox } from './box';

export type ServerProcessName = 'api' | 'worker' | 'video-worker' | 'live';

/** Returns the pid of the process that the 'server' service last forked under name. */
export function readServerPid(box: RunningBox, name: ServerProcessName): number {
  const log = readFileSync(path.join(box.dataDirectory, 'logs/server.log'), 'utf8');
  const match = [...log.matchAll(new RegExp(`Started ${name} with pid (\\d+)`, 'g'))].at(-1);
  if (!match) throw new Error(`server.log reports no start of ${name}.`);
  return Number(match[1]);
}
