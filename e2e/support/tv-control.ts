/** Drives the TV's rotation without waiting for its timers. */
import type { Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';
import type { Language, Schemas } from '@core/api/types';
import { BASE_COLOURS, type ThemeBase } from '@core/theme/definitions';
import { SECOND_MS } from '@core/time/site-time';

import { installRotationControl } from './rotation-control';

export const THEMES = Object.keys(BASE_COLOURS) as ThemeBase[];
export const LANGUAGES: Language[] = ['ms', 'en', 'ar'];
export const LANDSCAPE = { width: 1920, height: 1080 };
export const PORTRAIT = { width: 1080, height: 1920 };
/** The page has the same layout in any window, and a small one is painted sooner without a GPU. */
export const SMALL_WINDOW = { width: 480, height: 270 };

/** No other timer of the page has this duration, so it marks the timer of a slide. */
export const HELD_DURATION_SEC = 119;
// The welcome and Ramadan slides have no setting.
const DEFAULT_DURATION_MS = 12_000;

// tsx names nested functions through __name, also in those that are sent to the page.
export const ROTATION_CONTROL_SCRIPT = `
  window.__name = (target) => target;
  (${installRotationControl})([${DEFAULT_DURATION_MS}, ${HELD_DURATION_SEC * SECOND_MS}]);`;

/** Turns on kinds, or every kind, with the held duration. */
export async function showOnlyKinds(api: ApiClient, kinds?: Schemas['SlideKind'][]) {
  const settings = await api.get('/display-settings');
  const slides = settings.slides.map(({ kind }) => ({
    kind,
    enabled: kinds?.includes(kind) ?? true,
    durationSec: HELD_DURATION_SEC,
  }));
  await api.put('/display-settings', { body: { version: settings.version, slides } });
}

/** Turns on kinds, or every kind, and gives every slide the held duration. */
export async function setHeldDurations(api: ApiClient, kinds?: Schemas['SlideKind'][]) {
  await showOnlyKinds(api, kinds);
  for (const poster of (await api.get('/posters')).items) {
    const body = { ...poster, durationSec: HELD_DURATION_SEC };
    await api.put('/posters/{id}', { path: { id: poster.id }, body });
  }
}

/** Turns on kinds, or every kind, and stops the rotation of tv between calls to showNextPage. */
export async function holdRotation(api: ApiClient, tv: Page, kinds?: Schemas['SlideKind'][]) {
  await setHeldDurations(api, kinds);
  await tv.addInitScript(ROTATION_CONTROL_SCRIPT);
  await reloadTv(tv);
}

/** Loads the page with an empty cache, and waits for all of its data and fonts. */
export async function reloadTv(tv: Page): Promise<void> {
  await tv.addInitScript('localStorage.clear()');
  await tv.reload({ waitUntil: 'networkidle' });
  await tv.evaluate('document.fonts.ready');
}

export function showNextPage(tv: Page): Promise<void> {
  return tv.evaluate(() => window.endCurrentPage());
}

/** Calls visit on each page until the first one returns. */
export async function visitEveryPage(tv: Page, visit: (name: string) => Promise<void>) {
  const readPageName = () => tv.evaluate(() => window.getPageName());
  const firstName = await readPageName();
  let name = firstName;
  do {
    await visit(name);
    await showNextPage(tv);
    name = await readPageName();
  } while (name !== firstName);
}

/** Sets the box's clock, and waits until the TV has fetched it. */
export async function setTvTime(api: ApiClient, tv: Page, time: string | number): Promise<void> {
  const statusResponse = tv.waitForResponse('**/display/status');
  await api.put('/clock', { body: { time: new Date(time).toISOString() } });
  await statusResponse;
}

export async function applyTheme(
  api: ApiClient,
  base: ThemeBase,
  fields: Partial<Schemas['ThemeUpdate']> = {},
): Promise<void> {
  const theme = (await api.get('/themes')).items.find((item) => item.base === base)!;
  await api.put('/themes/{id}', { path: { id: theme.id }, body: { ...theme, ...fields } });
}

export async function updateBox(api: ApiClient, fields: { tvLang?: Language; name?: string }) {
  const { box } = await api.get('/session');
  await api.put('/box', { body: { ...box, ...fields } });
}
