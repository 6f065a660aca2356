/** npm run dev: a box with sample data, its TV, Metro for the phone and the browser preview. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import QRCode from 'qrcode';

import { formatCode } from '@core/text/codes';

import { type BoxConfig, prepareBox, type RunningBox, startBox } from '../box/box';
import { findFreePort, retryUntilSuccess } from '../box/network';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../box/paths';
import { startPreviewGateway } from '../box/preview-gateway';
import { type RunningProcess, startProcess } from '../box/processes';
import { deleteBoxData } from '../box/temporary-box';
import { findMissingPrerequisites } from './prerequisites';

const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
const BOX_FILE = path.join(DATA_DIRECTORY, 'box.json');
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

function startMetro(
  box: RunningBox,
  name: string,
  directory: string,
  flags: string[],
  environment = {},
): RunningProcess {
  return startProcess({
    command: ['npx', 'expo', 'start', ...flags],
    directory,
    environment: { ...EXPO_ENVIRONMENT, ...environment },
    logPath: path.join(box.dataDirectory, 'logs', `${name}.log`),
  });
}

function writeBoxFile({ address, certFingerprint, tvUrl, invitations }: RunningBox): void {
  const joinCodes = Object.fromEntries(
    Object.entries(invitations).map(([role, { code }]) => [role, code]),
  );
  writeFileSync(
    BOX_FILE,
    JSON.stringify({ apiUrl: `https://${address}`, certFingerprint, tvUrl, joinCodes }, null, 2),
  );
}

async function printAddresses(box: RunningBox): Promise<void> {
  for (const [role, { code, address, link }] of Object.entries(box.invitations)) {
    console.log(`\n${role}: code ${formatCode(code)}, address ${address}`);
    console.log(`Join in the preview: ${link.replace('tabuh:/', PREVIEW_URL)}`);
    console.log(
      await QRCode.toString(link, { type: 'terminal', small: true, errorCorrectionLevel: 'L' }),
    );
  }
  console.log(`App preview  ${PREVIEW_URL}`);
  console.log(`TV           ${box.tvUrl}`);
  console.log(`API          https://${box.address}`);
  console.log(`Metro        http://localhost:${METRO_PORT}`);
  console.log(`Logs         ${path.relative(ROOT_DIRECTORY, box.dataDirectory)}/logs`);
  console.log('Press Ctrl-C to stop.');
}

async function runDevelopmentBox(): Promise<void> {
  const problems = await findMissingPrerequisites();
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const dataset = process.argv.includes('--empty') ? 'empty' : 'sample';
  const config: BoxConfig = {
    databaseName: `tabuh_dev_${dataset}`,
    dataDirectory: path.join(DATA_DIRECTORY, dataset),
    port: Number(process.env.TABUH_PORT ?? 8443),
    environment: { TABUH_CLOUD_PORT: String(await findFreePort()) },
  };
  // Rows without their media files and signing key are unusable, as after a fresh clone.
  if (dataset === 'empty' || !existsSync(config.dataDirectory)) await deleteBoxData(config);
  mkdirSync(config.dataDirectory, { recursive: true });
  rmSync(BOX_FILE, { force: true });

  console.log('Building the TV page and preparing the database…');
  execFileSync('npm', ['run', '--silent', 'build:tv'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  const box = await startBox(config, await prepareBox(config, dataset), ['server', 'kiosk']);
  const gateway = await startPreviewGateway();
  const processes = new Map<string, RunningProcess>([
    ...box.processes,
    ['metro', startMetro(box, 'metro', ROOT_DIRECTORY, ['--dev-client', `--port=${METRO_PORT}`])],
    [
      'preview',
      startMetro(box, 'preview', DEV_DIRECTORY, ['--web', `--port=${PREVIEW_PORT}`], {
        EXPO_PUBLIC_GATEWAY_URL: gateway.url,
      }),
    ],
  ]);

  let isStopping = false;
  for (const [name, { exited }] of processes) {
    void exited.then(() => isStopping || console.error(`${name} exited. See its log.`));
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      isStopping = true;
      await Promise.all([...processes.values()].map((service) => service.stop()));
      process.exit(0);
    });
  }

  writeBoxFile(box);
  await retryUntilSuccess(() => fetch(`${PREVIEW_URL}/status`));
  await printAddresses(box);
}

runDevelopmentBox().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
