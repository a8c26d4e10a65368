import { createClaimScenario } from '@townlane/dev/testing/factories/claims';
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
