import { randomUUID } from 'node:crypto';

import { serverFrameSchema } from '@townlane/contract';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

const server = await setUpTestServer();

async function fetchMessages(user, conversationId) {
  const response = await user.get(`/conversations/${conversationId}/messages`, { limit: 100 });
  return response.body.items;
}

describe('message.send', () => {
  it('is acknowledged with the stored message', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const socket = await connectUser(server, customer);
    const clientId = randomUUID();

    const ack = await socket.attemptSend(conversationId, { clientId, text: '  Hello ' });

    const [message] = await fetchMessages(owner, conversationId);
    expect(message).toMatchObject({ senderId: customer.id, sequenceNumber: 1, text: 'Hello' });
    expect(serverFrameSchema.parse(ack)).toEqual({
      type: 'message.ack',
      clientId,
      id: message.id,
      message,
    });
  });

  it('reaches every device of both members', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const sockets = await Promise.all(
      [owner, owner, customer].map((user) => connectUser(server, user)),
    );

    const message = await sendTestMessage(server, customer, conversationId, 'Hello');

    for (const socket of sockets)
      expect((await socket.takeFrame('message.new')).message).toEqual(message);
  });

  it('stores pipelined frames in their order', async () => {
    const { customer, conversationId } = await createTestChat(server);
    const socket = await connectUser(server, customer);
    const texts = Array.from({ length: 100 }, (_, index) => `Message ${index}`);

    for (const text of texts)
      socket.sendFrame({ type: 'message.send', conversationId, clientId: randomUUID(), text });
    await pingServer(socket);

    const messages = await fetchMessages(customer, conversationId);
    expect(messages.map(({ text }) => text).reverse()).toEqual(texts);
  });

  it('stores one row for a clientId that several sockets send at once', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const sockets = await Promise.all(
      Array.from({ length: 6 }, () => connectUser(server, customer)),
    );
    const content = { clientId: randomUUID(), text: 'Hello' };

    const messages = await Promise.all(
      sockets.map((socket) => socket.sendMessage(conversationId, content)),
    );

    expect(new Set(messages.map(({ id }) => id)).size).toBe(1);
    expect((await owner.get('/conversations/unread-count')).body.unreadCount).toBe(1);
  });

  it('does not deliver a repeated clientId again', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const [sender, recipient] = [
      await connectUser(server, customer),
      await connectUser(server, owner),
    ];
    const content = { clientId: randomUUID(), text: 'A' };

    for (const sent of [content, content, { text: 'B' }])
      await sender.sendMessage(conversationId, sent);

    expect((await recipient.takeFrame('message.new')).message.text).toBe('A');
    expect((await recipient.takeFrame('message.new')).message).toMatchObject({
      text: 'B',
      sequenceNumber: 2,
    });
  });

  it.each(['a', '上', '😀', '"'])('delivers 4,000 characters of %s', async (character) => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const recipient = await connectUser(server, owner);

    await sendTestMessage(server, customer, conversationId, character.repeat(4000));

    expect((await recipient.takeFrame('message.new')).message.text).toBe(character.repeat(4000));
  });

  it.each([
    ['4,001 characters', { text: 'a'.repeat(4001) }],
    ['blank text', { text: ' \n' }],
    ['a NUL character', { text: 'a\u0000' }],
    ['no content', {}],
    ['text with an image', { text: 'a', imageUrl: `/media/${'0'.repeat(32)}.jpg` }],
    ['an external image', { imageUrl: 'https://example.com/a.jpg' }],
  ])('rejects %s and names the clientId', async (_name, content) => {
    const { customer, conversationId } = await createTestChat(server);
    const socket = await connectUser(server, customer);
    const clientId = randomUUID();

    const answer = await socket.attemptSend(conversationId, { ...content, clientId });

    expect(answer).toMatchObject({ type: 'error', code: 'invalid_input', clientId });
  });

  it('refuses a non-member', async () => {
    const { customer, conversationId } = await createTestChat(server);
    const socket = await connectUser(server, await createTestUser(server));

    const answer = await socket.attemptSend(conversationId, { text: 'Hello' });

    expect(answer).toMatchObject({ type: 'error', code: 'not_found' });
    expect(await fetchMessages(customer, conversationId)).toEqual([]);
  });
});

describe('an image message', () => {
  it('is served to the members alone', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const imageUrl = await uploadTestImage(customer);

    await sendTestMessage(server, customer, conversationId, { imageUrl });

    const viewers = [owner, await createTestUser(server), server.guest];
    const responses = await Promise.all(viewers.map((viewer) => viewer.get(imageUrl)));
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });

  it('is refused for another user’s upload', async () => {
    const { customer, conversationId } = await createTestChat(server);
    const imageUrl = await uploadTestImage(await createTestUser(server));
    const socket = await connectUser(server, customer);

    const answer = await socket.attemptSend(conversationId, { imageUrl });

    expect(answer).toMatchObject({ type: 'error', code: 'invalid_input' });
    expect(await fetchMessages(customer, conversationId)).toEqual([]);
  });
});
