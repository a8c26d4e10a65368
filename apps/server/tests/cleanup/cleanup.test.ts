import { existsSync } from 'node:fs';

import { getThumbnailUrl } from '@townlane/contract';
import { buildListingInput, createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestReport } from '@townlane/dev/testing/factories/moderation';
import { createTestPublisher, createTestStory } from '@townlane/dev/testing/factories/promotions';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { withTransaction } from '../../src/db/transaction';
import { BATCH_SIZE } from '../../src/modules/cleanup/queries';
import { getMediaFilePath, insertAttachments } from '../../src/modules/uploads';
import { runPeriodicJob, runQueuedJobs } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';
import { requestSignInCode } from '../support/signIn';

const server = await setUpTestServer();
const { pool, config } = server.dependencies;

async function countRows(fromSql: string) {
  return (await pool.query(`SELECT FROM ${fromSql}`)).rowCount;
}

function countFiles(url: string) {
  return [url, getThumbnailUrl(url)].filter((variant) =>
    existsSync(getMediaFilePath(config, variant)),
  ).length;
}

async function runUploadCleanup(afterDays: number) {
  server.clock.advanceTime({ days: afterDays });
  await runPeriodicJob(server, 'delete_expired_stories');
  await runPeriodicJob(server, 'delete_unused_uploads');
  await runQueuedJobs(server);
}

describe.each([
  ['sign_in_codes', { minutes: 11 }],
  ['socket_tokens', { minutes: 2 }],
  ['rate_limits', { hours: 25 }],
  ['idempotency_keys', { days: 8 }],
  ['sessions', { days: 91 }],
])('the rows of %s', (table, lifetime) => {
  async function createRows() {
    const user = await createTestUser(server);
    await requestSignInCode(server, user.email);
    await user.post('/auth/socket-token').expect(200);
    await user.post('/listings', buildListingInput()).set('Idempotency-Key', 'key').expect(201);
  }

  it('stay while they are valid', async () => {
    await createRows();

    await runPeriodicJob(server, 'delete_expired_rows');

    expect(await countRows(table)).toBeGreaterThan(0);
  });

  it('are deleted once expired', async () => {
    await createRows();
    server.clock.advanceTime(lifetime);

    await runPeriodicJob(server, 'delete_expired_rows');

    expect(await countRows(table)).toBe(0);
  });
});

it('deletes more expired rows than one batch holds', async () => {
  await pool.query(
    `INSERT INTO rate_limits SELECT 'old:' || number, 1, 0 FROM generate_series(0, $1) AS number`,
    [BATCH_SIZE * 2],
  );

  await runPeriodicJob(server, 'delete_expired_rows');

  expect(await countRows('rate_limits WHERE expire = 0')).toBe(0);
});

describe('an upload', () => {
  it.each([
    [29, 2],
    [31, 0],
  ])('that nothing shows has, after %i days, %i files', async (days, expectedCount) => {
    const url = await uploadTestImage(await createTestUser(server));

    await runUploadCleanup(days);

    expect(countFiles(url)).toBe(expectedCount);
  });

  it('stays while a saved draft shows it', async () => {
    const user = await createTestUser(server);
    const url = await uploadTestImage(user);
    await createTestListing(user, { status: 'draft', photoUrls: [url] });

    await runUploadCleanup(365);

    expect(countFiles(url)).toBe(2);
  });

  it('goes with its expired story', async () => {
    const { owner, business } = await createTestPublisher(server);
    const story = await createTestStory(owner, business);

    await runUploadCleanup(31);

    expect(countFiles(story.mediaUrl)).toBe(0);
  });

  it('outlives its story as the evidence of a report', async () => {
    const { owner, business } = await createTestPublisher(server);
    const story = await createTestStory(owner, business);
    await createTestReport(await createTestUser(server), 'story', story.id);

    await runUploadCleanup(31);

    expect(countFiles(story.mediaUrl)).toBe(2);
  });

  it('stays when an uncommitted transaction is attaching it', async () => {
    const user = await createTestUser(server);
    const url = await uploadTestImage(user);

    await withTransaction(pool, async (db) => {
      await insertAttachments(db, { type: 'user', id: user.id }, [url]);
      await runUploadCleanup(31);
    });

    expect((await server.guest.get(url)).status).toBe(200);
  });

  it('is found beyond the first batch', async () => {
    const user = await createTestUser(server);
    await pool.query(
      `INSERT INTO uploads (url, uploader_id, created_at)
       SELECT '/media/' || md5(number::text) || '.jpg', $1, 'epoch'
       FROM generate_series(0, $2) AS number`,
      [user.id, BATCH_SIZE],
    );

    await runPeriodicJob(server, 'delete_unused_uploads');

    expect(await countRows(`uploads WHERE created_at = 'epoch'`)).toBe(0);
  });
});
