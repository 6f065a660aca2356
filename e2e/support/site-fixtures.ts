import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RunningBox } from '../../dev/box/box';
import { BOX_SERVICES } from '../../dev/box/box-services';
import { findFreePort, LOOPBACK_HOST, retryUntilSuccess } from '../../dev/box/network';
import { getPythonPath, SERVER_DIRECTORY } from '../../dev/box/paths';
import { readFingerprint } from '../../dev/box/pinned-proxy';
import { type RunningProcess, startProcess } from '../../dev/box/processes';
import { startBoxFromTemplate } from '../../dev/box/temporary-box';
import { test as base } from './fixtures';

interface SiteFixtures {
  siteDirectory: string;
  /** Plugs in the USB drive, which every box of the test shares. */
  insertUsbDrive: () => void;
  startReplacementBox: () => Promise<RunningBox>;
  startPython: (name: string, command: string[], environment?: Record<string, string>) => void;
  /** Starts an sshd and the box's cloud-mode process, and returns the link code. */
  startRelay: () => Promise<string>;
  startFollower: () => Promise<{ pageUrl: string; dataDirectory: string }>;
}

async function buildEnvironment(siteDirectory: string): Promise<Record<string, string>> {
  return {
    TABUH_BACKUP_USB_DIRECTORY: path.join(siteDirectory, 'usb'),
    TABUH_CLOUD_PORT: String(await findFreePort()),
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
    const environment = await buildEnvironment(siteDirectory);
    const box = await startBoxFromTemplate(await getTemplate(dataset), { services, environment });
    await provide(box);
    await box.stop();
  },

  insertUsbDrive: ({ siteDirectory }, provide) =>
    provide(() => mkdirSync(path.join(siteDirectory, 'usb'))),

  startReplacementBox: async ({ getTemplate, siteDirectory }, provide) => {
    const boxes: RunningBox[] = [];
    await provide(async () => {
      const environment = await buildEnvironment(siteDirectory);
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

  startRelay: ({ box, siteDirectory, startPython }, provide) =>
    provide(async () => {
      const directory = path.join(siteDirectory, 'relay');
      startPython('relay', ['-m', 'tabuh_dev.relay', directory]);
      startPython('cloud', BOX_SERVICES.api, { TABUH_MODE: 'cloud' });
      await retryUntilSuccess(() => readFingerprint(Number(box.environment.TABUH_CLOUD_PORT)));
      return retryUntilSuccess(() => readFile(path.join(directory, 'link-code'), 'utf8'));
    }),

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
