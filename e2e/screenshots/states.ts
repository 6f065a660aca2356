/** Puts a screen into the states that a healthy box does not produce. */
import type { Page } from '@playwright/test';

import type { RunningBox } from '../../dev/box/box';
import type { Translate } from '@/lib/translator';

/** The preview's pages have the same paths as the API, on another origin. */
export function createApiMatcher(phone: Page, apiPath: string): (url: URL) => boolean {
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

export async function stopBoxAndWait(box: RunningBox, phone: Page, t: Translate): Promise<void> {
  await box.stopService('api', 'SIGKILL');
  await phone.getByRole('alert').getByText(t('connection.offlineBanner')).last().waitFor();
}
