import { randomUUID } from 'node:crypto';

import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { buildBusinessInput, createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestReview } from '@townlane/dev/testing/factories/reviews';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { createUnsubscribeToken } from '../../src/modules/notifications/unsubscribeTokens';
import { runQueuedJobs } from '../support/jobs';
import type { ServerUnderTest } from '../support/setUpTestServer';
import { requestSignInCode } from '../support/signIn';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Returns the ids of two records, the fewest that give a list a cursor. */
async function createPair(createRecord) {
  return [(await createRecord(0)).id, (await createRecord(1)).id];
}

async function createContent(server, { customer, owner, moderator }) {
  const businesses = await createPair(() => createTestBusiness(owner));
  const [businessId] = businesses;
  const requestIds = await createPair(() => createTestQuoteRequest(customer));
  const conversations = await createPair((index) =>
    createTestConversation(customer, { businessId: businesses[index] }),
  );
  await createPair(() => sendTestMessage(server, customer, conversations[0], 'Are you open?'));

  return {
    businesses,
    conversations,
    'quote-requests': requestIds,
    offers: await createPair((index) =>
      createTestOffer(owner, requestIds[0], { businessId: businesses[index] }),
    ),
    listings: [
      ...(await createPair(() => createTestListing(owner, { businessId }))),
      ...(await createPair(() => createTestListing(owner))),
      (await createTestListing(owner, { status: 'draft' })).id,
    ],
    reviews: await createPair((index) =>
      createTestReview([customer, moderator][index], businessId),
    ),
    campaigns: await createPair(() => createTestCampaign(owner, { id: businessId })),
    events: await createPair(() => createTestEvent(owner, { id: businessId })),
    stories: await createPair((index) => createTestStory(owner, { id: businesses[index] })),
  };
}

async function createPersonalLists(server, customer, content) {
  for (const id of content.businesses) await customer.put(`/favourites/business/${id}`);
  for (const id of content.events) await customer.put(`/events/${id}/interest`);
  const blocks = await createPair(() => createTestUser(server));
  for (const id of blocks) await customer.put(`/blocks/${id}`);
  const savedSearch = await readSuccessBody(
    customer.post('/saved-searches', { cityId: CHICAGO_ID }),
  );
  return { blocks, 'saved-searches': [savedSearch.id] };
}

async function createModerationQueues(server, { customer, moderator }, content) {
  const suspendedIds = await createPair(() => createTestUser(server));
  for (const id of suspendedIds) await moderator.post(`/users/${id}/suspend`, { reason: 'Spam' });
  const deletedIds = await createPair(async () => {
    const user = await createTestUser(server);
    await user.post('/me/delete-request');
    return user;
  });
  const reportListing = (targetId) =>
    readSuccessBody(customer.post('/reports', { targetType: 'listing', targetId, reason: 'Spam' }));
  const upheldReport = await reportListing(
    (await createTestListing(await createTestUser(server))).id,
  );
  await moderator.post(`/reports/${upheldReport.id}/hide`, { reason: 'Spam' });

  return {
    inactiveUserIds: [...suspendedIds, ...deletedIds],
    reports: await createPair((index) => reportListing(content.listings[index])),
    actions: await listIds(moderator, '/moderation/actions'),
    terms: await createPair((index) =>
      readSuccessBody(moderator.post('/moderation/terms', { text: `gift card ${index}` })),
    ),
  };
}

async function createClaims(server, { customer, stranger }) {
  const { id } = await createTestBusiness(await createTestUser(server));
  await server.dependencies.pool.query('UPDATE businesses SET owner_id = NULL WHERE id = $1', [id]);
  const input = { phone: '+13125550142', proof: 'My name is on the city license.' };
  const claims = await createPair((index) =>
    readSuccessBody([customer, stranger][index].post(`/businesses/${id}/claims`, input)),
  );
  return { claims, unclaimedBusinessId: id };
}

async function listIds(user, path: string) {
  return (await readSuccessBody(user.get(path))).items.map((item) => item.id);
}

/** A valid value for each field whose schema does not imply one. */
function buildFieldValues(content) {
  const period = createTestPeriod(48, 50);
  const date = period.startsAt.slice(0, 10);
  return {
    ...buildBusinessInput(),
    ...period,
    from: date,
    to: date,
    neededBy: date,
    validUntil: date,
    lat: 41.9,
    lng: -87.65,
    north: 42,
    south: 41.8,
    east: -87.5,
    west: -87.8,
    q: 'north',
    path: '/quotes',
    limit: 1,
    days: 7,
    all: 'true',
    openNow: 'true',
    hours: { mon: [{ open: '09:00', close: '17:00' }] },
    countryCode: 'US',
    currency: 'USD',
    district: 'Lincoln Park',
    website: 'https://example.com',
    currentCityId: CHICAGO_ID,
    installId: randomUUID(),
    businessId: content.businesses[0],
    campaignId: content.campaigns[0],
    targetId: content.reviews[0],
  };
}

/** Creates records of every kind, and returns what a valid request to any route can be built from. */
export async function createFixture(server: ServerUnderTest) {
  const users = {
    customer: await createTestUser(server),
    owner: await createTestUser(server),
    moderator: await createTestUser(server, { role: 'moderator' }),
    stranger: await createTestUser(server),
  };
  const content = await createContent(server, users);
  const lists = await createPersonalLists(server, users.customer, content);
  const { inactiveUserIds, ...queues } = await createModerationQueues(server, users, content);
  const { claims, unclaimedBusinessId } = await createClaims(server, users);
  await createTestQuoteRequest(users.stranger);
  await runQueuedJobs(server);

  const callers = [];
  for (const user of Object.values(users)) {
    const imageUrl = await uploadTestImage(user);
    const code = await requestSignInCode(server, user.email);
    const token = createUnsubscribeToken(server.dependencies.config.authSecret, {
      userId: user.id,
      topic: 'offers',
    });
    const fieldValues = { ...buildFieldValues(content), email: user.email, code, token, imageUrl };
    callers.push({ token: user.session.token, fieldValues });
  }

  return {
    callers,
    /** The candidates for a path parameter, by the path segment before it. */
    pathValues: {
      ...content,
      ...lists,
      ...queues,
      claims,
      businesses: [...content.businesses, unclaimedBusinessId],
      notifications: (await listIds(users.owner, '/notifications')).slice(0, 1),
      users: [users.owner.id, ...inactiveUserIds],
      cities: [CHICAGO_ID],
      favourites: ['business'],
      ':targetType': content.businesses,
      media: [callers[0].fieldValues.imageUrl.replace('/media/', '')],
      legal: ['privacy'],
      assets: ['site.css'],
    },
  };
}
