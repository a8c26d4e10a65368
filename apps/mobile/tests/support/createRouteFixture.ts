import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { createTestConversation } from '@townlane/dev/testing/factories/chat';
import { createUnclaimedBusiness } from '@townlane/dev/testing/factories/claims';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestModerator, createTestReport } from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestPublisher,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestReview } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from './backend';

/** One record of each kind that a route can show, and the users who may open them. */
export async function createRouteFixture() {
  const { owner, business, city } = await createTestPublisher(backend);
  const customer = await createTestUser(backend);
  const moderator = await createTestModerator(backend);
  const cityId = city.id;

  const records = {
    business,
    unclaimed: await createUnclaimedBusiness(backend, { cityId, name: 'Lakeview Drain Co.' }),
    review: await createTestReview(customer, business.id),
    listing: await createTestListing(owner, { cityId, businessId: business.id }),
    campaign: await createTestCampaign(owner, business),
    event: await createTestEvent(owner, business),
    story: await createTestStory(owner, business, { caption: 'Our new van' }),
    request: await createTestQuoteRequest(customer, { cityId }),
    conversation: await createTestConversation(customer, { businessId: business.id }),
    report: await createTestReport(customer, 'business', business.id),
    savedSearch: await readSuccessBody(customer.post('/saved-searches', { cityId, q: 'sofa' })),
  };
  return { city, users: { customer, owner, moderator }, records };
}
