import { conversationSchema } from '@townlane/contract';
import {
  createTestChat,
  createTestConversation,
  sendTestMessage,
} from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

function hideRow(table, id) {
  return server.dependencies.pool.query(
    `UPDATE ${table} SET hidden_reason = 'Spam' WHERE id = $1`,
    [id],
  );
}

async function fetchConversation(user, id) {
  return conversationSchema.parse((await user.get(`/conversations/${id}`)).body);
}

describe('a conversation about a business', () => {
  it('keeps the name and the messages of a deleted business', async () => {
    const { customer, owner, business, conversationId } = await createTestChat(server);
    await sendTestMessage(server, owner, conversationId, 'We close on Friday.');

    await owner.delete(`/businesses/${business.id}`);

    expect(await fetchConversation(customer, conversationId)).toMatchObject({
      business: { name: business.name, isAvailable: false, phone: null },
      lastMessage: { text: 'We close on Friday.' },
    });
  });

  it('omits a hidden business', async () => {
    const { customer, business, conversationId } = await createTestChat(server);

    await hideRow('businesses', business.id);

    expect((await fetchConversation(customer, conversationId)).business).toBeNull();
  });
});

describe('a conversation about a listing', () => {
  async function createListingChat(overrides = {}) {
    const [buyer, seller] = [await createTestUser(server), await createTestUser(server)];
    const listing = await createTestListing(seller, overrides);
    const conversation = await createTestConversation(buyer, { listingId: listing.id });
    return { buyer, seller, listing, conversation };
  }

  it('carries the listing’s summary', async () => {
    const { listing, conversation } = await createListingChat();

    expect(conversation.listing).toMatchObject({
      title: listing.title,
      price: listing.price,
      status: 'active',
    });
  });

  it.each([
    ['car', { year: 2019, mileageKm: 60_000 }, expect.stringContaining('deposit')],
    ['realestate', { rooms: 2 }, expect.stringContaining('deposit')],
    ['product', {}, null],
  ])('carries the deposit advice, if any, of the kind %s', async (kind, attrs, expected) => {
    const { conversation } = await createListingChat({ kind, attrs });

    expect(conversation.depositAdvice).toEqual(expected);
  });

  it('is refused to the seller', async () => {
    const { seller, listing } = await createListingChat();

    const response = await seller.post('/conversations', { listingId: listing.id });

    expect(response.body.error.code).toBe('own_listing');
  });

  it.each([
    ['closed', (seller, id) => seller.post(`/listings/${id}/close`)],
    ['deleted', (seller, id) => seller.delete(`/listings/${id}`)],
    ['hidden', (_seller, id) => hideRow('listings', id)],
    ['expired', () => server.clock.advanceTime({ days: 60 })],
  ])('omits a listing that is %s', async (_state, changeListing) => {
    const { buyer, seller, listing, conversation } = await createListingChat();

    await changeListing(seller, listing.id);

    expect(await fetchConversation(buyer, conversation.id)).toMatchObject({
      subjectType: 'listing',
      listing: null,
    });
  });

  it('outlives the purge of a seller who posted it as a business', async () => {
    const { customer, owner, business } = await createTestChat(server);
    const listing = await createTestListing(owner, { businessId: business.id });
    const { id } = await createTestConversation(customer, { listingId: listing.id });
    await sendTestMessage(server, customer, id, 'Is it available?');
    await sendTestMessage(server, owner, id, 'Yes');

    await server.dependencies.pool.query('DELETE FROM users WHERE id = $1', [owner.id]);

    expect(await fetchConversation(customer, id)).toMatchObject({
      memberIds: [customer.id],
      business: null,
      listing: null,
      lastMessage: { text: 'Is it available?' },
    });
  });

  it('shows the seller their closed listing', async () => {
    const { seller, listing, conversation } = await createListingChat();

    await seller.post(`/listings/${listing.id}/close`);

    expect((await fetchConversation(seller, conversation.id)).listing.status).toBe('closed');
  });
});

describe('a conversation about a quote request', () => {
  async function createRequestSubject() {
    const scenario = await createQuoteScenario(server);
    const subject = { requestId: scenario.request.id, businessId: scenario.owner.businessId };
    return { ...scenario, subject };
  }

  it('lets a matching business ask before it offers, and shows it the first name alone', async () => {
    const { owner, subject } = await createRequestSubject();

    const conversation = await createTestConversation(owner, subject);

    expect(conversation.peer).toEqual({ id: null, displayName: 'Dana', avatarUrl: null });
  });

  it('is the same one from both sides', async () => {
    const { customer, owner, subject } = await createRequestSubject();

    const [first, second] = await Promise.all(
      [owner, customer].map((user) => createTestConversation(user, subject)),
    );

    expect(first.id).toBe(second.id);
  });

  it('shows a business its own offer and never the rival’s', async () => {
    const { customer, owner, rival, request, subject } = await createRequestSubject();
    await sendTestOffer(owner, request, { price: 19_000 });
    await acceptTestOffer(customer, (await sendTestOffer(rival, request, { price: 15_000 })).id);

    const conversation = await createTestConversation(owner, subject);

    expect((await fetchConversation(owner, conversation.id)).quoteRequest).toMatchObject({
      status: 'awarded',
      offer: { price: 19_000, status: 'rejected' },
    });
  });

  it('omits the live offer of a hidden business for the customer', async () => {
    const { customer, owner, request, subject } = await createRequestSubject();
    await sendTestOffer(owner, request);
    const conversation = await createTestConversation(customer, subject);

    await hideRow('businesses', owner.businessId);

    expect((await fetchConversation(customer, conversation.id)).quoteRequest.offer).toBeNull();
  });

  it('omits a hidden request for the business', async () => {
    const { owner, request, subject } = await createRequestSubject();
    const conversation = await createTestConversation(owner, subject);

    await hideRow('quote_requests', request.id);

    expect((await fetchConversation(owner, conversation.id)).quoteRequest).toBeNull();
  });

  it('is refused to the owner of another business', async () => {
    const { rival, subject } = await createRequestSubject();

    expect((await rival.post('/conversations', subject)).status).toBe(404);
  });

  it('is refused to a business in another city', async () => {
    const { request } = await createRequestSubject();
    const owner = await createTestOwner(server, {});

    const response = await owner.post('/conversations', {
      requestId: request.id,
      businessId: owner.businessId,
    });

    expect(response.status).toBe(404);
  });

  it('is refused on a closed request without an offer', async () => {
    const { owner, subject } = await createRequestSubject();
    server.clock.advanceTime({ days: 14 });

    const response = await owner.post('/conversations', subject);

    expect(response.body.error.code).toBe('request_closed');
  });
});
