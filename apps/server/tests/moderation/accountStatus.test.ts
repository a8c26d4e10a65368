import { moderatedAccountSchema } from '@townlane/contract';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  HIDE_REASON,
  hideTestReport,
  suspendTestUser,
} from '@townlane/dev/testing/factories/moderation';
import { createTestEvent } from '@townlane/dev/testing/factories/promotions';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createTestReview } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { runAdminCommand } from '../support/adminCommand';
import { listAllItems, restoreTarget } from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';
import { signInUser } from '../support/signIn';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();
const moderator = await createTestModerator(server);

const suspendUser = (user) => suspendTestUser(moderator, user.id);
const reinstateUser = (user) => moderator.post(`/users/${user.id}/reinstate`).expect(204);
const requestDeletion = (user) => user.post('/me/delete-request').expect(200);

async function cancelDeletion({ email }) {
  const user = await createTestUser(server, { email });
  await user.delete('/me/delete-request').expect(200);
}

async function createSeller() {
  const seller = await createTestUser(server);
  const listing = await createTestListing(seller);
  const isListingVisible = async () => (await server.guest.get(`/listings/${listing.id}`)).ok;
  return { seller, listing, isListingVisible };
}

/** A customer who has hired and reviewed a business, and is interested in its event. */
async function createCountedCustomer() {
  const { customer, owner, request } = await createQuoteScenario(server);
  await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);
  await createTestReview(customer, owner.businessId);
  const event = await createTestEvent(owner, { id: owner.businessId });
  await customer.put(`/events/${event.id}/interest`).expect(200);

  async function getCounts() {
    const { ratingCount, hireCount } = (await owner.get(`/businesses/${owner.businessId}`)).body;
    const { interestedCount } = (await owner.get(`/events/${event.id}`)).body;
    return { ratingCount, hireCount, interestedCount };
  }
  return { customer, getCounts };
}

describe.each([
  ['a suspension', suspendUser, reinstateUser, '/moderation/suspensions'],
  ['a deletion request', requestDeletion, cancelDeletion, '/moderation/deletion-requests'],
])('%s', (_name, deactivateUser, reactivateUser, listPath) => {
  it('ends the sessions of other devices', async () => {
    const user = await createTestUser(server);
    const otherDevice = await createTestUser(server, { email: user.email });

    await deactivateUser(user);

    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('closes the user’s sockets', async () => {
    const user = await createTestUser(server);
    const { webSocket } = await connectUser(server, user);

    await deactivateUser(user);

    await expect.poll(() => webSocket.readyState).toBe(webSocket.CLOSED);
  });

  it('removes the user from ratings, hires and interested counts', async () => {
    const { customer, getCounts } = await createCountedCustomer();

    await deactivateUser(customer);

    expect(await getCounts()).toEqual({ ratingCount: 0, hireCount: 0, interestedCount: 0 });
  });

  it('counts the user again once undone', async () => {
    const { customer, getCounts } = await createCountedCustomer();
    await deactivateUser(customer);

    await reactivateUser(customer);

    expect(await getCounts()).toEqual({ ratingCount: 1, hireCount: 1, interestedCount: 1 });
  });

  it('brings the content back once undone', async () => {
    const { seller, isListingVisible } = await createSeller();
    await deactivateUser(seller);

    await reactivateUser(seller);

    expect(await isListingVisible()).toBe(true);
  });

  it('leaves a moderator’s hide in place once undone', async () => {
    const { seller, listing, isListingVisible } = await createSeller();
    await hideTestReport(moderator, await createTestReport(moderator, 'listing', listing.id));
    await deactivateUser(seller);

    await reactivateUser(seller);

    expect(await isListingVisible()).toBe(false);
  });

  it('keeps restored content from view', async () => {
    const { seller, listing, isListingVisible } = await createSeller();
    await hideTestReport(moderator, await createTestReport(moderator, 'listing', listing.id));
    await deactivateUser(seller);

    await restoreTarget(moderator, listing.id);

    expect(await isListingVisible()).toBe(false);
  });

  it('is listed for moderators without private fields', async () => {
    const user = await createTestUser(server);

    await deactivateUser(user);

    const accounts = await listAllItems(moderator, listPath, 3);
    expect(accounts.map((account) => moderatedAccountSchema.strict().parse(account).id)).toContain(
      user.id,
    );
  });
});

describe.each([
  ['a suspension', suspendUser, reinstateUser, 'open', 1],
  ['a deletion request', requestDeletion, cancelDeletion, 'cancelled', 0],
])('once %s is undone', (_name, deactivateUser, reactivateUser, expectedStatus, expectedCount) => {
  it(`the user’s request is ${expectedStatus}`, async () => {
    const { customer, request } = await createQuoteScenario(server);
    await deactivateUser(customer);

    await reactivateUser(customer);

    const returningUser = await createTestUser(server, { email: customer.email });
    const { body } = await returningUser.get(`/quote-requests/${request.id}`);
    expect(body.status).toBe(expectedStatus);
  });

  it(`a customer sees ${expectedCount} of the user’s offers`, async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);
    await deactivateUser(owner);

    await reactivateUser(owner);

    const { body } = await customer.get(`/quote-requests/${request.id}/offers`);
    expect(body.items).toHaveLength(expectedCount);
  });
});

describe('suspension', () => {
  it('keeps a customer from accepting the user’s offer', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    await suspendUser(owner);

    const response = await customer.post(`/offers/${offer.id}/accept`);

    expect(response.clientError).toBe(true);
  });

  it('refuses sign-in with the reason', async () => {
    const user = await createTestUser(server);
    await suspendUser(user);

    const { body } = await signInUser(server, user.email);

    expect(body.error).toEqual({
      code: 'account_suspended',
      message: expect.stringContaining(HIDE_REASON),
    });
  });

  it('follows from hiding a reported user', async () => {
    const { seller, isListingVisible } = await createSeller();

    await hideTestReport(moderator, await createTestReport(moderator, 'user', seller.id));

    expect(await isListingVisible()).toBe(false);
  });

  it('is refused for a moderator', async () => {
    const { body } = await moderator.post(`/users/${moderator.id}/suspend`, { reason: 'Spam' });

    expect(body.error.code).toBe('moderator_account');
  });

  it('leaves a deletion request in place when it ends', async () => {
    const { seller, isListingVisible } = await createSeller();
    await requestDeletion(seller);
    await suspendUser(seller);

    await restoreTarget(moderator, seller.id);

    expect(await isListingVisible()).toBe(false);
  });
});

describe('the role commands', () => {
  it.each([
    ['grant-moderator', 'user', 200],
    ['revoke-moderator', 'moderator', 403],
  ])('%s changes the access of an open session', async (command, role, expectedStatus) => {
    const user = await createTestUser(server, { role });

    await runAdminCommand(server, [command, ` ${user.email.toUpperCase()}`]);

    expect((await user.get('/reports')).status).toBe(expectedStatus);
  });

  it('name an email that has no account', async () => {
    const result = await runAdminCommand(server, ['grant-moderator', 'nobody@example.com']);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('"nobody@example.com"'),
    });
  });
});
