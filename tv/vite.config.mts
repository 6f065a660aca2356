import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/tv/',
  plugins: [react()],
  resolve: { alias: { '@core': path.resolve(import.meta.dirname, '../core') } },
  // For older targets, :dir() is rewritten as :lang(), which ignores the direction of each text.
  build: { cssTarget: ['chrome120', 'safari17'] },
  logLevel: 'warn',
});
