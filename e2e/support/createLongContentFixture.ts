import { DISPLAY_NAME_LIMITS, TITLE_LIMITS, type ListingKind } from '@townlane/contract';
import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestModerator, createTestReport } from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestReview } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import type { ScreenFixture } from './screens';

function repeatToLength(phrase: string, length: number) {
  return ''.padEnd(length, `${phrase} `).trim();
}

const title = repeatToLength('Exceptionally well-preserved and fully restored', TITLE_LIMITS.max);
const name = repeatToLength('Featherstonehaugh Brothers Plumbing and Heating', TITLE_LIMITS.max);
const district = repeatToLength('Upper Northwestern Riverside', TITLE_LIMITS.max);
const displayName = repeatToLength('Maximiliana Wolfeschlegelstein', DISPLAY_NAME_LIMITS.max);
const price = 9_999_990_050;

/** Records with the longest names and titles, a very large price and no optional photo. */
export async function createLongContentFixture(backend: RemoteBackend): Promise<ScreenFixture> {
  const cityId = (await backend.allocateCity()).id;
  const customer = await createTestUser(backend, { displayName });
  const owner = await createTestUser(backend, { displayName });
  const moderator = await createTestModerator(backend);
  const business = await createTestBusiness(owner, { cityId, name, address: district });
  const businessId = business.id;

  function createListing(kind: ListingKind) {
    return createTestListing(owner, { cityId, businessId, kind, title, price, district });
  }

  function createRequest() {
    return createTestQuoteRequest(customer, { cityId, title, district, budget: price });
  }

  const listing = await createListing('car');
  const records = {
    business,
    listing,
    campaign: await createTestCampaign(owner, business, { title, badge: 'Buy 10, get 1000' }),
    event: await createTestEvent(owner, business, { title, venueName: name }),
    request: await createRequest(),
    inboxRequest: await createRequest(),
    conversation: await createTestConversation(customer, { listingId: listing.id }),
    savedSearch: await readSuccessBody(customer.post('/saved-searches', { cityId, q: title })),
    report: await createTestReport(customer, 'listing', listing.id),
  };

  await createListing('product');
  await createListing('job');
  await createTestReview(customer, businessId, { text: title });
  await createTestStory(owner, business, { caption: title, campaignId: records.campaign.id });
  await createTestOffer(owner, records.request.id, { businessId, price, durationDays: 365 });
  await sendTestMessage(backend, customer, records.conversation.id, title);
  return { cityId, users: { customer, owner, moderator }, records };
}
