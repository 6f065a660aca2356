import type { BrowserContext, Page } from '@playwright/test';

import type { Language, Schemas } from '@core/api/types';

import type { RunningBox } from '../../dev/box/box';
import { type PreviewGateway, startPreviewGateway } from '../../dev/box/preview-gateway';
import { test as base } from './box-fixtures';

export interface PhoneOptions {
  /** Starts as this role's enrolled phone with the lock off. Omit it for a fresh install. */
  role?: Schemas['Role'];
  path?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** Initial localStorage entries. dev/preview/fakes lists the keys. */
  storage?: Record<string, string>;
}

interface PhoneFixtures {
  gateway: PreviewGateway;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

function buildEnrolledStorage(box: RunningBox, role: Schemas['Role']): Record<string, string> {
  return {
    'preview.secure.enrollment': JSON.stringify({
      token: box.deviceTokens[role],
      fingerprint: box.certFingerprint,
      localAddresses: [box.address],
      relayAddress: null,
      cacheKey: '0'.repeat(64),
    }),
    'preview.secure.appLock': JSON.stringify({
      salt: '',
      pinHash: '',
      failureCount: 0,
      lockedOutAt: null,
      timeoutMinutes: null,
      isBiometricsEnabled: false,
    }),
  };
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
      const { role, path = '/', language = 'en', colorScheme, storage } = options;
      const entries = {
        preferences: JSON.stringify({ state: { language, colorScheme: 'system' }, version: 0 }),
        ...(role && buildEnrolledStorage(box, role)),
        ...storage,
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: gateway.url,
        viewport: options.viewport ?? { width: 390, height: 844 },
        colorScheme,
        // Differs from the site's, so a date shown in the phone's own zone fails a test.
        timezoneId: 'America/Los_Angeles',
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: gateway.url, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors[0]) throw pageErrors[0];
  },
});
