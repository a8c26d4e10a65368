import type { Page } from '@playwright/test';
import { createTestChat } from '@townlane/dev/testing/factories/chat';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { sendText } from '../support/sendText';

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
    // The list is inverted, so the newest message comes first.
    await expect(ownerPage.getByRole('button', { name: /, Received$/ })).toHaveText([
      /^My sink is leaking/,
      /^Are you open today/,
    ]);
    await expect(page.getByRole('button', { name: /, Read$/ })).toHaveCount(2);
    await ownerPage.close();
  });
}

test('scrolling up loads earlier messages, and a button returns to the latest', async ({
  page,
  backend,
}) => {
  const { customer, owner, conversationId } = await createTestChat(backend);
  const socket = await openTestSocket(backend.apiUrl, owner.session.token);
  for (let number = 1; number <= 100; number++)
    await socket.sendMessage(conversationId, { text: `Message ${number}.` });
  await socket.closeSocket();
  await openApp(page, backend, { user: customer, path: `/conversations/${conversationId}` });
  await page.getByText('Message 100.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await page.getByRole('button', { name: 'Go to the latest message' }).click();

  await expect(page.getByText('Message 100.')).toBeInViewport();
});
