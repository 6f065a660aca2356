import type { Browser, BrowserContext } from '@playwright/test';

import type { Language, Schemas } from '@core/api/types';

import type { RunningBox } from '../../dev/box/box';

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

/** Returns a browser context that stands for one phone, with the preview at previewUrl. */
export function createPhoneContext(
  browser: Browser,
  box: RunningBox,
  previewUrl: string,
  { role, language = 'en', colorScheme, viewport, storage }: PhoneOptions,
): Promise<BrowserContext> {
  const entries = {
    preferences: JSON.stringify({ state: { language, colorScheme: 'system' }, version: 0 }),
    ...(role && buildEnrolledStorage(box, role)),
    ...storage,
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    baseURL: previewUrl,
    viewport: viewport ?? { width: 390, height: 844 },
    colorScheme,
    // Differs from the site's, so a date shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
}
