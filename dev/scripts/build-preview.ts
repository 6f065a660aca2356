/** Exports the browser preview as static files, for end-to-end tests and screenshots. */
import { execFileSync } from 'node:child_process';

import { DEV_DIRECTORY, PREVIEW_BUILD_DIRECTORY } from '../box/paths';

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY],
  {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
