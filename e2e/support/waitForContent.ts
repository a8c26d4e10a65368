import { expect, type Page } from '@playwright/test';

/** Waits until the app has started, and its skeletons and requests have ended. */
export async function waitForContent(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForLoadState('networkidle');
}
