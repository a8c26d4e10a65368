import { existsSync } from 'node:fs';

import { getThumbnailUrl } from '@townlane/contract';
import { createTestChat } from '@townlane/dev/testing/factories/chat';
import { createClaimScenario, createTestClaim } from '@townlane/dev/testing/factories/claims';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import { createTestEvent, createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario } from '@townlane/dev/testing/quoteScenarios';
import { beforeAll, describe, expect, it } from 'vitest';

import { getMediaFilePath } from '../../src/modules/uploads';
import { createFullAccount, listUserTables } from '../support/fullAccount';
import { runPeriodicJob, runQueuedJobs } from '../support/jobs';
import { listTargetActions } from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';
import { requestSignInCode } from '../support/signIn';

const server = await setUpTestServer();
const { pool, config } = server.dependencies;
const moderator = await createTestModerator(server);

/** Scans every column of every table in every schema, the job queue's included. */
async function findTablesContaining(values: string[]) {
  const { rows: tables } = await pool.query(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} entry WHERE entry::text LIKE ANY ($1) LIMIT 1`,
      [values.map((value) => `%${value}%`)],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function hasUserRow({ id }) {
  return (await pool.query('SELECT FROM users WHERE id = $1', [id])).rowCount === 1;
}

async function purgeOnSchedule(user) {
  await user.post('/me/delete-request').expect(200);
  server.clock.advanceTime({ days: 28 });
  await runPeriodicJob(server, 'purge_accounts');
  server.clock.resetTime();
}

async function purgeAsModerator(user) {
  await user.post('/me/delete-request').expect(200);
  await moderator.post(`/users/${user.id}/purge`).expect(204);
}

it('gives the account under test a row in every table that refers to users', async () => {
  const { author } = await createFullAccount(server);

  const tableNames = await findTablesContaining([author.id]);

  expect(tableNames).toEqual(expect.arrayContaining(await listUserTables(server)));
});

describe.each([
  ['the scheduled purge', purgeOnSchedule],
  ['a moderator’s purge', purgeAsModerator],
])('%s', (_name, purgeUser) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createFullAccount(server);
    await purgeUser(scenario.author);
    await runQueuedJobs(server);
  });

  it('leaves the user’s ids, email, name and text in no table', async () => {
    const { author, marker, ids } = scenario;

    const tableNames = await findTablesContaining([
      author.id,
      author.email,
      marker,
      ids.business,
      ids.listing,
    ]);

    expect(tableNames).toEqual([]);
  });

  it('deletes the image files and their variants', () => {
    const urls = Object.values(scenario.images).flatMap((url) => [url, getThumbnailUrl(url)]);

    expect(urls.filter((url) => existsSync(getMediaFilePath(config, url)))).toEqual([]);
  });

  it('answers 404 for a reported image and its variant', async () => {
    const url = scenario.images.listing;

    const responses = [await moderator.get(url), await moderator.get(getThumbnailUrl(url))];

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });

  it('releases the images that the user’s reports retained', async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM upload_attachments JOIN uploads USING (url)
       WHERE target_type = 'report' AND uploader_id = $1`,
      [scenario.viewer.id],
    );

    expect(rowCount).toBe(0);
  });

  it('leaves the other member a chat without a peer or an unread badge', async () => {
    const { body } = await scenario.viewer.get(`/conversations/${scenario.conversation.id}`);

    expect(body).toMatchObject({
      peer: null,
      unreadCount: 0,
      lastMessage: { text: 'My own words' },
    });
  });

  it('leaves a customer the request that the user had won', async () => {
    const { body } = await scenario.viewer.get('/quote-requests');

    expect(body.items).toMatchObject([{ status: 'awarded', acceptedOffer: null }]);
  });
});

