/** Drives the TV's rotation without waiting for its timers. */
import type { Page } from '@playwright/test';

import type { ApiClient } from '@core/api/client';
import type { Language, Schemas } from '@core/api/types';
import type { ThemeBase } from '@core/theme/definitions';

export const LANDSCAPE = { width: 1920, height: 1080 };
export const PORTRAIT = { width: 1080, height: 1920 };

/** No other timer of the page has this duration, so it marks the timer of a slide. */
export const HELD_DURATION_SEC = 119;

// Replaces each slide timer by a function that the test calls. 12 s is the default duration.
const SLIDE_TIMER_SCRIPT = `{
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } = window;
  let heldId;
  window.setTimeout = (callback, delayMs, ...rest) => {
    if (![12000, ${HELD_DURATION_SEC}000].includes(delayMs)) {
      return setNativeTimeout(callback, delayMs, ...rest);
    }
    window.fireSlideTimer = callback;
    return (heldId = setNativeTimeout(() => {}, 0));
  };
  window.clearTimeout = (id) => {
    if (id === heldId) window.fireSlideTimer = undefined;
    clearNativeTimeout(id);
  };
}`;

declare global {
  interface Window {
    fireSlideTimer?: () => void;
  }
}

/** Turns on kinds, or every kind, and stops the rotation of tv between calls to showNextPage. */
export async function holdRotation(api: ApiClient, tv: Page, kinds?: Schemas['SlideKind'][]) {
  const settings = await api.get('/display-settings');
  const slides = settings.slides.map(({ kind }) => ({
    kind,
    enabled: kinds?.includes(kind) ?? true,
    durationSec: HELD_DURATION_SEC,
  }));
  await api.put('/display-settings', { body: { version: settings.version, slides } });
  for (const poster of (await api.get('/posters')).items) {
    const body = { ...poster, durationSec: HELD_DURATION_SEC };
    await api.put('/posters/{id}', { path: { id: poster.id }, body });
  }
  await tv.addInitScript(SLIDE_TIMER_SCRIPT);
  await reloadTv(tv);
}

/** Loads the page with an empty cache, and waits for all of its data and fonts. */
export async function reloadTv(tv: Page): Promise<void> {
  await tv.addInitScript('localStorage.clear()');
  await tv.reload({ waitUntil: 'networkidle' });
  await tv.evaluate('document.fonts.ready');
}

/** Ends the current page or video, and waits until the next one has started its timer. */
export async function showNextPage(tv: Page): Promise<void> {
  await tv.evaluate(async () => {
    const video = document.querySelector('video');
    const timer = window.fireSlideTimer;
    if (video) video.dispatchEvent(new Event('ended'));
    else timer!();
    while (window.fireSlideTimer === timer && document.querySelector('video') === video) {
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
}

/** Calls visit on each page until the first one returns. */
export async function visitEveryPage(tv: Page, visit: (name: string) => Promise<void>) {
  const getPageName = () =>
    tv.evaluate(() => {
      const pageNumber = document.querySelector('article > p')?.textContent ?? '';
      const text = document.querySelector('article header')?.textContent ?? '';
      return [document.title, text, pageNumber].join('|');
    });
  const firstName = await getPageName();
  let name = firstName;
  do {
    await visit(name);
    await showNextPage(tv);
    name = await getPageName();
  } while (name !== firstName);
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
