import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RunningBox } from '../../dev/box/box';
import { findFreePort, LOOPBACK_HOST, retryUntilSuccess } from '../../dev/box/network';
import { getPythonPath, SERVER_DIRECTORY } from '../../dev/box/paths';
import { type RunningProcess, startProcess } from '../../dev/box/processes';
import { startRelay } from '../../dev/box/relay';
import { startBoxFromTemplate } from '../../dev/box/temporary-box';
import { test as base } from './fixtures';

interface SiteFixtures {
  siteDirectory: string;
  /** Plugs in the USB drive, which every box of the test shares. */
  insertUsbDrive: () => void;
  startReplacementBox: () => Promise<RunningBox>;
  startPython: (name: string, command: string[], environment?: Record<string, string>) => void;
  /** Starts an sshd and returns the link code. */
  startRelay: () => Promise<string>;
  startFollower: () => Promise<{ pageUrl: string; dataDirectory: string }>;
}

function buildEnvironment(siteDirectory: string): Record<string, string> {
  return {
    TABUH_BACKUP_USB_DIRECTORY: path.join(siteDirectory, 'usb'),
    // A follower also tries this name, and resolving a .local name would send multicast.
    TABUH_MDNS_NAME: LOOPBACK_HOST,
  };
}

export const test = base.extend<SiteFixtures>({
  siteDirectory: async ({}, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'tabuh-site-'));
    await provide(directory);
    rmSync(directory, { recursive: true, force: true, maxRetries: 5 });
  },

  box: async ({ dataset, services, getTemplate, siteDirectory }, provide) => {
    const environment = buildEnvironment(siteDirectory);
    const box = await startBoxFromTemplate(await getTemplate(dataset), { services, environment });
    await provide(box);
    await box.stop();
  },

  insertUsbDrive: ({ siteDirectory }, provide) =>
    provide(() => mkdirSync(path.join(siteDirectory, 'usb'))),

  startReplacementBox: async ({ getTemplate, siteDirectory }, provide) => {
    const boxes: RunningBox[] = [];
    await provide(async () => {
      const environment = buildEnvironment(siteDirectory);
      const template = await getTemplate('empty');
      const box = await startBoxFromTemplate(template, { services: ['worker'], environment });
      boxes.push(box);
      return box;
    });
    await Promise.all(boxes.map((box) => box.stop()));
  },

  startPython: async ({ box }, provide, testInfo) => {
    const processes: RunningProcess[] = [];
    await provide((name, command, environment) => {
      processes.push(
        startProcess({
          command: [getPythonPath(), ...command],
          directory: SERVER_DIRECTORY,
          environment: { ...box.environment, ...environment },
          logPath: testInfo.outputPath(`${name}.log`),
        }),
      );
    });
    await Promise.all(processes.map((process) => process.stop()));
  },

  startRelay: async ({ box, siteDirectory }, provide) => {
    const relays: RunningProcess[] = [];
    await provide(async () => {
      const relay = await startRelay(box, siteDirectory);
      relays.push(relay);
      return relay.linkCode;
    });
    await Promise.all(relays.map((relay) => relay.stop()));
  },

  startFollower: ({ siteDirectory, startPython }, provide) =>
    provide(async () => {
      const dataDirectory = path.join(siteDirectory, 'follower');
      const port = String(await findFreePort());
      const environment = { TABUH_DATA_DIRECTORY: dataDirectory, TABUH_PORT: port };
      startPython('follower', ['-m', 'tabuh_dev.follower'], environment);
      const pageUrl = `http://${LOOPBACK_HOST}:${port}/tv/`;
      await retryUntilSuccess(() => fetch(pageUrl));
      return { pageUrl, dataDirectory };
    }),
});
