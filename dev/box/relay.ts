import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { RunningBox } from './box';
import { retryUntilSuccess } from './network';
import { getPythonPath, SERVER_DIRECTORY } from './paths';
import { type RunningProcess, startProcess } from './processes';

export interface RunningRelay extends RunningProcess {
  linkCode: string;
}

/** Starts an sshd on loopback that keeps its keys, backups and log under parentDirectory. */
export async function startRelay(box: RunningBox, parentDirectory: string): Promise<RunningRelay> {
  const directory = path.join(parentDirectory, 'relay');
  const relay = startProcess({
    command: [getPythonPath(), '-m', 'tabuh_dev.relay', directory],
    directory: SERVER_DIRECTORY,
    environment: box.environment,
    logPath: `${directory}.log`,
  });
  const linkCodePath = path.join(directory, 'link-code');
  return { ...relay, linkCode: await retryUntilSuccess(() => readFile(linkCodePath, 'utf8')) };
}
