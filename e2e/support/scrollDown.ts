import type { Page } from '@playwright/test';

const SCROLL_DISTANCE = 680;

/** Scrolls the content in the middle of the screen by about its visible height. */
export async function scrollDown(page: Page) {
  await page.mouse.move(8, 420);
  await page.mouse.wheel(0, SCROLL_DISTANCE);
}
