import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';

export interface ProcessOptions {
  command: string[];
  directory: string;
  environment?: Record<string, string>;
  /** Receives stdout and stderr. */
  logPath: string;
}

export interface RunningProcess {
  pid: number;
  exited: Promise<unknown>;
  /** Signals the process and its descendants, and waits for the process to exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const STOP_TIMEOUT_MS = 5_000;

function signalProcessGroup(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

export function startProcess(options: ProcessOptions): RunningProcess {
  const [executable = '', ...commandArguments] = options.command;
  const logDescriptor = openSync(options.logPath, 'a');
  const child = spawn(executable, commandArguments, {
    cwd: options.directory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  const { pid } = child;
  if (pid === undefined) throw new Error(`${executable} could not be started.`);

  const killGroup = () => signalProcessGroup(pid, 'SIGKILL');
  process.on('exit', killGroup);
  const exited = once(child, 'exit').finally(() => {
    killGroup();
    process.off('exit', killGroup);
  });
  let hasExited = false;
  child.on('exit', () => (hasExited = true));

  return {
    pid,
    exited,
    async stop(signal = 'SIGTERM') {
      if (hasExited) return;
      signalProcessGroup(pid, signal);
      const killTimer = setTimeout(killGroup, STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(killTimer);
    },
  };
}

// Each child has its own process group, which the terminal's Ctrl-C does not reach.
process.setMaxListeners(100);
