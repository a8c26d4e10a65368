import { randomUUID } from 'node:crypto';

import { conversationSchema } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestChat,
  createTestConversation,
  sendTestMessage,
} from '@townlane/dev/testing/factories/chat';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

describe('POST /conversations', () => {
  it('creates a conversation between the customer and the owner', async () => {
    const [customer, owner] = [await createTestUser(server), await createTestUser(server)];
    const business = await createTestBusiness(owner);

    const response = await customer.post('/conversations', { businessId: business.id });

    expect(response.status).toBe(201);
    expect(conversationSchema.parse(response.body)).toMatchObject({
      memberIds: [customer.id, owner.id],
      businessId: business.id,
      business: { name: business.name, isAvailable: true },
      lastMessageAt: null,
      unreadCount: 0,
    });
  });

  it('returns the same conversation when asked again', async () => {
    const { customer, business, conversationId } = await createTestChat(server);

    const conversation = await createTestConversation(customer, { businessId: business.id });

    expect(conversation.id).toBe(conversationId);
  });

  it('creates one conversation for concurrent requests', async () => {
    const customer = await createTestUser(server);
    const business = await createTestBusiness(await createTestUser(server));

    const conversations = await Promise.all(
      Array.from({ length: 6 }, () =>
        createTestConversation(customer, { businessId: business.id }),
      ),
    );

    expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
  });

  it.each([
    ['no subject', {}],
    ['two subjects', { businessId: randomUUID(), listingId: randomUUID() }],
    ['a request without a business', { requestId: randomUUID() }],
    ['a malformed id', { businessId: '12' }],
  ])('rejects %s', async (_name, body) => {
    const user = await createTestUser(server);

    const response = await user.post('/conversations', body);

    expect(response.body.error.code).toBe('invalid_input');
  });

  it('refuses a guest', async () => {
    const response = await server.guest.post('/conversations', { businessId: randomUUID() });

    expect(response.status).toBe(401);
  });

  it('refuses the business’s owner', async () => {
    const { owner, business } = await createTestChat(server);

    const response = await owner.post('/conversations', { businessId: business.id });

    expect(response.body.error.code).toBe('own_business');
  });

  it.each([
    ['owner_id = NULL', 'business_unclaimed'],
    ["hidden_reason = 'Spam'", 'not_found'],
    ['deleted_at = created_at', 'not_found'],
  ])('refuses a business with %s', async (assignment, expectedCode) => {
    const customer = await createTestUser(server);
    const business = await createTestBusiness(await createTestUser(server));
    await pool.query(`UPDATE businesses SET ${assignment} WHERE id = $1`, [business.id]);

    const response = await customer.post('/conversations', { businessId: business.id });

    expect(response.body.error.code).toBe(expectedCode);
  });
});

describe('GET /conversations', () => {
  it('lists an empty conversation for its creator alone', async () => {
    const { customer, owner } = await createTestChat(server);

    expect((await customer.get('/conversations')).body.items).toHaveLength(1);
    expect((await owner.get('/conversations')).body.items).toHaveLength(0);
  });

  it('shows the owner the business, the last message and the unread count', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    await sendTestMessage(server, customer, conversationId, 'Hello');
    const lastMessage = await sendTestMessage(server, customer, conversationId, 'Are you open?');

    const response = await owner.get('/conversations');

    expect(response.body.items).toMatchObject([
      {
        role: 'provider',
        business: { name: 'Northside Pipe Works' },
        peer: { displayName: 'Dana Kim' },
        lastMessage,
        lastMessageAt: lastMessage.createdAt,
        unreadCount: 2,
      },
    ]);
  });

  it('puts the conversation with the newest message first', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    await createTestConversation(customer, { businessId: (await createTestBusiness(owner)).id });
    await sendTestMessage(server, owner, conversationId, 'Hello');

    const response = await customer.get('/conversations');

    expect(response.body.items[0].id).toBe(conversationId);
  });

  it('pages through conversations with equal times exactly once', async () => {
    const [customer, owner] = [await createTestUser(server), await createTestUser(server)];
    server.clock.setTime(new Date());
    const expectedIds = [];
    for (let index = 0; index < 5; index++) {
      const business = await createTestBusiness(owner);
      expectedIds.push((await createTestConversation(customer, { businessId: business.id })).id);
    }

    const { body: first } = await customer.get('/conversations', { limit: 3 });
    const { body: second } = await customer.get('/conversations', { cursor: first.nextCursor });

    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      expectedIds.sort(),
    );
  });
});

it.each(['', '/messages'])(
  'answers a non-member’s GET /conversations/:id%s with 404',
  async (suffix) => {
    const { conversationId } = await createTestChat(server);
    const moderator = await createTestUser(server, { role: 'moderator' });

    const response = await moderator.get(`/conversations/${conversationId}${suffix}`);

    expect(response.status).toBe(404);
  },
);
