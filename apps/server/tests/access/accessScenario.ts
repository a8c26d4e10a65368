import { createTestClaim, createUnclaimedBusiness } from '@townlane/dev/testing/factories/claims';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createTestReport, suspendTestUser } from '@townlane/dev/testing/factories/moderation';
import { createTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { createContentScenario } from '../support/contentScenario';
import { listTargetActions } from '../support/moderation';

/** The scenario's id that `:id` stands for after each path segment. */
const ID_NAMES = {
  actions: 'action',
  businesses: 'business',
  campaigns: 'campaign',
  cities: 'city',
  claims: 'claim',
  conversations: 'conversation',
  events: 'event',
  listings: 'listing',
  notifications: 'missing',
  offers: 'offer',
  'quote-requests': 'quote_request',
  reports: 'report',
  reviews: 'review',
  'saved-searches': 'savedSearch',
  stories: 'story',
  terms: 'missing',
  users: 'user',
};

async function createModerationRecords(server, { viewer, moderator, ids }) {
  const leavingUser = await createTestUser(server);
  await leavingUser.post('/me/delete-request').expect(200);
  await suspendTestUser(moderator, leavingUser.id);
  const [action] = await listTargetActions(moderator, leavingUser.id);
  return { leavingUser, action, report: await createTestReport(viewer, 'review', ids.review) };
}

/** A content scenario with a record for every kind of id that a path can hold. */
export async function createAccessScenario(server) {
  const scenario = await createContentScenario(server);
  const { author, viewer, viewerBusiness, city, conversation, ids } = scenario;
  const unclaimedBusiness = await createUnclaimedBusiness(server);
  const records = {
    city,
    conversation,
    missing: { id: randomUUID() },
    receivedReview: scenario.viewerReview,
    receivedRequest: await createTestQuoteRequest(viewer, { cityId: city.id }),
    offer: { id: ids.offer_note },
    receivedOffer: await createTestOffer(viewer, ids.quote_request, {
      businessId: viewerBusiness.id,
    }),
    savedSearch: (await author.post('/saved-searches', { cityId: city.id, q: 'sofa' })).body,
    unclaimedBusiness,
    claim: await createTestClaim(author, unclaimedBusiness.id),
    ...(await createModerationRecords(server, scenario)),
  };
  for (const [name, { id }] of Object.entries(records)) ids[name] = id;
  return {
    ...scenario,
    guest: server.guest,
    owner: author,
    stranger: await createTestUser(server),
  };
}

export function fillPath(pattern: string, { ids, images, viewer }, idName?: string) {
  const valueByParam = {
    'assets/:fileName': 'site.css',
    'blocks/:userId': viewer.id,
    'favourites/:targetType/:targetId': `listing/${ids.listing}`,
    'legal/:name': 'terms',
    // The scenario has not attached this upload to any record.
    'media/:fileName': path.basename(images.message),
    'quote-requests/:requestId': ids.receivedRequest,
  };
  return pattern.replace(
    /([\w-]+)(\/:\w+)+/g,
    (param, segment) => `${segment}/${valueByParam[param] ?? ids[idName ?? ID_NAMES[segment]]}`,
  );
}
