import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  CLAIM_INPUT,
  createClaimScenario,
  createTestClaim,
} from '@townlane/dev/testing/factories/claims';
import { createTestReview, createTestReviews } from '@townlane/dev/testing/factories/reviews';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const REASON = 'We could not reach you.';

const server = await setUpTestServer();
let business, claimant, claim, moderator, otherUser;
beforeEach(async () => {
  ({ business, claimant, claim, moderator } = await createClaimScenario(server));
  otherUser = await createTestUser(server);
});

const approveClaim = ({ id }) => moderator.post(`/moderation/claims/${id}/approve`);
const rejectClaim = ({ id }) =>
  moderator.post(`/moderation/claims/${id}/reject`, { reason: REASON });
const fetchBusiness = async () => (await server.guest.get(`/businesses/${business.id}`)).body;
const fetchOwnClaim = async (user) =>
  (await user.get(`/businesses/${business.id}/own-claim`)).body.claim;

async function listQueuedClaims() {
  const { body } = await moderator.get('/moderation/claims', { limit: 50 }).expect(200);
  return body.items.filter((item) => item.businessId === business.id);
}

describe('sending a claim', () => {
  it('puts it in the moderation queue', async () => {
    expect(await listQueuedClaims()).toMatchObject([
      {
        phone: '+13125550177',
        proof: CLAIM_INPUT.proof,
        claimant: { id: claimant.id },
        competingClaimCount: 0,
      },
    ]);
  });

  it('refuses a second pending claim by the same user', async () => {
    const response = await claimant.post(`/businesses/${business.id}/claims`, CLAIM_INPUT);

    expect(response.body.error.code).toBe('claim_exists');
  });

  it('refuses a business that has an owner', async () => {
    const { id } = await createTestBusiness(otherUser);

    const response = await claimant.post(`/businesses/${id}/claims`, CLAIM_INPUT);

    expect(response.body.error.code).toBe('business_claimed');
  });

  it.each([
    ['phone', '555'],
    ['proof', 'Mine'],
  ])('refuses an incomplete %s', async (field, value) => {
    const response = await otherUser.post(`/businesses/${business.id}/claims`, {
      ...CLAIM_INPUT,
      [field]: value,
    });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  it('shows its documents to moderators and to no other user', async () => {
    const url = await uploadTestImage(otherUser);
    await createTestClaim(otherUser, business.id, { photoUrls: [url] });

    const responses = await Promise.all(
      [moderator, claimant, server.guest].map((user) => user.get(url)),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 404, 404]);
  });
});

describe('withdrawing a claim', () => {
  it('removes it from the queue', async () => {
    await claimant.delete(`/claims/${claim.id}`).expect(204);

    expect(await listQueuedClaims()).toEqual([]);
  });

  it('is refused for another user', async () => {
    expect((await otherUser.delete(`/claims/${claim.id}`)).status).toBe(404);
  });
});

describe('approving a claim', () => {
  it('gives ownership and the verified mark', async () => {
    await approveClaim(claim).expect(204);

    expect(await fetchBusiness()).toMatchObject({ ownerId: claimant.id, isVerified: true });
  });

  it('rejects the competing claims', async () => {
    await createTestClaim(otherUser, business.id);

    await approveClaim(claim);

    expect((await fetchOwnClaim(otherUser)).status).toBe('rejected');
  });

  it('gives one owner when two approvals are concurrent', async () => {
    const otherClaim = await createTestClaim(otherUser, business.id);

    const responses = await Promise.all([claim, otherClaim].map(approveClaim));

    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([204, 409]);
    expect((await fetchBusiness()).ownerId).toBe([claimant, otherUser][statuses.indexOf(204)].id);
  });

  it('leaves no pending claim when one arrives concurrently', async () => {
    await Promise.all([
      approveClaim(claim),
      otherUser.post(`/businesses/${business.id}/claims`, CLAIM_INPUT),
    ]);

    expect(await listQueuedClaims()).toEqual([]);
  });

  it('removes the new owner’s review from the rating', async () => {
    await createTestReview(claimant, business.id, { stars: 5 });
    await createTestReviews(server, business.id, [2]);

    await approveClaim(claim);

    expect(await fetchBusiness()).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it('is logged once when it is repeated', async () => {
    await approveClaim(claim).expect(204);
    await approveClaim(claim).expect(204);

    const { body } = await moderator.get('/moderation/actions');

    expect(body.items.filter((action) => action.targetId === business.id)).toMatchObject([
      { type: 'approve_claim', moderator: { id: moderator.id }, author: { id: claimant.id } },
    ]);
  });

  it('is refused for a moderator’s own claim', async () => {
    const response = await approveClaim(await createTestClaim(moderator, business.id));

    expect(response.body.error.code).toBe('own_claim');
  });

  it('is refused once the claimant has asked for deletion', async () => {
    await claimant.post('/me/delete-request');

    expect((await approveClaim(claim)).status).toBe(404);
  });
});

describe('rejecting a claim', () => {
  it('gives the claimant the reason', async () => {
    await rejectClaim(claim).expect(204);

    expect(await fetchOwnClaim(claimant)).toMatchObject({
      status: 'rejected',
      rejectionReason: REASON,
    });
  });

  it('allows a new claim', async () => {
    await rejectClaim(claim);

    const { id } = await createTestClaim(claimant, business.id);

    expect(await fetchOwnClaim(claimant)).toMatchObject({ id, status: 'pending' });
  });

  it('is refused after an approval', async () => {
    await approveClaim(claim);

    expect((await rejectClaim(claim)).body.error.code).toBe('claim_decided');
  });
});
