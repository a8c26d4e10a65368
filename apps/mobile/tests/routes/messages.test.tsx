import { screen, waitFor } from '@testing-library/react-native';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

const path = '/messages';

describe('the Messages tab', () => {
  it('invites a user without conversations to find a business', async () => {
    await renderApp({ path, user: await createTestUser(backend) });

    expect(await screen.findByText('Find a business')).toBeOnTheScreen();
  });

  it('shows an error when the list fails to load', async () => {
    const user = await createTestUser(backend);
    failRequests(/^GET \/conversations$/);

    await renderApp({ path, user });

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  });

  it('adds a conversation with its first message, and names the owner’s business', async () => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    await renderApp({ path, user: owner });
    await screen.findByText('No messages yet');

    await sendTestMessage(backend, customer, conversationId, 'Are you open?');

    expect(await screen.findByText('Are you open?')).toBeOnTheScreen();
    expect(screen.getByText('Northside Pipe Works')).toBeOnTheScreen();
  });

  it('clears the badges when the conversation is opened', async () => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    await sendTestMessage(backend, customer, conversationId, 'Are you open?');
    await renderApp({ path, user: owner });
    await screen.findByLabelText('Messages, 1 unread');

    await pressControl(/Dana Kim/);
    await waitFor(async () =>
      expect((await owner.get('/conversations/unread-count')).body.unreadCount).toBe(0),
    );
    await pressControl('Back');

    await screen.findByRole('tab', { name: 'Messages' });
    await waitFor(() => expect(screen.queryAllByLabelText(/unread/).length).toBe(0));
  });

  it('opens the list and the history after a restart while offline', async () => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    for (const text of ['First', 'Second'])
      await sendTestMessage(backend, owner, conversationId, text);
    const services = await renderApp({ path, user: customer });
    await pressControl(/Northside Pipe Works/);
    await waitFor(() => expect(services.storage.cache.getItem('queries')).toContain('"First"'));

    await setOnline(services, false);
    restartApp(services, path);
    await pressControl(/Northside Pipe Works/);

    expect(await screen.findByText('First')).toBeOnTheScreen();
  });
});

describe('a message that is queued when the session ends', () => {
  async function expireSessionWithQueuedMessage() {
    const chat = await createTestChat(backend);
    const services = await renderApp({
      path: `/conversations/${chat.conversationId}`,
      user: chat.customer,
    });
    await fillInput('Message', 'Still there?');
    await setOnline(services, false);
    await pressControl('Send');
    await chat.customer.post('/auth/signout');
    await setOnline(services, true);
    return { ...chat, services };
  }

  it('is sent after the same account signs in', async () => {
    const { customer } = await expireSessionWithQueuedMessage();

    await signInByCode(customer.email);

    expect(await screen.findByLabelText(/^Still there\?, .*, Sent$/)).toBeOnTheScreen();
  });

  it('is never sent in the name of another account', async () => {
    const { owner, conversationId } = await expireSessionWithQueuedMessage();

    await signInByCode(owner.email);
    await screen.findByText('Dana Kim');
    await fillInput('Message', 'Hello');
    await pressControl('Send');
    await screen.findByLabelText(/^Hello, .*, Sent$/);

    const response = await owner.get(`/conversations/${conversationId}/messages`);
    expect(response.body.items).toMatchObject([{ text: 'Hello' }]);
  });
});

it('keeps no conversation, unsent message or draft after sign-out', async () => {
  const { customer } = await createTestChat(backend);
  const services = await renderApp({ path, user: customer });
  const { cache, drafts, messageQueue } = services.storage;
  await pressControl(/Northside Pipe Works/);
  await setOnline(services, false);
  await fillInput('Message', 'Unsent text');
  await pressControl('Send');
  await fillInput('Message', 'Draft text');
  await pressControl('Back');

  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await screen.findByText(/1 message hasn’t been sent/);
  await pressControl('Sign out');

  await waitFor(() => expect(cache.getItem('queries')).not.toContain('Northside'));
  expect(messageQueue.getItem('queue')).not.toContain('Unsent text');
  expect(drafts.getItem('messageDrafts')).not.toContain('Draft text');
});

it('opens a guest’s conversation with a business after sign-in', async () => {
  const { customer, business } = await createTestChat(backend);
  await renderApp({ path: `/businesses/${business.id}` });

  await pressControl('Message');
  await signInByCode(customer.email);

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('unblocks a user from the block list', async () => {
  const { customer, owner } = await createTestChat(backend);
  await customer.put(`/blocks/${owner.id}`);
  await renderApp({ path: '/settings/blocked', user: customer });
  await screen.findByText('Northside Pipe Works');

  await pressControl('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
