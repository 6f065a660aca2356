import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/box/paths';
import { pressButton } from '../support/phone';

/** Presses a share button and prints the HTML that the preview downloads to screenshots/<name>.pdf. */
export async function saveSharedDocument(
  phone: Page,
  buttonName: string,
  name: string,
): Promise<void> {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, buttonName),
  ]);
  const page = await phone.context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  await page.pdf({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await page.close();
}
