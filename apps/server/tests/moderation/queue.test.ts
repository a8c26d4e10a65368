import { moderationActionSchema, reportDetailSchema, reportGroupSchema } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  HIDE_REASON,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import { createTestReviews } from '@townlane/dev/testing/factories/reviews';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import {
  listAllItems,
  listQueueEntries,
  listTargetActions,
  restoreTarget,
} from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();
const moderator = await createTestModerator(server);

async function createReportedListing() {
  const seller = await createTestUser(server);
  const photoUrl = await uploadTestImage(seller);
  const listing = await createTestListing(seller, { photoUrls: [photoUrl] });
  const report = await createTestReport(await createTestUser(server), 'listing', listing.id);
  return { seller, listing, photoUrl, report };
}

describe('the queue', () => {
  it('groups the reports about one target', async () => {
    const { listing } = await createReportedListing();
    for (const reason of ['Scam', 'Scam']) {
      await createTestReport(await createTestUser(server), 'listing', listing.id, reason);
    }

    const entries = await listQueueEntries(moderator, listing.id);

    expect(entries.map((entry) => reportGroupSchema.parse(entry))).toMatchObject([
      {
        reportCount: 3,
        reasons: [
          { reason: 'Scam', count: 2 },
          { reason: 'Spam', count: 1 },
        ],
      },
    ]);
  });

  it('lists each target once across pages', async () => {
    server.clock.setTime(new Date());
    await Promise.all([1, 2, 3].map(createReportedListing));

    const entries = await listAllItems(moderator, '/reports', 2);

    expect(entries).toEqual(await listAllItems(moderator, '/reports'));
  });

  it('counts the reported targets', async () => {
    await createReportedListing();

    const { body } = await moderator.get('/moderation/summary');

    expect(body.reportedTargetCount).toBe((await listAllItems(moderator, '/reports')).length);
  });

  it('keeps the reported version after an edit', async () => {
    const { seller, listing, report } = await createReportedListing();
    await seller.patch(`/listings/${listing.id}`, { title: 'Harmless title' }).expect(200);

    const { body } = await moderator.get(`/reports/${report.id}`);

    expect(reportDetailSchema.parse(body)).toMatchObject({
      snapshot: { title: listing.title },
      currentSnapshot: { title: 'Harmless title' },
      isEdited: true,
    });
  });

  it('serves the photo of deleted content to moderators alone', async () => {
    const { seller, listing, photoUrl } = await createReportedListing();

    await seller.delete(`/listings/${listing.id}`).expect(204);

    expect((await moderator.get(photoUrl)).status).toBe(200);
    expect((await (await createTestUser(server)).get(photoUrl)).status).toBe(404);
  });

  it('shows a reported message without the rest of its chat', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    await sendTestMessage(server, owner, conversationId, 'A private line');
    const message = await sendTestMessage(server, owner, conversationId, 'A rude line');
    const report = await createTestReport(customer, 'message', message.id);

    const { body, text } = await moderator.get(`/reports/${report.id}`);

    expect(body.snapshot.text).toBe('A rude line');
    expect(text).not.toMatch(new RegExp(`private line|${conversationId}|${owner.email}`));
  });

  it('leaves out the street of a business that travels to customers', async () => {
    const business = await createTestBusiness(await createTestUser(server), {
      travelsToCustomers: true,
    });
    const report = await createTestReport(moderator, 'business', business.id);

    const { text } = await moderator.get(`/reports/${report.id}`).expect(200);

    expect(text).not.toContain('Halsted');
  });
});

describe('a decision', () => {
  it.each(['hide', 'dismiss'])('to %s resolves all reports about the target', async (decision) => {
    const { listing } = await createReportedListing();
    const laterReport = await createTestReport(moderator, 'listing', listing.id);

    await moderator.post(`/reports/${laterReport.id}/${decision}`, { reason: 'Spam' }).expect(200);

    expect(await listQueueEntries(moderator, listing.id)).toEqual([]);
  });

  it('to dismiss leaves the content visible', async () => {
    const { listing, report } = await createReportedListing();

    await moderator.post(`/reports/${report.id}/dismiss`).expect(200);

    expect((await server.guest.get(`/listings/${listing.id}`)).status).toBe(200);
  });

  it('to hide needs a reason', async () => {
    const { report } = await createReportedListing();

    const { body } = await moderator.post(`/reports/${report.id}/hide`).expect(400);

    expect(body.error.fields).toHaveProperty('reason');
  });

  it('is made once when two moderators decide concurrently', async () => {
    const { report } = await createReportedListing();

    const responses = await Promise.all([
      moderator.post(`/reports/${report.id}/hide`, { reason: 'Spam' }),
      moderator.post(`/reports/${report.id}/dismiss`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('to hide a message tells its open chats', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const message = await sendTestMessage(server, owner, conversationId, 'A rude line');
    const socket = await connectUser(server, customer);

    await hideTestReport(moderator, await createTestReport(customer, 'message', message.id));

    expect(await socket.takeFrame('conversation.changed')).toMatchObject({ conversationId });
  });
});

describe('the rating of reviews 5, 5 and 1', () => {
  async function hideOneStarReview() {
    const business = await createTestBusiness(await createTestUser(server));
    const [, , review] = await createTestReviews(server, business.id, [5, 5, 1]);
    await hideTestReport(moderator, await createTestReport(moderator, 'review', review.id));
    return review;
  }

  it('is 5.0 from 2 once the 1 is hidden', async () => {
    const review = await hideOneStarReview();

    const { body } = await server.guest.get(`/businesses/${review.businessId}`);

    expect(body).toMatchObject({ ratingAvg: 5, ratingCount: 2 });
  });

  it('is 3.7 from 3 once it is restored', async () => {
    const review = await hideOneStarReview();

    await restoreTarget(moderator, review.id);

    const { body } = await server.guest.get(`/businesses/${review.businessId}`);
    expect(body).toMatchObject({ ratingAvg: 3.7, ratingCount: 3 });
  });
});

describe('the history', () => {
  it('records who hid what, and why', async () => {
    const { seller, listing, report } = await createReportedListing();

    await hideTestReport(moderator, report);

    const [action] = await listTargetActions(moderator, listing.id);
    expect(moderationActionSchema.parse(action)).toMatchObject({
      type: 'hide',
      moderator: { id: moderator.id },
      author: { id: seller.id },
      snapshot: { title: listing.title },
      reason: HIDE_REASON,
    });
  });

  it('does not let an undone entry undo a later hide', async () => {
    const { listing, report } = await createReportedListing();
    await hideTestReport(moderator, report);
    const [firstHide] = await listTargetActions(moderator, listing.id);
    await restoreTarget(moderator, listing.id);
    await hideTestReport(moderator, await createTestReport(moderator, 'listing', listing.id));

    const { body } = await moderator.post(`/moderation/actions/${firstHide.id}/restore`);

    expect(body.error.code).toBe('not_restorable');
  });

  it('does not offer to restore deleted content', async () => {
    const { seller, listing, report } = await createReportedListing();
    await hideTestReport(moderator, report);

    await seller.delete(`/listings/${listing.id}`).expect(204);

    expect(await listTargetActions(moderator, listing.id)).toMatchObject([{ isRestorable: false }]);
  });
});
