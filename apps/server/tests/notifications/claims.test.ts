import { createClaimScenario } from '@townlane/dev/testing/factories/claims';
import {
  createTestReport,
  HIDE_REASON,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import { describe, expect, it } from 'vitest';

import { setUpNotificationServer } from '../support/notifications';

const { server, collectNotifications } = await setUpNotificationServer();

describe('the decision on a claim', () => {
  it.each([
    ['approve', 'You can now edit its profile and answer quote requests.'],
    ['reject', 'The license has lapsed.'],
  ])('reaches the claimant after "%s"', async (decision, expectedBody) => {
    const { business, claim, claimant, moderator } = await createClaimScenario(server);

    await moderator.post(`/moderation/claims/${claim.id}/${decision}`, {
      reason: 'The license has lapsed.',
    });

    expect(await collectNotifications(claimant, 'claim_decided')).toMatchObject([
      { body: expectedBody, path: `/businesses/${business.id}` },
    ]);
  });
});

it('tells the new owner of a hide whose report is older than the approval', async () => {
  const { business, claim, claimant, moderator } = await createClaimScenario(server);
  const report = await createTestReport(moderator, 'business', business.id);
  await moderator.post(`/moderation/claims/${claim.id}/approve`).expect(204);

  await hideTestReport(moderator, report);

  expect(await collectNotifications(claimant, 'content_hidden')).toMatchObject([
    { body: HIDE_REASON },
  ]);
});
