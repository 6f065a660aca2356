import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}

/** Scans a QR code with the preview's fake scanner, which must be open. */
export function scanQrCode(page: Page, content: string): Promise<void> {
  return page.getByLabel('QR content').fill(content);
}
