import { createTestConversation } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();
const moderator = await createTestModerator(server);

async function openChat(user, subject) {
  const { id: conversationId } = await createTestConversation(user, subject);
  return { conversationId, socket: await connectUser(server, user) };
}

function openQuoteChat(owner, request) {
  return openChat(owner, { requestId: request.id, businessId: owner.businessId });
}

describe('a chat about a listing', () => {
  it.each([
    ['edited', (seller, path) => seller.patch(path, { price: 100 })],
    ['closed', (seller, path) => seller.post(`${path}/close`)],
    ['renewed', (seller, path) => seller.post(`${path}/renew`)],
    ['deleted', (seller, path) => seller.delete(path)],
  ])('receives subject.changed when the listing is %s', async (_change, changeListing) => {
    const seller = await createTestUser(server);
    const { id: listingId } = await createTestListing(seller);
    const { socket } = await openChat(await createTestUser(server), { listingId });

    await changeListing(seller, `/listings/${listingId}`);

    expect(await socket.takeFrame('subject.changed')).toEqual({ type: 'subject.changed' });
  });

  it('receives subject.changed when a moderator hides the listing', async () => {
    const { id: listingId } = await createTestListing(await createTestUser(server));
    const { socket } = await openChat(await createTestUser(server), { listingId });

    await hideTestReport(moderator, await createTestReport(moderator, 'listing', listingId));

    expect(await socket.takeFrame('subject.changed')).toEqual({ type: 'subject.changed' });
  });
});

describe('a chat about a quote request', () => {
  it('receives subject.changed when its business sends an offer', async () => {
    const { owner, request } = await createQuoteScenario(server);
    const { socket } = await openQuoteChat(owner, request);

    await sendTestOffer(owner, request);

    expect(await socket.takeFrame('subject.changed')).toEqual({ type: 'subject.changed' });
  });

  it.each([
    ['a withdrawal', ({ owner }, offer) => owner.post(`/offers/${offer.id}/withdraw`)],
    ['an accept', ({ customer }, offer) => customer.post(`/offers/${offer.id}/accept`)],
    [
      'a cancellation',
      ({ customer, request }) => customer.post(`/quote-requests/${request.id}/cancel`),
    ],
  ])('receives subject.changed after %s', async (_change, changeQuote) => {
    const scenario = await createQuoteScenario(server);
    const offer = await sendTestOffer(scenario.owner, scenario.request);
    const { socket } = await openQuoteChat(scenario.owner, scenario.request);

    await changeQuote(scenario, offer);

    expect(await socket.takeFrame('subject.changed')).toEqual({ type: 'subject.changed' });
  });

  it('receives subject.changed when a moderator hides the request', async () => {
    const { owner, request } = await createQuoteScenario(server);
    const { socket } = await openQuoteChat(owner, request);

    await hideTestReport(moderator, await createTestReport(owner, 'quote_request', request.id));

    expect(await socket.takeFrame('subject.changed')).toEqual({ type: 'subject.changed' });
  });

  it('receives no frame for a rival’s offer', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);
    const { conversationId, socket } = await openQuoteChat(owner, request);

    await sendTestOffer(rival, request);
    await socket.sendMessage(conversationId, { text: 'Which brand is it?' });

    const frame = await socket.takeFrame('subject.changed', 'message.new');
    expect(frame.type).toBe('message.new');
  });
});
