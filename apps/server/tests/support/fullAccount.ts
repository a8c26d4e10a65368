import { createTestClaim, createUnclaimedBusiness } from '@townlane/dev/testing/factories/claims';
import { randomUUID } from 'node:crypto';

import { sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { buildListingInput, createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestReport, hideTestReport } from '@townlane/dev/testing/factories/moderation';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';

import { createContentScenario } from './contentScenario';
import { runQueuedJobs } from './jobs';
import { requestSignInCode } from './signIn';

export const OPT_OUT_INPUT = { topic: 'messages', channel: 'email', isEnabled: false };

function postWithKey(user, path, body) {
  return user.post(path, body).set('Idempotency-Key', randomUUID()).expect(201);
}

async function addPrivateRecords(server, { author, city, marker }) {
  await author.patch('/me', { phone: '+1 312 555 0177' }).expect(200);
  await author.put('/me/push-token', { platform: 'ios', token: marker }).expect(204);
  await author.patch('/me/notification-settings', OPT_OUT_INPUT).expect(204);
  await author.post('/saved-searches', { cityId: city.id, q: marker }).expect(201);
  const unclaimedBusiness = await createUnclaimedBusiness(server);
  await createTestClaim(author, unclaimedBusiness.id, { proof: `${marker} proof` });
  await requestSignInCode(server, author.email);
}

/** The jobs have sent every delivery, so this adds one that is still waiting. */
async function addUnsentDelivery(server, { author }) {
  await server.dependencies.pool.query(
    `INSERT INTO notification_deliveries (user_id, type, subject_id, channel, created_at)
     SELECT user_id, type, subject_id, 'email', created_at FROM notifications WHERE user_id = $1`,
    [author.id],
  );
}

/** What the author does with the viewer's records. */
async function addAuthorActivity(server, scenario) {
  const { author, viewer, viewerBusiness, city, marker, ids, images, conversation } = scenario;
  await sendTestMessage(server, author, conversation.id, { imageUrl: images.message });
  await acceptTestOffer(viewer, ids.offer_note);

  const deletedInput = buildListingInput({ cityId: city.id, title: `${marker}removed chair` });
  const { body: deletedListing } = await postWithKey(author, '/listings', deletedInput);
  await author.delete(`/listings/${deletedListing.id}`).expect(204);

  const listing = await createTestListing(viewer, { photoUrls: [await uploadTestImage(viewer)] });
  await createTestReport(author, 'listing', listing.id, `${marker} complaint`);
  await author.put(`/favourites/listing/${listing.id}`).expect(204);
  await author.post(`/businesses/${viewerBusiness.id}/views`).expect(204);
  await author.put(`/events/${ids.event}/interest`).expect(200);
  await author.put(`/blocks/${scenario.moderator.id}`).expect(204);
}

/** What other users do with the author's records. */
async function addOthersActivity(server, { viewer, moderator, ids, conversation }) {
  await sendTestMessage(server, viewer, conversation.id, 'My own words');
  await viewer.put(`/favourites/business/${ids.business}`).expect(204);
  await viewer.put(`/favourites/listing/${ids.listing}`).expect(204);
  await postWithKey(viewer, '/conversations', { listingId: ids.listing });

  for (const [targetType, targetId] of Object.entries(ids)) {
    const report = await createTestReport(viewer, targetType, targetId);
    if (targetType === 'story') await hideTestReport(moderator, report);
    if (targetType === 'review') await moderator.post(`/reports/${report.id}/dismiss`).expect(200);
  }
}

/** A content scenario whose author has a row in every table that can refer to an account. */
export async function createFullAccount(server) {
  const scenario = await createContentScenario(server);
  await addPrivateRecords(server, scenario);
  await addAuthorActivity(server, scenario);
  await addOthersActivity(server, scenario);
  await runQueuedJobs(server);
  await addUnsentDelivery(server, scenario);
  return scenario;
}

/** The tables that have a foreign key to `users`. */
export async function listUserTables(server): Promise<string[]> {
  const { rows } = await server.dependencies.pool.query(
    `SELECT DISTINCT conrelid::regclass::text AS name
     FROM pg_constraint
     WHERE confrelid = 'users'::regclass`,
  );
  return rows.map((row) => row.name);
}
