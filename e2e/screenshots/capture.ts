import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { createTranslator, type Translate } from '@/lib/translator';
import { ROOT_DIRECTORY } from '../../dev/box/paths';
import type { PhoneOptions } from '../support/phone-context';
import { findAccessibilityFaults } from './accessibility';
import { createApiMatcher } from './states';

const MAX_PHONE_WIDTH = 480;
const MAX_FULL_PAGE_HEIGHT = 2400;
const BACKGROUND_JOB_TIMEOUT = { timeout: 90_000 };

export interface PhoneVariant {
  name: string;
  options: PhoneOptions;
  /** Translates into the variant's language, for locators. */
  t: Translate;
}

function createVariant(
  name: string,
  options: PhoneOptions & Required<Pick<PhoneOptions, 'language'>>,
): PhoneVariant {
  return { name, options, t: createTranslator(options.language) };
}

export const PHONE_VARIANTS = [
  createVariant('large-text', {
    language: 'ms',
    viewport: { width: 360, height: 780 },
    storage: { 'preview.fontScale': '1.3' },
  }),
  createVariant('light', { language: 'ms', colorScheme: 'light' }),
  createVariant('dark', {
    language: 'en',
    colorScheme: 'dark',
    viewport: { width: 430, height: 932 },
  }),
  createVariant('arabic', {
    language: 'ar',
    colorScheme: 'light',
    viewport: { width: 360, height: 780 },
  }),
];

/** Runs in the page. Returns the height that the open sheet, or else the screen, hides. */
function measureHiddenHeight(): number {
  const dialog = document.querySelector('[role=dialog]');
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (view) =>
      getComputedStyle(view).overflowY === 'auto' &&
      !view.closest('[aria-hidden=true]') &&
      (!dialog || view.contains(dialog)),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Makes the viewport as tall as the screen. Returns false if its height did not change. */
async function growViewport(page: Page): Promise<boolean> {
  const { width, height } = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  const fullHeight = Math.min(height + hiddenHeight, MAX_FULL_PAGE_HEIGHT);
  await page.setViewportSize({ width, height: fullHeight });
  return fullHeight !== height;
}

/** Writes screenshots/<name>.png until two captures in a row are equal. */
async function captureUntilStable(page: Page, name: string): Promise<void> {
  const options = {
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`),
    animations: 'disabled',
  } as const;
  let previous = await page.screenshot(options);
  // A running countdown never settles, so the number of captures is bounded.
  for (let captureCount = 0; captureCount < 8; captureCount++) {
    const current = await page.screenshot(options);
    if (current.equals(previous)) return;
    previous = current;
  }
}

/**
 * Writes screenshots/<name>.png once the page has loaded, and checks its accessibility.
 * isFullPage makes the phone tall enough to show a screen that scrolls.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  { isLoading = false, isFullPage = false } = {},
): Promise<void> {
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: /Loading|dimuatkan|التحميل/ })).toHaveCount(
      0,
    );
  const viewport = page.viewportSize()!;
  if (isFullPage) await growViewport(page);
  await captureUntilStable(page, name);
  // Data that arrived meanwhile may have made the screen taller.
  if (isFullPage && (await growViewport(page))) await captureUntilStable(page, name);
  if (viewport.width <= MAX_PHONE_WIDTH)
    expect.soft(await page.evaluate(findAccessibilityFaults), name).toEqual([]);
  if (isFullPage) await page.setViewportSize(viewport);
}

/** Opens path with a full page load and waits for its first heading. */
export async function openScreen(page: Page, screenPath: string): Promise<void> {
  await page.goto(screenPath);
  await page.getByRole('heading').first().waitFor();
}

/** Returns a function that waits for expectedText, if given, and saves a sheet or the whole screen. */
export function createScreenSaver(directory: string, variantName: string) {
  return async (page: Page, screen: string, expectedText?: string): Promise<void> => {
    if (expectedText) await page.getByText(expectedText).last().waitFor(BACKGROUND_JOB_TIMEOUT);
    const isFullPage = (await page.getByRole('dialog').count()) === 0;
    await saveScreenshot(page, `${directory}/${screen}-${variantName}`, { isFullPage });
  };
}

/** Saves screenPath while its request for apiPath is pending, and again after that has failed. */
export async function saveLoadingAndError(
  page: Page,
  { name, t }: PhoneVariant,
  screen: { name: string; path: string; apiPath: string },
): Promise<void> {
  const isApiRequest = createApiMatcher(page, screen.apiPath);
  await page.route(isApiRequest, () => undefined);
  await openScreen(page, screen.path);
  await saveScreenshot(page, `${screen.name}-loading-${name}`, { isLoading: true });

  await page.route(isApiRequest, (route) => route.abort());
  await openScreen(page, screen.path);
  await page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .waitFor();
  await saveScreenshot(page, `${screen.name}-error-${name}`);
  await page.unroute(isApiRequest);
}
