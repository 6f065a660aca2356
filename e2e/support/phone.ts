import type { Locator, Page } from '@playwright/test';

import type { RunningBox } from '../../dev/box/box';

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

/** Drags a finger across target. A mouse drag would also click it. */
export async function swipeLeft(target: Locator): Promise<void> {
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * (0.8 - step * 0.05), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Makes the box's local address unreachable for the next connection, as away from the site. */
export async function blockLocalAddress(page: Page, box: RunningBox): Promise<void> {
  await page.route(
    (url) => url.searchParams.get('address') === box.address,
    (route) => route.abort(),
  );
}
