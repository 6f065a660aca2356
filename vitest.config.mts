import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@core': path.resolve(import.meta.dirname, 'core') } },
  test: { include: ['{core,tv,dev}/**/*.test.ts'], testTimeout: 60_000 },
});
