// Outside clients depend on these names, so the tests spell them out and use no contract schema.
import { randomUUID } from 'node:crypto';

import { PLUMBING_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();

const ENTITY_FIELDS = {
  user: 'id displayName avatarUrl phone role currentCityId createdAt deletionRequestedAt',
  city: 'id name lat lng',
  category: 'id parentId name icon',
  business: `id ownerId name categoryId description phone address cityId lat lng hours logoUrl
    photoUrls ratingAvg ratingCount status viewCount createdAt distanceMeters`,
  review: 'id businessId authorId stars text status createdAt updatedAt',
  listing: `id ownerId kind dealType title description price currency cityId district lat lng attrs
    photoUrls status createdAt expiresAt`,
  request: `id customerId categoryId cityId title description photoUrls neededBy budget status
    acceptedOfferId createdAt`,
  offer: 'id requestId businessId price currency durationDays note validUntil status createdAt',
  conversation: 'id memberIds businessId listingId requestId lastMessageAt unreadCount',
  message: 'id conversationId senderId clientId sequenceNumber text imageUrl createdAt',
  campaign: 'id businessId title body imageUrl startsAt endsAt',
  story: 'id businessId mediaUrl caption campaignId createdAt expiresAt',
  event: 'id businessId title description cityId lat lng startsAt endsAt interestedCount',
  favourite: 'userId targetType targetId',
  report: 'id reporterId targetType targetId reason status',
};

function listMissingFields(entityName: string, entity: object) {
  return ENTITY_FIELDS[entityName].split(/\s+/).filter((field) => !(field in entity));
}

async function createRecord(user, path: string, body: object) {
  return (await user.post(path, body).set('Idempotency-Key', path).expect(201)).body;
}

const { id: cityId, lat, lng } = await server.allocateCity();
const owner = await createTestUser(server);
const customer = await createTestUser(server);
const moderator = await createTestUser(server, { role: 'moderator' });
const imageUrl = await uploadTestImage(owner);
const text = { title: 'Sinks', description: '' };
const market = { cityId, categoryId: PLUMBING_CATEGORY_ID };
const period = {
  startsAt: new Date().toISOString(),
  endsAt: new Date(Date.now() + 3_600_000).toISOString(),
};

const businessBody = { ...market, name: 'AB', description: '', phone: '3125550142', address: 'x' };
const requestBody = { ...market, ...text };
const { id: businessId } = await createRecord(owner, '/businesses', businessBody);
const { id: requestId } = await createRecord(customer, '/quote-requests', requestBody);

const listingTerms = { kind: 'product', dealType: 'sale', price: 0, currency: 'USD', attrs: {} };
const offerBody = { businessId, price: 0, durationDays: 1, note: '', validUntil: '2099-12-31' };

/** Each create with its required fields alone, at their smallest values. */
const CREATES = [
  ['business', '/businesses', owner, businessBody],
  ['review', `/businesses/${businessId}/reviews`, customer, { stars: 1, text: 'Too pricey' }],
  ['listing', '/listings', owner, { ...text, ...listingTerms, cityId, status: 'active' }],
  ['request', '/quote-requests', customer, requestBody],
  ['offer', `/quote-requests/${requestId}/offers`, owner, offerBody],
  ['conversation', '/conversations', customer, { businessId }],
  ['campaign', '/campaigns', owner, { businessId, title: 'Sinks', body: '', imageUrl, ...period }],
  ['story', '/stories', owner, { businessId, mediaUrl: imageUrl }],
  ['event', '/events', owner, { businessId, ...text, cityId, lat, lng, ...period }],
  ['report', '/reports', customer, { targetType: 'business', targetId: businessId, reason: 'x' }],
] as const;

const records = {};
for (const [entityName, path, user, body] of CREATES) {
  records[entityName] = await createRecord(user, path, body);
}
await customer.put(`/favourites/business/${businessId}`).expect(204);

describe.each(CREATES)('creating a %s', (entityName, path, user, body) => {
  it('returns every field of the entity', () => {
    expect(listMissingFields(entityName, records[entityName])).toEqual([]);
  });

  it('returns the same record to a retry with the same Idempotency-Key', async () => {
    expect(await createRecord(user, path, body)).toEqual(records[entityName]);
  });
});

it.each([
  ['city', '/cities?q=chicago', server.guest],
  ['category', '/categories', server.guest],
  ['business', `/businesses?cityId=${cityId}`, server.guest],
  ['business', '/me/businesses', owner],
  ['review', `/businesses/${businessId}/reviews`, server.guest],
  ['listing', `/listings?cityId=${cityId}`, server.guest],
  ['listing', '/me/listings', owner],
  ['request', '/quote-requests', customer],
  ['request', `/businesses/${businessId}/quote-requests`, owner],
  ['offer', `/quote-requests/${requestId}/offers`, customer],
  ['conversation', '/conversations', customer],
  ['campaign', `/campaigns?cityId=${cityId}`, server.guest],
  ['story', `/stories?cityId=${cityId}`, server.guest],
  ['event', `/events?cityId=${cityId}`, server.guest],
  ['favourite', '/favourites', customer],
  ['report', '/reports', moderator],
])('lists every field of a %s at %s', async (entityName, path, user) => {
  const { body } = await user.get(path);

  expect(body).toHaveProperty('nextCursor');
  expect(listMissingFields(entityName, body.items[0])).toEqual([]);
});

it('returns every field of the account', async () => {
  expect(listMissingFields('user', (await customer.get('/me')).body)).toEqual([]);
});

it('delivers every field of a message', async () => {
  const sender = await connectUser(server, customer);
  const recipient = await connectUser(server, owner);
  const conversationId = records.conversation.id;

  sender.sendFrame({ type: 'message.send', conversationId, clientId: randomUUID(), text: 'x' });

  const { message } = await recipient.takeFrame('message.new');
  expect(listMissingFields('message', message)).toEqual([]);
});
