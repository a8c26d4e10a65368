import { randomUUID } from 'node:crypto';

import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
} from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestPublisher,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import {
  acceptTestOffer,
  createTestOffer,
  createTestQuoteRequest,
} from '@townlane/dev/testing/factories/quotes';
import { createTestReview } from '@townlane/dev/testing/factories/reviews';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeEach, describe, expect, it } from 'vitest';

import { createContext, runInTransaction } from '../../src/context';
import { transferBusiness } from '../../src/modules/claims';
import { runAdminCommand } from '../support/adminCommand';
import { listTargetActions } from '../support/moderation';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();
let previousOwner, newOwner, customer, business, path;
beforeEach(async () => {
  ({ owner: previousOwner, business } = await createTestPublisher(server));
  newOwner = await createTestUser(server);
  customer = await createTestUser(server);
  path = `/businesses/${business.id}`;
});

function runTransfer(owner = newOwner) {
  return runInTransaction(createContext(server.dependencies), (context) =>
    transferBusiness(context, business.id, owner.id),
  );
}

describe('a transfer', () => {
  it('keeps the previous owner’s chats from the new owner', async () => {
    const { id } = await createTestConversation(customer, { businessId: business.id });
    await sendTestMessage(server, customer, id, 'My gate code is 1234');

    await runTransfer();

    expect((await newOwner.get(`/conversations/${id}/messages`)).status).toBe(404);
  });

  it('stops the previous owner from chatting as the business', async () => {
    const { id } = await createTestConversation(customer, { businessId: business.id });

    await runTransfer();

    const { body } = await customer.get(`/conversations/${id}`);
    expect(body).toMatchObject({ business: null, peer: { id: previousOwner.id } });
  });

  it('updates a chat that is open', async () => {
    const { id } = await createTestConversation(customer, { businessId: business.id });
    const socket = await connectUser(server, customer);

    await runTransfer();

    expect(await socket.takeFrame('conversation.changed')).toMatchObject({ conversationId: id });
  });

  it('returns the business’s listings to their author, closed', async () => {
    const { id } = await createTestListing(previousOwner, { businessId: business.id });

    await runTransfer();

    const { body } = await previousOwner.get(`/listings/${id}`);
    expect(body).toMatchObject({ businessId: null, status: 'closed' });
  });

  it('withdraws the offers that the previous owner sent', async () => {
    const request = await createTestQuoteRequest(customer, { cityId: business.cityId });
    const offer = await createTestOffer(previousOwner, request.id, { businessId: business.id });

    await runTransfer();

    expect((await customer.post(`/offers/${offer.id}/accept`)).status).toBe(409);
  });

  it('keeps an accepted offer without the previous owner’s note', async () => {
    const request = await createTestQuoteRequest(customer, { cityId: business.cityId });
    const input = { businessId: business.id, note: 'Call my mobile, 312 555 0199.' };
    await acceptTestOffer(customer, (await createTestOffer(previousOwner, request.id, input)).id);

    await runTransfer();

    const { body } = await newOwner.get('/me/export');
    expect(body.records.offers).toMatchObject([{ status: 'accepted', note: '' }]);
  });

  it('shows the new owner a request that the previous owner dismissed', async () => {
    const { id } = await createTestQuoteRequest(customer, { cityId: business.cityId });
    await previousOwner.post(`${path}/quote-requests/${id}/dismiss`).expect(204);

    await runTransfer();

    expect((await newOwner.get(`${path}/quote-requests`)).body.items).toMatchObject([{ id }]);
  });

  it('removes the previous owner’s images', async () => {
    const logoUrl = await uploadTestImage(previousOwner);
    await previousOwner.patch(path, { logoUrl }).expect(200);

    await runTransfer();

    expect((await newOwner.get(path)).body.logoUrl).toBeNull();
    expect((await newOwner.get(logoUrl)).status).toBe(404);
  });

  it.each([
    ['campaigns', createTestCampaign],
    ['events', createTestEvent],
    ['stories', createTestStory],
  ])('removes the previous owner’s %s', async (resource, createRecord) => {
    await createRecord(previousOwner, business);

    await runTransfer();

    const { body } = await server.guest.get(`/${resource}`, { cityId: business.cityId });
    expect(body.items).toEqual([]);
  });

  it('keeps reviews without the previous owner’s replies', async () => {
    const { id } = await createTestReview(customer, business.id);
    await previousOwner.put(`/reviews/${id}/reply`, { text: 'Thank you very much!' }).expect(200);

    await runTransfer();

    expect((await server.guest.get(`/reviews/${id}`)).body).toMatchObject({ id, reply: null });
  });

  it('does not reveal the previous owner’s private street', async () => {
    await previousOwner.patch(path, { travelsToCustomers: true }).expect(200);

    await runTransfer();

    expect((await newOwner.get(path)).body.address).toBe(business.cityName);
  });

  it('restores the business of a suspended owner', async () => {
    const sql = 'UPDATE users SET suspended_at = now() WHERE id = $1';
    await server.dependencies.pool.query(sql, [previousOwner.id]);

    await runTransfer();

    expect((await server.guest.get(path)).status).toBe(200);
  });

  it('removes nothing when the owner stays the same', async () => {
    const { id } = await createTestCampaign(previousOwner, business);

    await runTransfer(previousOwner);

    expect((await server.guest.get(`/campaigns/${id}`)).status).toBe(200);
  });
});

describe('a purge after a transfer', () => {
  let moderator;
  beforeEach(async () => {
    moderator = await createTestModerator(server);
  });

  async function purgeUser(user) {
    await user.post('/me/delete-request').expect(200);
    await moderator.post(`/users/${user.id}/purge`).expect(204);
  }

  it('of the previous owner keeps a hide of the business restorable', async () => {
    await hideTestReport(moderator, await createTestReport(customer, 'business', business.id));
    await runTransfer();

    await purgeUser(previousOwner);

    expect(await listTargetActions(moderator, business.id)).toMatchObject([
      { author: null, isRestorable: true },
    ]);
  });

  it('of the new owner keeps a hide of the previous owner’s listing restorable', async () => {
    const { id } = await createTestListing(previousOwner, { businessId: business.id });
    await hideTestReport(moderator, await createTestReport(customer, 'listing', id));
    await runTransfer();

    await purgeUser(newOwner);

    expect(await listTargetActions(moderator, id)).toMatchObject([{ isRestorable: true }]);
  });
});

describe('transfer-business', () => {
  it('gives the business to the account with the email', async () => {
    await runAdminCommand(server, ['transfer-business', business.id, newOwner.email]);

    expect((await server.guest.get(path)).body).toMatchObject({
      ownerId: newOwner.id,
      isVerified: true,
    });
  });

  it('leaves the business unclaimed with --unclaim', async () => {
    await runTransfer();

    await runAdminCommand(server, ['transfer-business', business.id, '--unclaim']);

    expect((await server.guest.get(path)).body).toMatchObject({ ownerId: null, isVerified: false });
  });

  it.each([
    [['--unclaim'], 'No business has the id'],
    [['nobody@example.com'], 'No account has the email'],
    [[], 'Pass either [email] or --unclaim'],
  ])('fails for an unknown id and the arguments %j', async (args, expectedMessage) => {
    const result = await runAdminCommand(server, ['transfer-business', randomUUID(), ...args]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  });
});
