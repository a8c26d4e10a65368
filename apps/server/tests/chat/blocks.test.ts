import { randomUUID } from 'node:crypto';

import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

const server = await setUpTestServer();

/** The customer has blocked the owner. */
async function createBlockedChat() {
  const chat = await createTestChat(server);
  await chat.customer.put(`/blocks/${chat.owner.id}`);
  return chat;
}

describe('a block', () => {
  it.each(['owner', 'customer'])('stops messages from the %s', async (role) => {
    const chat = await createBlockedChat();
    const socket = await connectUser(server, chat[role]);
    const clientId = randomUUID();

    const answer = await socket.attemptSend(chat.conversationId, { clientId, text: 'Hello' });

    expect(answer).toMatchObject({ type: 'error', code: 'blocked', clientId });
  });

  it('stops new conversations', async () => {
    const { customer, owner } = await createBlockedChat();
    const business = await createTestBusiness(customer);

    const response = await owner.post('/conversations', { businessId: business.id });

    expect(response.body.error.code).toBe('blocked');
  });

  it('stops typing and read frames', async () => {
    const { customer, owner, conversationId } = await createBlockedChat();
    const [blocker, blocked] = [
      await connectUser(server, customer),
      await connectUser(server, owner),
    ];

    blocked.sendFrame({ type: 'typing', conversationId });
    blocked.sendFrame({ type: 'read', conversationId, sequenceNumber: 0 });
    await blocked.takeFrame('unread');
    await pingServer(blocker);

    expect(blocker.frames).toEqual([]);
  });

  it('still acknowledges the retry of a message that was stored before it', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const socket = await connectUser(server, owner);
    const { id, clientId } = await socket.sendMessage(conversationId, { text: 'Hello' });
    await customer.put(`/blocks/${owner.id}`);

    const answer = await socket.attemptSend(conversationId, { clientId, text: 'Hello' });

    expect(answer).toMatchObject({ type: 'message.ack', id });
  });

  it('shows in the blocker’s conversation alone', async () => {
    const { customer, owner, conversationId } = await createBlockedChat();

    expect((await customer.get(`/conversations/${conversationId}`)).body.isPeerBlocked).toBe(true);
    expect((await owner.get(`/conversations/${conversationId}`)).body.isPeerBlocked).toBe(false);
  });

  it('can be undone', async () => {
    const { customer, owner, conversationId } = await createBlockedChat();

    await customer.delete(`/blocks/${owner.id}`);

    expect((await sendTestMessage(server, owner, conversationId, 'Hello')).sequenceNumber).toBe(1);
  });

  it('cannot be undone by the blocked user', async () => {
    const { customer, owner, conversationId } = await createBlockedChat();

    await owner.delete(`/blocks/${customer.id}`);

    await expect(sendTestMessage(server, owner, conversationId, 'Hello')).rejects.toThrow(
      'blocked',
    );
  });
});

describe('PUT /blocks/:userId', () => {
  it('is idempotent', async () => {
    const { customer, owner } = await createBlockedChat();

    expect((await customer.put(`/blocks/${owner.id}`)).status).toBe(204);
  });

  it('rejects the caller’s own id', async () => {
    const user = await createTestUser(server);

    expect((await user.put(`/blocks/${user.id}`)).status).toBe(400);
  });

  it('answers 404 for an unknown user', async () => {
    const user = await createTestUser(server);

    expect((await user.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('GET /blocks', () => {
  it('names the business behind a blocked owner', async () => {
    const { customer, owner } = await createBlockedChat();

    const response = await customer.get('/blocks');

    expect(response.body.items).toMatchObject([
      { id: owner.id, displayName: 'Marcus Reed', businessName: 'Northside Pipe Works' },
    ]);
  });

  it('keeps a quote request’s customer to their first name', async () => {
    const { customer, owner } = await createQuoteScenario(server);
    await owner.put(`/blocks/${customer.id}`);

    expect((await owner.get('/blocks')).body.items[0].displayName).toBe('Dana');
  });

  it('pages newest first', async () => {
    const { customer, owner } = await createBlockedChat();
    const otherUser = await createTestUser(server);
    await customer.put(`/blocks/${otherUser.id}`);

    const { body: first } = await customer.get('/blocks', { limit: 1 });
    const { body: second } = await customer.get('/blocks', { cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([otherUser.id, owner.id]);
  });
});
