/** Checks what can be checked of the phone builds without Apple's or Google's SDK. */
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../box/paths';

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const TOOLING_SOURCE = /^\/?(dev|test|e2e|benchmarks)\//;

function runTool(...command: string[]): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync('npx', command, {
    cwd: ROOT_DIRECTORY,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 1 << 26,
  });
}

function checkBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runTool(
    'expo',
    'export',
    ...platformFlags,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  );
  for (const platform of PLATFORMS) {
    const [bundlePath = ''] = globSync(`${OUTPUT_DIRECTORY}/**/${platform}/*.js`);
    const sourceMap: IndexedSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const sources = sourceMap.sections.flatMap((section) => section.map.sources);
    const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
    if (!sources.includes('/src/AppRoot.tsx') || toolingSources.length > 0) {
      throw new Error(`The ${platform} bundle lacks /src/AppRoot.tsx or holds: ${toolingSources}`);
    }
    console.log(
      `${platform} bundle: ${(readFileSync(bundlePath).length / 1e6).toFixed(1)} MB, ${sources.length} modules`,
    );
  }
}

/** Runs the config plugins, and leaves the checkout as it was. */
function checkPrebuild(): void {
  const packagePath = path.join(ROOT_DIRECTORY, 'package.json');
  const packageContent = readFileSync(packagePath);
  const newDirectories = PLATFORMS.map((platform) => path.join(ROOT_DIRECTORY, platform)).filter(
    (directory) => !existsSync(directory),
  );
  try {
    runTool('expo', 'prebuild', '--no-install');
  } finally {
    writeFileSync(packagePath, packageContent);
    newDirectories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
  }
}

function checkAutolinking(): void {
  console.log(runTool('expo-modules-autolinking', 'verify'));
  for (const platform of ['android', 'apple']) {
    const resolved = runTool(
      'expo-modules-autolinking',
      'resolve',
      '--json',
      '--platform',
      platform,
    );
    for (const moduleDirectory of globSync('modules/*', { cwd: ROOT_DIRECTORY })) {
      if (!resolved.includes(moduleDirectory))
        throw new Error(`${moduleDirectory} is not autolinked on ${platform}.`);
    }
  }
}

checkPrebuild();
checkAutolinking();
checkBundles();
