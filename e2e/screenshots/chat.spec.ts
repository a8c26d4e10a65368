import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import {
  createTestChat,
  createTestConversation,
  sendTestMessage,
} from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { sendText } from '../support/sendText';

const path = '/messages';

test('messages of a customer', async ({ page, context, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  // Dropping read frames keeps the demo's unread messages for other screenshots.
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((data) => {
      if (JSON.parse(String(data)).type !== 'read') server.send(data);
    });
  });
  await openApp(page, backend, { path, user });
  await expect(page.getByText('Sofia Petrov')).toBeVisible();
  await captureScreen(page, 'chat-list');

  await page.getByRole('button', { name: /Honda Civic/ }).click();
  await expect(page.getByText(/Never pay a deposit/)).toBeVisible();
  await captureScreen(page, 'chat-listing');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Fix leaking bathroom sink/ }).click();
  await page.getByRole('button', { name: /^Photo,/ }).click();
  await captureScreen(page, 'chat-photo');

  await page.getByRole('button', { name: 'Close photos' }).click();
  await context.setOffline(true);
  await sendText(page, 'Tuesday is perfect');
  await captureScreen(page, 'chat-quote-offline');
});

test('messages of an owner', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  await openApp(page, backend, { path, user });
  await expect(page.getByText('Rafael Soto')).toBeVisible();
  await captureScreen(page, 'chat-list-owner');
});

test('messages without content', async ({ page, backend }) => {
  await openApp(page, backend, { path });
  await captureScreen(page, 'chat-guest');

  const { customer, owner, conversationId } = await createTestChat(backend);
  await openApp(page, backend, { path, user: owner });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-list-empty');

  await openApp(page, backend, { path: `/conversations/${conversationId}`, user: customer });
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'chat-new');
});

test('long text, typing and a closed listing', async ({ page, backend }) => {
  const buyer = await createTestUser(backend);
  const seller = await createTestUser(backend, {
    displayName: 'Maria Guadalupe Fernández de la Cruz Villanueva',
  });
  const listing = await createTestListing(seller, { cityId: (await backend.allocateCity()).id });
  const { id: conversationId } = await createTestConversation(buyer, { listingId: listing.id });
  await sendTestMessage(
    backend,
    buyer,
    conversationId,
    `Is it this one? https://example.com/${'catalog'.repeat(9)}`,
  );
  const socket = await openTestSocket(backend.apiUrl, seller.session.token);
  await socket.sendMessage(conversationId, { text: 'Sí' });
  await seller.post(`/listings/${listing.id}/close`);

  await openApp(page, backend, { path: `/conversations/${conversationId}`, user: buyer });
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(
      'That’s a pity. If the buyer changes their mind, I can pick it up any evening this week.',
    );
  const typingTimer = setInterval(() => socket.sendFrame({ type: 'typing', conversationId }), 300);
  await captureScreen(page, 'chat-long-text').finally(() => clearInterval(typingTimer));
  await socket.closeSocket();
});

test('a refused message and blocking', async ({ page, backend }) => {
  const { customer, owner, conversationId } = await createTestChat(backend);
  await sendTestMessage(backend, owner, conversationId, 'We’re fully booked this month.');
  await owner.put(`/blocks/${customer.id}`);
  await openApp(page, backend, { path: `/conversations/${conversationId}`, user: customer });
  await sendText(page, 'How about next month?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'chat-failed');

  await page.getByText('How about next month?').click({ delay: 700 });
  await captureScreen(page, 'chat-message-options');

  await page.getByRole('button', { name: 'Discard message' }).click();
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await captureScreen(page, 'chat-menu');

  await page.getByRole('button', { name: 'Block Northside Pipe Works' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await captureScreen(page, 'chat-blocked');

  await openApp(page, backend, { path: '/settings/blocked', user: customer });
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'chat-block-list');
});

test('a conversation with a deleted user', async ({ page, backend }) => {
  const { owner, conversationId } = await createTestChat(backend);
  await sendTestMessage(backend, owner, conversationId, 'Does Tuesday still work for you?');
  await page.route(`${backend.apiUrl}/conversations/${conversationId}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), peer: null } });
  });

  await openApp(page, backend, { path: `/conversations/${conversationId}`, user: owner });
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await captureScreen(page, 'chat-deleted-user');
});