describe('the purge schedule', () => {
  it.each([
    [-1, true],
    [0, false],
  ])('%i ms from purgeAt, the account exists: %s', async (offsetMs, isExpectedToExist) => {
    const user = await createTestUser(server);
    const { body } = await user.post('/me/delete-request');
    server.clock.setTime(new Date(Date.parse(body.purgeAt) + offsetMs));

    await runPeriodicJob(server, 'purge_accounts');

    expect(await hasUserRow(user)).toBe(isExpectedToExist);
  });

  it('is not postponed by a second request', async () => {
    const user = await createTestUser(server);
    const { body: expectedBody } = await user.post('/me/delete-request');
    server.clock.advanceTime({ days: 5 });
    const returningUser = await createTestUser(server, { email: user.email });

    const { body } = await returningUser.post('/me/delete-request');

    expect(body).toEqual(expectedBody);
  });

  it('skips an account whose deletion was cancelled', async () => {
    const user = await createTestUser(server);
    await user.post('/me/delete-request');
    const returningUser = await createTestUser(server, { email: user.email });
    await returningUser.delete('/me/delete-request').expect(200);
    server.clock.advanceTime({ days: 29 });

    await runPeriodicJob(server, 'purge_accounts');

    expect(await hasUserRow(user)).toBe(true);
  });
});

describe('a purge', () => {
  it('is refused for an account that has not asked for it', async () => {
    const user = await createTestUser(server);

    await moderator.post(`/users/${user.id}/purge`).expect(404);

    expect(await hasUserRow(user)).toBe(true);
  });

  it('deletes the counters that are keyed by a hash of the email', async () => {
    const listEmailKeys = async () =>
      (await pool.query(`SELECT key FROM rate_limits WHERE key ~ '[0-9a-f]{64}' ORDER BY key`))
        .rows;
    const expectedKeys = await listEmailKeys();
    const user = await createTestUser(server);
    await requestSignInCode(server, user.email);

    await purgeAsModerator(user);

    expect(await listEmailKeys()).toEqual(expectedKeys);
  });

  it('deletes a business’s stored response about the user’s quote request', async () => {
    const title = 'Unclog the attic drain';
    const { customer, owner, request } = await createQuoteScenario(server, { title });
    await owner
      .post('/conversations', { requestId: request.id, businessId: owner.businessId })
      .set('Idempotency-Key', 'question')
      .expect(201);

    await purgeAsModerator(customer);

    expect(await findTablesContaining([title])).toEqual([]);
  });

  it('deletes a conversation with its last member', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);

    await purgeAsModerator(customer);
    await purgeAsModerator(owner);

    expect(await findTablesContaining([conversationId])).toEqual([]);
  });

  it('releases the photos of another user’s claim on the user’s business', async () => {
    const { business, claimant, claim } = await createClaimScenario(server);
    const otherClaimant = await createTestUser(server);
    const photoUrl = await uploadTestImage(otherClaimant);
    await createTestClaim(otherClaimant, business.id, { photoUrls: [photoUrl] });
    await moderator.post(`/moderation/claims/${claim.id}/approve`).expect(204);

    await purgeAsModerator(claimant);

    expect((await moderator.get(photoUrl)).status).toBe(404);
  });

  it('leaves a report about the user’s community event decidable', async () => {
    const { business } = await createTestPublisher(server);
    const organiser = await createTestModerator(server);
    const event = await createTestEvent(organiser, business, {
      businessId: undefined,
      cityId: business.cityId,
      address: 'Main Square',
      imageUrl: await uploadTestImage(organiser),
    });
    const report = await createTestReport(moderator, 'event', event.id);

    await purgeAsModerator(organiser);

    expect((await moderator.post(`/reports/${report.id}/dismiss`)).status).toBe(200);
  });

  it('keeps a hide restorable without its reporter and its moderator', async () => {
    const formerModerator = await createTestModerator(server);
    const listing = await createTestListing(await createTestUser(server));
    await hideTestReport(
      formerModerator,
      await createTestReport(formerModerator, 'listing', listing.id),
    );

    await purgeAsModerator(formerModerator);

    expect(await listTargetActions(moderator, listing.id)).toMatchObject([
      { moderator: null, isRestorable: true },
    ]);
  });
});
