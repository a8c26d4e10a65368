import { getThumbnailUrl, reportTargetTypeSchema } from '@townlane/contract';
import { createTestConversation } from '@townlane/dev/testing/factories/chat';
import {
  createTestReport,
  HIDE_REASON,
  hideTestReport,
  suspendTestUser,
} from '@townlane/dev/testing/factories/moderation';
import { describe, expect, it } from 'vitest';

import { createContentScenario } from '../support/contentScenario';
import { runQueuedJobs } from '../support/jobs';
import { restoreTarget } from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const CONTENT_TYPES = reportTargetTypeSchema.options.filter((type) => type !== 'user');

/** Every path through which the viewer can read the author's content. */
function listViewerPaths({ city, marker, ids, viewerBusiness, viewerRequest, conversation }) {
  const inCity = `cityId=${city.id}`;
  return [
    `/cities/${city.id}/home`,
    `/businesses?${inCity}`,
    `/businesses?${inCity}&q=${marker}`,
    `/businesses/map?${inCity}`,
    `/businesses/similar?${inCity}&name=${marker}+plumbing&lat=${city.lat}&lng=${city.lng}`,
    `/businesses/${ids.business}`,
    `/businesses/${ids.business}/reviews`,
    `/businesses/${ids.business}/review-summary`,
    `/businesses/${ids.business}/campaigns`,
    `/businesses/${ids.business}/events`,
    `/businesses/${ids.business}/story-group`,
    `/businesses/${viewerBusiness.id}/reviews`,
    `/businesses/${viewerBusiness.id}/quote-requests`,
    `/businesses/${viewerBusiness.id}/quote-requests/${ids.quote_request}`,
    `/quote-requests/${ids.quote_request}`,
    `/quote-requests/${viewerRequest.id}/offers`,
    `/reviews/${ids.review}`,
    `/listings?${inCity}`,
    `/listings?${inCity}&q=${marker}`,
    `/listings/${ids.listing}`,
    `/users/${ids.user}/listings`,
    `/campaigns?${inCity}`,
    `/campaigns/${ids.campaign}`,
    `/stories?${inCity}`,
    `/story-groups?${inCity}`,
    `/events?${inCity}`,
    `/events/${ids.event}`,
    `/share/businesses/${ids.business}`,
    `/share/listings/${ids.listing}`,
    `/share/campaigns/${ids.campaign}`,
    `/share/events/${ids.event}`,
    '/me/events',
    '/me/export',
    '/favourites',
    '/notifications',
    '/conversations',
    `/conversations/${conversation.id}/messages`,
  ];
}

/** A scenario whose viewer also has the content in favourites and as the subject of chats. */
async function createFollowedContent() {
  const scenario = await createContentScenario(server);
  const { viewer, ids, viewerBusiness } = scenario;
  await viewer.put(`/favourites/business/${ids.business}`).expect(204);
  await viewer.put(`/favourites/listing/${ids.listing}`).expect(204);
  await viewer.put(`/events/${ids.event}/interest`).expect(200);
  await createTestConversation(viewer, { listingId: ids.listing });
  await createTestConversation(viewer, {
    requestId: ids.quote_request,
    businessId: viewerBusiness.id,
  });
  await runQueuedJobs(server);
  return scenario;
}

async function findPathsShowing(scenario, ...types) {
  const paths = listViewerPaths(scenario);
  const responses = await Promise.all(paths.map((path) => scenario.viewer.get(path)));
  expect(responses.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
  return paths.filter((_path, index) =>
    types.some((type) => responses[index].text.includes(scenario.texts[type])),
  );
}

async function hideContent({ viewer, moderator, ids }, type) {
  await hideTestReport(moderator, await createTestReport(viewer, type, ids[type]));
}

describe('a hidden record', () => {
  it.each(CONTENT_TYPES)('is absent from every response: %s', async (type) => {
    const scenario = await createFollowedContent();
    expect(await findPathsShowing(scenario, type)).not.toEqual([]);

    await hideContent(scenario, type);

    expect(await findPathsShowing(scenario, type)).toEqual([]);
  });

  it.each(CONTENT_TYPES)('returns everywhere once restored: %s', async (type) => {
    const scenario = await createFollowedContent();
    const expectedPaths = await findPathsShowing(scenario, type);
    await hideContent(scenario, type);

    await restoreTarget(scenario.moderator, scenario.ids[type]);

    expect(await findPathsShowing(scenario, type)).toEqual(expectedPaths);
  });

  it.each(['business', 'listing', 'story', 'campaign', 'event', 'quote_request'])(
    'no longer serves its image: %s',
    async (type) => {
      const scenario = await createContentScenario(server);
      await scenario.viewer.get(scenario.images[type]).expect(200);

      await hideContent(scenario, type);

      const response = await scenario.viewer.get(getThumbnailUrl(scenario.images[type]));
      expect(response.status).toBe(404);
    },
  );

  it.each([
    ['business', ({ ids }) => `/businesses/${ids.business}`],
    ['review', ({ ids }) => `/reviews/${ids.review}`],
    ['review_reply', ({ ids }) => `/businesses/${ids.business}/reviews`],
    ['listing', ({ ids }) => `/listings/${ids.listing}`],
    ['story', ({ ids }) => `/businesses/${ids.business}/story-group`],
    ['campaign', ({ ids }) => `/campaigns/${ids.campaign}`],
    ['event', ({ ids }) => `/events/${ids.event}`],
    ['quote_request', ({ ids }) => `/quote-requests/${ids.quote_request}`],
    ['offer_note', ({ viewerRequest }) => `/quote-requests/${viewerRequest.id}`],
    ['message', ({ conversation }) => `/conversations/${conversation.id}/messages`],
  ])('shows its author the reason: %s', async (type, getPath) => {
    const scenario = await createContentScenario(server);

    await hideContent(scenario, type);

    const { text } = await scenario.author.get(getPath(scenario));
    expect(text).toContain(HIDE_REASON);
  });

  it('takes a business’s stories, campaigns and events with it', async () => {
    const scenario = await createFollowedContent();

    await hideContent(scenario, 'business');

    expect(await findPathsShowing(scenario, 'story', 'campaign', 'event')).toEqual([]);
  });
});

describe('the name, posts and messages of an account', () => {
  it.each([
    ['a suspension', ({ moderator, author }) => suspendTestUser(moderator, author.id)],
    ['a deletion request', ({ author }) => author.post('/me/delete-request').expect(200)],
  ])('are absent from every response after %s', async (_cause, deactivateAuthor) => {
    const scenario = await createFollowedContent();

    await deactivateAuthor(scenario);

    expect(await findPathsShowing(scenario, ...reportTargetTypeSchema.options)).toEqual([]);
  });
});
