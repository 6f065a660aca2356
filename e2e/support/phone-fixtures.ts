import type { BrowserContext, Page } from '@playwright/test';

import { type PreviewGateway, startPreviewGateway } from '../../dev/box/preview-gateway';
import { test as base } from './box-fixtures';
import { createPhoneContext, type PhoneOptions } from './phone-context';

interface PhoneFixtures {
  gateway: PreviewGateway;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<PhoneFixtures>({
  gateway: async ({}, provide) => {
    const gateway = await startPreviewGateway();
    await provide(gateway);
    gateway.close();
  },

  openPhone: async ({ browser, box, gateway }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (options = {}) => {
      const context = await createPhoneContext(browser, box, gateway.url, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(options.path ?? '/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors[0]) throw pageErrors[0];
  },
});
