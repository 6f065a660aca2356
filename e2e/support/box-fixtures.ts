import { cpSync } from 'node:fs';
import path from 'node:path';

import { type Page, test as base } from '@playwright/test';

import type { ApiClient } from '@core/api/client';

import { createBoxApi } from '../../dev/box/api';
import type { Dataset, RunningBox } from '../../dev/box/box';
import type { ServiceName } from '../../dev/box/box-services';
import {
  type BoxTemplate,
  createBoxTemplate,
  deleteBoxData,
  startBoxFromTemplate,
} from '../../dev/box/temporary-box';

interface BoxFixtures {
  /** Options, set with test.use. */
  dataset: Dataset;
  services: ServiceName[];
  /** A real server with its own database, new for each test. */
  box: RunningBox;
  adminApi: ApiClient;
  openTv: (viewport?: { width: number; height: number }) => Promise<Page>;
}

interface WorkerFixtures {
  getTemplate: (dataset: Dataset) => Promise<BoxTemplate>;
}

export const test = base.extend<BoxFixtures, WorkerFixtures>({
  dataset: ['blank', { option: true }],
  services: [[], { option: true }],

  getTemplate: [
    async ({}, provide) => {
      const templates = new Map<Dataset, BoxTemplate>();
      await provide(async (dataset) => {
        const template = templates.get(dataset) ?? (await createBoxTemplate(dataset));
        templates.set(dataset, template);
        return template;
      });
      await Promise.all([...templates.values()].map(({ config }) => deleteBoxData(config)));
    },
    { scope: 'worker' },
  ],

  box: async ({ dataset, services, getTemplate }, provide, testInfo) => {
    const box = await startBoxFromTemplate(await getTemplate(dataset), { services });
    await provide(box);
    if (testInfo.status !== testInfo.expectedStatus) {
      cpSync(path.join(box.dataDirectory, 'logs'), testInfo.outputPath('logs'), {
        recursive: true,
      });
    }
    await box.stop();
  },

  adminApi: ({ box }, provide) => provide(createBoxApi(box, 'Admin')),

  openTv: async ({ browser, box }, provide) => {
    const pages: Page[] = [];
    await provide(async (viewport = { width: 1920, height: 1080 }) => {
      const page = await browser.newPage({ viewport });
      pages.push(page);
      await page.goto(box.tvUrl);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
