import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/box/paths';

/** The TV is always animating, so one capture is taken, with finite animations at their end. */
export async function saveTvScreenshot(tv: Page, name: string): Promise<void> {
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots/tv', `${name}.png`);
  await tv.waitForFunction(() => [...document.images].every(({ complete }) => complete));
  await tv.screenshot({ path: filePath, animations: 'disabled' });
}
