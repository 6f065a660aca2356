/** Puts a screen into the states that a healthy box does not produce. */
import type { Page } from '@playwright/test';

import type { RunningBox } from '../../dev/box/box';
import type { Translate } from '../support/translation';
import { openScreen, saveScreenshot } from './capture';

export type ScreenSaver = (page: Page, screen: string, isLoading?: boolean) => Promise<void>;

/** Returns a function that saves a sheet, or else the whole screen, as <directory>/<screen>-<variantName>. */
export function createScreenSaver(directory: string, variantName: string): ScreenSaver {
  return async (page, screen, isLoading = false) => {
    const isFullPage = (await page.getByRole('dialog').count()) === 0;
    await saveScreenshot(page, `${directory}/${screen}-${variantName}`, { isLoading, isFullPage });
  };
}

/** The preview's pages have the same paths as the API, on another origin. */
function createApiMatcher(phone: Page, apiPath: string): (url: URL) => boolean {
  const previewOrigin = new URL(phone.url()).origin;
  return ({ origin, pathname }) => origin !== previewOrigin && pathname === apiPath;
}

/** Passes each JSON response for apiPath through transform. */
export async function patchResponses<Body>(
  phone: Page,
  apiPath: string,
  transform: (body: Body) => Body,
): Promise<void> {
  await phone.route(createApiMatcher(phone, apiPath), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

interface QueryStateOptions {
  name: string;
  screenPath: string;
  /** The request that fills the screen. Its response must not be cached on the phone. */
  apiPath: string;
  t: Translate;
  saveScreen: ScreenSaver;
}

/** Saves <name>-loading and <name>-error, and leaves the phone on the error. */
export async function saveQueryStates(phone: Page, options: QueryStateOptions): Promise<void> {
  const { name, screenPath, apiPath, t, saveScreen } = options;
  const url = createApiMatcher(phone, apiPath);
  await phone.route(url, () => undefined);
  await openScreen(phone, screenPath);
  await saveScreen(phone, `${name}-loading`, true);

  await phone.route(url, (route) => route.abort());
  await openScreen(phone, screenPath);
  await phone.getByRole('button', { name: t('common.retry') }).waitFor();
  await saveScreen(phone, `${name}-error`);
  await phone.unroute(url);
}

export async function stopBoxAndWait(box: RunningBox, phone: Page, t: Translate): Promise<void> {
  await box.stopService('api', 'SIGKILL');
  await phone.getByRole('alert').getByText(t('connection.offlineBanner')).last().waitFor();
}
