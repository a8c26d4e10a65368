import { createReviewedBusiness, createTestReview } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { runQueuedJobs } from '../support/jobs';
import { setUpNotificationServer } from '../support/notifications';

const { server, collectNotifications } = await setUpNotificationServer();
const moderator = await createTestUser(server, { role: 'moderator' });

async function createReportedReview(reporterRole: 'owner' | 'moderator' = 'owner') {
  const scenario = await createReviewedBusiness(server);
  await runQueuedJobs(server);
  const reporter = reporterRole === 'owner' ? scenario.owner : moderator;
  const { body: report } = await reporter
    .post('/reports', { targetType: 'review', targetId: scenario.review.id, reason: 'Spam' })
    .expect(201);
  return { ...scenario, reportId: report.id };
}

function hideReview(reportId: string) {
  return moderator
    .post(`/reports/${reportId}/hide`, { reason: 'It advertises a rival.' })
    .expect(200);
}

describe('a review', () => {
  it('reaches the owner and not its author', async () => {
    const { owner, author, business } = await createReviewedBusiness(server);

    expect(await collectNotifications(owner, 'review_received')).toMatchObject([
      { title: `Dana gave ${business.name} 5 stars`, path: `/businesses/${business.id}/reviews` },
    ]);
    expect(await collectNotifications(author, 'review_received')).toEqual([]);
  });

  it('does not cross a block', async () => {
    const { owner, author } = await createReviewedBusiness(server);

    await owner.put(`/blocks/${author.id}`);

    expect(await collectNotifications(owner, 'review_received')).toEqual([]);
  });

  it('is announced again when it is deleted and reposted', async () => {
    const { owner, author, business, review } = await createReviewedBusiness(server);
    await runQueuedJobs(server);
    await owner.post('/notifications/read');

    await author.delete(`/reviews/${review.id}`);
    await createTestReview(author, business.id, { text: 'The leak came back.' });

    expect(await collectNotifications(owner, 'review_received')).toMatchObject([
      { body: 'The leak came back.', isRead: false },
    ]);
  });

  it('tells its author once about a reply that is then edited', async () => {
    const { owner, author, review } = await createReviewedBusiness(server);

    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thank you, Dana!' });
    await owner.put(`/reviews/${review.id}/reply`, { text: 'Thank you very much!' });

    expect(await collectNotifications(author, 'review_replied')).toMatchObject([
      { body: 'Thank you very much!' },
    ]);
  });
});

describe('a moderator’s decision', () => {
  it('gives the author the reason for a hide', async () => {
    const { author, reportId } = await createReportedReview();

    await hideReview(reportId);

    expect(await collectNotifications(author, 'content_hidden')).toMatchObject([
      { title: 'A moderator hid your review', body: 'It advertises a rival.' },
    ]);
  });

  it('removes the notification about the hidden content', async () => {
    const { owner, reportId } = await createReportedReview();

    await hideReview(reportId);

    expect(await collectNotifications(owner, 'review_received')).toEqual([]);
  });

  it.each([
    ['hide', 'We took down the review you reported. Thanks for telling us.'],
    ['dismiss', 'We found that the review you reported doesn’t break our rules.'],
  ])('tells only the reporter the outcome "%s"', async (decision, expectedBody) => {
    const { owner, author, reportId } = await createReportedReview();

    await moderator.post(`/reports/${reportId}/${decision}`, { reason: 'Spam' });

    expect(await collectNotifications(owner, 'report_resolved')).toMatchObject([
      { body: expectedBody },
    ]);
    expect(await collectNotifications(author, 'report_resolved')).toEqual([]);
  });

  it('does not tell a moderator about their own decision', async () => {
    const { reportId } = await createReportedReview('moderator');

    await hideReview(reportId);

    expect(await collectNotifications(moderator, 'report_resolved')).toEqual([]);
  });
});
