import type { Page } from '@playwright/test';
import { createTestChat } from '@townlane/dev/testing/factories/chat';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** A phone launches its app without a network, so only the preview's own files load here. */
async function restartOffline(page: Page, apiUrl: string) {
  const appUrl = page.url();
  await page.waitForFunction(() => localStorage.getItem('cache:queries')?.includes('memberIds'));
  await page.goto('about:blank');

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.context().setOffline(false);
  await page.goto(appUrl, { waitUntil: 'networkidle' });

  await page.context().setOffline(true);
  await page.evaluate(() => Reflect.deleteProperty(navigator, 'onLine'));
  await page.unrouteAll();
}

for (const { title, restartsApp } of [
  {
    title: 'a message sent in airplane mode is queued, and delivered after reconnecting',
    restartsApp: false,
  },
  { title: 'queued messages survive a restart in airplane mode', restartsApp: true },
]) {
  test(title, async ({ page, context, browser, backend }) => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    const ownerPage = await browser.newPage();
    await openApp(ownerPage, backend, { user: owner, path: '/messages' });
    await openApp(page, backend, { user: customer, path: `/conversations/${conversationId}` });
    await expect(page.getByText('Say hello')).toBeVisible();

    await context.setOffline(true);
    await sendText(page, 'Are you open today?');
    await sendText(page, 'My sink is leaking.');
    if (restartsApp) await restartOffline(page, backend.apiUrl);
    await expect(page.getByText('You’re offline. Messages will send later.')).toBeVisible();
    await expect(page.getByText('Waiting to send')).toHaveCount(2);
    await expect(ownerPage.getByText('No messages yet')).toBeVisible();

    await context.setOffline(false);
    await expect(ownerPage.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();
    await ownerPage.getByRole('button', { name: /Dana Kim.*My sink is leaking/ }).click();
    await expect(ownerPage.getByRole('button', { name: /, Received$/ })).toHaveCount(2);
    await expect(page.getByRole('button', { name: /, Read$/ })).toHaveCount(2);
    await ownerPage.close();
  });
}
