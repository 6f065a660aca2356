import type { Locator, Page } from '@playwright/test';

/** Picks date with the preview's date picker, which row opens. */
export async function pickDate(
  page: Page,
  row: Locator,
  date: string,
  doneLabel: string,
): Promise<void> {
  await row.click();
  await page.getByTestId('date-time-input').fill(date);
  await page.getByRole('button', { name: doneLabel, exact: true }).click();
}

/** Presses button and answers its file chooser with a picture of a count sheet. */
export async function attachCountSheet(page: Page, button: Locator): Promise<void> {
  const rows = [100, 50, 20, 10, 5, 1].map(
    (value, index) => `<tr><td>RM${value}<td>× ${3 + index * 4}<td>${value * (3 + index * 4)}.00`,
  );
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 420, height: 520 });
  await sheet.setContent(`<body style="margin:0;padding:90px 40px;background:#8c7a62">
    <div style="padding:30px;background:#fbf8ef;rotate:-3deg;font:24px/2 serif">
    <b>BORANG KIRAAN</b><table width="100%">${rows.join('')}</table></div>`);
  const buffer = await sheet.screenshot();
  await sheet.close();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'count-sheet.png', mimeType: 'image/png', buffer });
}
