import type { Page } from '@playwright/test';

/** Sends `text` from the composer of the open conversation. */
export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
