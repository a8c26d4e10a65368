import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  HIDE_REASON,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestPublisher,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createReviewedBusiness, createTestReply } from '@townlane/dev/testing/factories/reviews';
import { TEST_PNG, uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { restoreTarget } from '../support/moderation';
import { fetchInbox } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const moderator = await createTestModerator(server);

async function hideRecord(targetType, record, reporter = moderator) {
  await hideTestReport(moderator, await createTestReport(reporter, targetType, record.id));
}

describe('a repost of a hidden record', () => {
  it.each([
    ['listing', '/listings', (owner) => createTestListing(owner)],
    ['business', '/businesses', (owner) => createTestBusiness(owner, { name: 'Quick Cash' })],
    ['campaign', '/campaigns', createTestCampaign],
    ['story', '/stories', createTestStory],
    ['event', '/events', createTestEvent],
  ])('keeps a deleted %s hidden', async (targetType, path, createRecord) => {
    const { owner, business } = await createTestPublisher(server);
    const record = await createRecord(owner, business);
    await hideRecord(targetType, record);
    await owner.delete(`${path}/${record.id}`).expect(204);

    const repost = await createRecord(owner, business);

    expect(repost.hiddenReason).toBe(HIDE_REASON);
  });

  it('keeps a cancelled quote request from the businesses', async () => {
    const { city, customer, owner, request } = await createQuoteScenario(server);
    await hideRecord('quote_request', request, owner);
    await customer.post(`/quote-requests/${request.id}/cancel`).expect(200);

    await createTestQuoteRequest(customer, { cityId: city.id });

    expect(await fetchInbox(owner)).toEqual([]);
  });

  it('keeps a deleted reply hidden', async () => {
    const { owner, review } = await createReviewedBusiness(server);
    await hideRecord('review_reply', await createTestReply(owner, review.id));
    await owner.delete(`/reviews/${review.id}/reply`).expect(204);

    await createTestReply(owner, review.id);

    expect((await server.guest.get(`/reviews/${review.id}`)).body.reply).toBeNull();
  });

  it('keeps the note of a withdrawn offer hidden', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    await hideRecord('offer_note', offer, customer);
    await owner.post(`/offers/${offer.id}/withdraw`).expect(200);

    const repost = await sendTestOffer(owner, request);

    expect(repost.note).toBe('');
  });

  it('is recognized whatever its case and punctuation', async () => {
    const seller = await createTestUser(server);
    await hideRecord('listing', await createTestListing(seller, { title: 'Cheap phones' }));

    const repost = await createTestListing(seller, { title: 'CHEAP phones!!' });

    expect((await server.guest.get(`/listings/${repost.id}`)).status).toBe(404);
  });

  it('is recognized when it is published from a draft', async () => {
    const seller = await createTestUser(server);
    await hideRecord('listing', await createTestListing(seller));
    const draft = await createTestListing(seller, { status: 'draft' });

    const response = await seller.post(`/listings/${draft.id}/publish`);

    expect(response.body.status).toBe('hidden');
  });

  it('stays in view after an edit once a moderator has restored it', async () => {
    const seller = await createTestUser(server);
    await hideRecord('listing', await createTestListing(seller));
    const repost = await createTestListing(seller);
    await restoreTarget(moderator, repost.id);

    const response = await seller.patch(`/listings/${repost.id}`, { price: 100 });

    expect(response.body.status).toBe('active');
  });
});

describe('a hide does not reach', () => {
  it('the author’s next listing with other text', async () => {
    const seller = await createTestUser(server);
    await hideRecord('listing', await createTestListing(seller));

    expect((await createTestListing(seller, { title: 'Oak desk' })).status).toBe('active');
  });

  it('another user’s listing with the same text', async () => {
    await hideRecord('listing', await createTestListing(await createTestUser(server)));

    expect((await createTestListing(await createTestUser(server))).status).toBe('active');
  });

  it('the original of a hidden duplicate', async () => {
    const seller = await createTestUser(server);
    const original = await createTestListing(seller);
    await hideRecord('listing', await createTestListing(seller));

    const response = await seller.patch(`/listings/${original.id}`, { price: 100 });

    expect(response.body.status).toBe('active');
  });

  it('a note of other symbols than the hidden one', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request, { note: '🤬' });
    await hideRecord('offer_note', offer, customer);
    await owner.post(`/offers/${offer.id}/withdraw`).expect(200);

    expect((await sendTestOffer(owner, request, { note: '👍' })).note).toBe('👍');
  });

  it('a story with another image', async () => {
    const { owner, business } = await createTestPublisher(server);
    await hideRecord('story', await createTestStory(owner, business));
    const mediaUrl = await uploadTestImage(owner, await sharp(TEST_PNG).negate().toBuffer());

    expect((await createTestStory(owner, business, { mediaUrl })).hiddenReason).toBeNull();
  });
});
