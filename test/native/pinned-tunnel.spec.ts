/** Runs the Android tunnel's plain-JVM class against a real box. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { createApiClient, createHttpClient } from '@core/api/client';
import { createBoxSocket } from '@core/api/socket';

import type { RunningBox } from '../../dev/box/box';
import { ROOT_DIRECTORY } from '../../dev/box/paths';
import { postAnnouncement } from '../../e2e/support/announcements';
import { test as base } from '../../e2e/support/box-fixtures';

const JAR_PATH = path.join(ROOT_DIRECTORY, 'build/tunnel-host.jar');
const SOURCES = [
  'modules/pinned-tunnel/android/src/main/java/my/tabuh/pinnedtunnel/PinnedTunnel.kt',
  'test/native/TunnelHost.kt',
];

type OpenTunnel = (fingerprint: string) => Promise<{ url: string; serverFingerprint: string }>;

const test = base.extend<{ openTunnel: OpenTunnel }>({
  openTunnel: async ({ box }, provide) => {
    const host = spawn('java', ['-jar', JAR_PATH], { stdio: ['pipe', 'pipe', 'inherit'] });
    await provide(async (fingerprint) => {
      host.stdin.write(`${box.port} ${fingerprint}\n`);
      const [line] = await once(createInterface(host.stdout), 'line');
      const [serverFingerprint, port] = line.split(' ');
      return { url: `http://127.0.0.1:${port}`, serverFingerprint };
    });
    host.kill();
  },
});

const createAdminApi = (box: RunningBox, url: string) =>
  createApiClient(() => createHttpClient(url, box.deviceTokens.Admin));

test.beforeAll(() => {
  test.setTimeout(600_000);
  execFileSync('kotlinc', [...SOURCES, '-Werror', '-include-runtime', '-d', JAR_PATH], {
    cwd: ROOT_DIRECTORY,
  });
});

test('the probe reads the fingerprint of the box', async ({ box, openTunnel }) => {
  expect((await openTunnel('unknown')).serverFingerprint).toBe(box.certFingerprint);
});

test('requests and socket events pass through the tunnel', async ({ box, openTunnel }) => {
  const { url } = await openTunnel(box.certFingerprint);
  const socket = createBoxSocket(url, box.deviceTokens.Admin!, false);
  await new Promise<void>((resolve) => socket.on('connect', resolve));
  const event = new Promise((resolve) => socket.on('content:changed', resolve));

  const { id } = await postAnnouncement(createAdminApi(box, url), {});

  expect(await event).toEqual({ entity: 'Announcement', id });
});

test('no request reaches a box with another fingerprint', async ({ box, adminApi, openTunnel }) => {
  const { url } = await openTunnel('0'.repeat(64));

  await expect(postAnnouncement(createAdminApi(box, url), {})).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect((await adminApi.get('/announcements')).items).toEqual([]);
});
