import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
  suspendTestUser,
} from '@townlane/dev/testing/factories/moderation';
import { describe, expect, it } from 'vitest';

import { refreshConversations } from '../../src/modules/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();
const { pool } = server.dependencies;

/** The customer has sent "A", "B" and "C", and the owner has read none. */
async function createUnreadChat() {
  const chat = await createTestChat(server);
  const socket = await connectUser(server, chat.customer);
  for (const text of ['A', 'B', 'C']) {
    await socket.sendMessage(chat.conversationId, { text });
    await socket.takeFrame('message.new');
  }
  return { ...chat, customerSocket: socket, path: `/conversations/${chat.conversationId}` };
}

async function markRead(user, conversationId, sequenceNumber) {
  const socket = await connectUser(server, user);
  socket.sendFrame({ type: 'read', conversationId, sequenceNumber });
  return socket.takeFrame('unread');
}

describe('GET /conversations/:id/messages', () => {
  it('pages newest first, each message once when another arrives between pages', async () => {
    const { owner, conversationId, path } = await createUnreadChat();

    const { body: first } = await owner.get(`${path}/messages`, { limit: 2 });
    await sendTestMessage(server, owner, conversationId, 'D');
    const { body: second } = await owner.get(`${path}/messages`, { cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['C', 'B', 'A']);
  });

  it('rejects a cursor outside the integer range', async () => {
    const { owner, path } = await createUnreadChat();

    const response = await owner.get(`${path}/messages`, { cursor: btoa('99999999999') });

    expect(response.body.error.code).toBe('invalid_cursor');
  });
});

describe('read', () => {
  it.each([
    [2, { unreadCount: 1, lastReadSequenceNumber: 2 }],
    [3, { unreadCount: 0, lastReadSequenceNumber: 3 }],
    [999, { unreadCount: 0, lastReadSequenceNumber: 3 }],
  ])('up to %i leaves %j', async (sequenceNumber, expected) => {
    const { owner, conversationId } = await createUnreadChat();

    expect(await markRead(owner, conversationId, sequenceNumber)).toMatchObject(expected);
  });

  it('never moves the position back', async () => {
    const { owner, conversationId } = await createUnreadChat();
    await markRead(owner, conversationId, 3);

    expect((await markRead(owner, conversationId, 1)).unreadCount).toBe(0);
  });

  it('tells the sender', async () => {
    const { customer, customerSocket, owner, conversationId, path } = await createUnreadChat();

    await markRead(owner, conversationId, 2);

    expect(await customerSocket.takeFrame('read')).toMatchObject({
      conversationId,
      sequenceNumber: 2,
    });
    expect((await customer.get(path)).body.peerReadSequenceNumber).toBe(2);
  });

  it('is not implied by sending a message', async () => {
    const { owner, conversationId, path } = await createUnreadChat();

    await sendTestMessage(server, owner, conversationId, 'Queued while offline');

    expect((await owner.get(path)).body.unreadCount).toBe(3);
  });
});

it('forwards typing to the other member', async () => {
  const { customerSocket, owner, conversationId } = await createUnreadChat();

  (await connectUser(server, owner)).sendFrame({ type: 'typing', conversationId });

  expect(await customerSocket.takeFrame('typing')).toEqual({ type: 'typing', conversationId });
});

describe('a hidden message', () => {
  async function createChatWithHiddenMessage() {
    const chat = await createUnreadChat();
    await pool.query(
      `UPDATE messages SET hidden_reason = 'Abusive' WHERE conversation_id = $1 AND text = 'C'`,
      [chat.conversationId],
    );
    return chat;
  }

  it('is absent from the recipient’s history', async () => {
    const { owner, path } = await createChatWithHiddenMessage();

    const response = await owner.get(`${path}/messages`);

    expect(response.body).toMatchObject({
      items: [{ text: 'B' }, { text: 'A' }],
      lastSequenceNumber: 3,
    });
  });

  it('is not the recipient’s last message', async () => {
    const { owner } = await createChatWithHiddenMessage();

    expect((await owner.get('/conversations')).body.items[0].lastMessage.text).toBe('B');
  });

  it('does not keep the badge once the recipient has read the rest', async () => {
    const { owner, conversationId } = await createChatWithHiddenMessage();

    expect((await markRead(owner, conversationId, 2)).unreadCount).toBe(0);
  });

  it('leaves the unread count as soon as a moderator hides it', async () => {
    const { owner, path } = await createUnreadChat();
    const { lastMessage } = (await owner.get(path)).body;
    const report = await createTestReport(owner, 'message', lastMessage.id);

    await hideTestReport(await createTestModerator(server), report);

    expect((await owner.get(path)).body.unreadCount).toBe(2);
  });

  it('stays for its sender, with the reason', async () => {
    const { customer, path } = await createChatWithHiddenMessage();

    const response = await customer.get(`${path}/messages`);

    expect(response.body.items[0]).toMatchObject({ text: 'C', hiddenReason: 'Abusive' });
  });

  it('can be announced to connected members', async () => {
    const { owner, conversationId } = await createChatWithHiddenMessage();
    const socket = await connectUser(server, owner);

    await refreshConversations(pool, [conversationId]);

    expect(await socket.takeFrame('conversation.changed')).toMatchObject({ conversationId });
  });
});

describe.each([
  ['suspended', 'UPDATE users SET suspended_at = created_at WHERE id = $1'],
  ['awaiting deletion', 'UPDATE users SET deletion_requested_at = created_at WHERE id = $1'],
  ['purged', 'DELETE FROM users WHERE id = $1'],
])('a conversation whose other member is %s', (_state, sql) => {
  async function createChatWithoutPeer() {
    const chat = await createUnreadChat();
    await pool.query(sql, [chat.customer.id]);
    return chat;
  }

  it('stays listed without their name', async () => {
    const { owner, conversationId } = await createChatWithoutPeer();

    const response = await owner.get('/conversations');

    expect(response.body.items).toMatchObject([{ id: conversationId, peer: null }]);
  });

  it('cannot be written to', async () => {
    const { owner, conversationId } = await createChatWithoutPeer();

    await expect(sendTestMessage(server, owner, conversationId, 'Hello')).rejects.toThrow(
      'recipient_unavailable',
    );
  });

  it('lets the badge be cleared', async () => {
    const { owner, conversationId, path } = await createChatWithoutPeer();
    const { body: page } = await owner.get(`${path}/messages`);

    await markRead(owner, conversationId, page.lastSequenceNumber);

    expect((await owner.get('/conversations/unread-count')).body).toEqual({ unreadCount: 0 });
  });
});

describe('the unread messages of a suspended sender', () => {
  async function createSuspendedChat() {
    const chat = await createUnreadChat();
    const moderator = await createTestModerator(server);
    await suspendTestUser(moderator, chat.customer.id);
    return { ...chat, moderator };
  }

  it('leave the recipient’s conversation and its badge', async () => {
    const { owner, path } = await createSuspendedChat();

    expect((await owner.get(path)).body).toMatchObject({ lastMessage: null, unreadCount: 0 });
  });

  it('return when the sender is reinstated', async () => {
    const { customer, moderator, owner, path } = await createSuspendedChat();

    await moderator.post(`/users/${customer.id}/reinstate`);

    expect((await owner.get(path)).body).toMatchObject({
      lastMessage: { text: 'C' },
      unreadCount: 3,
    });
  });
});

it.each(['conversations', 'conversation_members', 'messages'])(
  'keeps no id of a purged user in %s',
  async (table) => {
    const { customer } = await createUnreadChat();

    await pool.query('DELETE FROM users WHERE id = $1', [customer.id]);

    const result = await pool.query(`SELECT FROM ${table} WHERE strpos(${table}::text, $1) > 0`, [
      customer.id,
    ]);
    expect(result.rowCount).toBe(0);
  },
);
