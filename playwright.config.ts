import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/box/browser';

export default defineConfig({
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'native', testDir: 'test/native', testMatch: '*.spec.ts' },
    { name: 'faults', testDir: 'test/faults', testMatch: '*.spec.ts', timeout: 3_600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      // Partial raster can leave pixels of an earlier frame in a screenshot.
      use: { launchOptions: getLaunchOptions(['--disable-partial-raster']) },
    },
  ],
});
