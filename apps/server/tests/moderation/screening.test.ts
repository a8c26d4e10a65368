import { MAX_WATCHED_TERMS } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestCampaign,
  createTestEvent,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestReply, createTestReview } from '@townlane/dev/testing/factories/reviews';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createContentScenario } from '../support/contentScenario';
import { listQueueEntries } from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { city, author, moderator, ids, viewerReview, conversation } =
  await createContentScenario(server);
const business = { id: ids.business };
const request = await createTestQuoteRequest(moderator, { cityId: city.id });
const TEXT = 'Pay by wire transfer';

const addTerm = (text) => moderator.post('/moderation/terms', { text });
for (const text of ['Wire transfer', 'gun', '假货']) await addTerm(text).expect(201);

describe('a watched term', () => {
  it.each([
    ['business', () => createTestBusiness(author, { description: TEXT })],
    ['review', () => createTestReview(moderator, business.id, { text: TEXT })],
    ['review_reply', () => createTestReply(author, viewerReview.id, TEXT)],
    ['listing', () => createTestListing(author, { description: TEXT })],
    ['story', () => createTestStory(author, business, { caption: TEXT })],
    ['campaign', () => createTestCampaign(author, business, { body: TEXT })],
    ['event', () => createTestEvent(author, business, { venueName: TEXT })],
    ['quote_request', () => createTestQuoteRequest(author, { title: TEXT })],
    [
      'offer_note',
      () => createTestOffer(author, request.id, { businessId: business.id, note: TEXT }),
    ],
  ])('sends a new %s to the queue', async (targetType, createRecord) => {
    const record = await createRecord();

    expect(await listQueueEntries(moderator, record.id)).toMatchObject([
      { targetType, reporterId: null, reason: 'Contains “Wire transfer”' },
    ]);
  });

  it.each([
    ['business', `/businesses/${ids.business}`, 'name'],
    ['review', `/reviews/${ids.review}`, 'text'],
    ['listing', `/listings/${ids.listing}`, 'title'],
    ['campaign', `/campaigns/${ids.campaign}`, 'title'],
    ['event', `/events/${ids.event}`, 'description'],
    ['user', '/me', 'displayName'],
  ])('sends an edited %s to the queue', async (targetType, path, fieldName) => {
    await author.patch(path, { [fieldName]: TEXT }).expect(200);

    expect(await listQueueEntries(moderator, ids[targetType])).toHaveLength(1);
  });

  it('sends a message to the queue within seconds of being added', async () => {
    server.clock.advanceTime({ seconds: 5 });

    const message = await sendTestMessage(server, author, conversation.id, TEXT);

    await expect.poll(() => listQueueEntries(moderator, message.id)).toHaveLength(1);
  });

  it.each([
    ['WIRE-TRANSFER only', 1],
    ['wíre\n  tránsfer', 1],
    ['wi\u200bre transfer', 1],
    ['这是假货吗', 1],
    ['A burgundy sofa', 0],
    ['Wire shelf, transfer of title', 0],
  ])('matches %j in %i reports', async (description, expectedCount) => {
    const listing = await createTestListing(author, { description });

    expect(await listQueueEntries(moderator, listing.id)).toHaveLength(expectedCount);
  });

  it('leaves the content visible', async () => {
    const listing = await createTestListing(author, { title: TEXT });

    expect((await server.guest.get(`/listings/${listing.id}`)).status).toBe(200);
  });

  it('reports a draft only when it is published', async () => {
    const draft = await createTestListing(author, { title: TEXT, status: 'draft' });
    expect(await listQueueEntries(moderator, draft.id)).toEqual([]);

    await author.post(`/listings/${draft.id}/publish`).expect(200);

    expect(await listQueueEntries(moderator, draft.id)).toHaveLength(1);
  });

  it('does not report a dismissed version again', async () => {
    const listing = await createTestListing(author, { title: TEXT });
    const [entry] = await listQueueEntries(moderator, listing.id);
    await moderator.post(`/reports/${entry.id}/dismiss`).expect(200);

    await author.patch(`/listings/${listing.id}`, { title: TEXT }).expect(200);

    expect(await listQueueEntries(moderator, listing.id)).toEqual([]);
  });

  it('stops matching once removed', async () => {
    const { body: term } = await addTerm('replica').expect(201);
    await moderator.delete(`/moderation/terms/${term.id}`).expect(204);

    const listing = await createTestListing(author, { title: 'Replica watch' });

    expect(await listQueueEntries(moderator, listing.id)).toEqual([]);
  });
});

describe('the list of terms', () => {
  it.each([
    ['wire  TRANSFER', 'term_exists'],
    ['%%', 'invalid_input'],
    ['a.*', 'invalid_input'],
  ])('refuses %j with %s', async (text, expectedCode) => {
    const { body } = await addTerm(text);

    expect(body.error.code).toBe(expectedCode);
  });

  it('refuses a term past the limit', async () => {
    const { pool } = server.dependencies;
    await pool.query(
      `INSERT INTO watched_terms (text, folded_text, created_at)
       SELECT 'filler', 'filler' || number, now()
       FROM generate_series((SELECT count(*) + 1 FROM watched_terms), $1) AS number`,
      [MAX_WATCHED_TERMS],
    );
    onTestFinished(() => pool.query(`DELETE FROM watched_terms WHERE text = 'filler'`));

    const { body } = await addTerm('one more');

    expect(body.error.code).toBe('term_limit');
  });
});
