import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestCampaign,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

function hideBusiness(businessId: string) {
  return server.dependencies.pool.query(
    "UPDATE businesses SET hidden_reason = 'Spam' WHERE id = $1",
    [businessId],
  );
}

describe('GET /businesses/:id', () => {
  it('carries the running campaign', async () => {
    const { owner, business } = await createTestPublisher(server);
    const { id, title, endsAt } = await createTestCampaign(owner, business);

    const response = await server.guest.get(`/businesses/${business.id}`);

    expect(response.body.campaign).toEqual({ id, title, endsAt });
  });

  it('drops a campaign at its end', async () => {
    const { owner, business } = await createTestPublisher(server);
    server.clock.setTime((await createTestCampaign(owner, business)).endsAt);

    const response = await server.guest.get(`/businesses/${business.id}`);

    expect(response.body.campaign).toBeNull();
  });

  it('answers 404 for a hidden business', async () => {
    const { business } = await createTestPublisher(server);
    await hideBusiness(business.id);

    expect((await server.guest.get(`/businesses/${business.id}`)).status).toBe(404);
  });
});

describe('GET /me/businesses', () => {
  it('tells the owner why a business is hidden', async () => {
    const { owner, business } = await createTestPublisher(server);
    await hideBusiness(business.id);

    const response = await owner.get('/me/businesses');

    expect(response.body.items).toMatchObject([{ status: 'hidden', hiddenReason: 'Spam' }]);
  });

  it('pages from the oldest to the newest', async () => {
    const { owner } = await createTestPublisher(server);
    const { id } = await createTestBusiness(owner);
    const firstPage = await owner.get('/me/businesses', { limit: 1 });

    const secondPage = await owner.get('/me/businesses', { cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ id }], nextCursor: null });
  });
});

it.each(['patch', 'delete'])('refuses another user’s %s', async (method) => {
  const { business } = await createTestPublisher(server);
  const otherUser = await createTestUser(server);

  const response = await otherUser[method](`/businesses/${business.id}`, { name: 'Taken over' });

  expect(response.status).toBe(403);
});

describe('PATCH /businesses/:id', () => {
  async function createCompleteBusiness() {
    const owner = await createTestUser(server);
    const business = await createTestBusiness(owner, {
      website: 'example.com',
      travelsToCustomers: true,
      hours: { mon: [{ open: '09:00', close: '17:00' }] },
      logoUrl: await uploadTestImage(owner),
      photoUrls: [await uploadTestImage(owner)],
    });
    return { owner, business };
  }

  it('keeps omitted fields', async () => {
    const { owner, business } = await createCompleteBusiness();

    const response = await owner.patch(`/businesses/${business.id}`, { name: 'New name' });

    expect(response.body).toEqual({ ...business, name: 'New name' });
  });

  it('clears optional fields', async () => {
    const { owner, business } = await createCompleteBusiness();
    const changes = { website: null, hours: null, logoUrl: null, photoUrls: [] };

    const response = await owner.patch(`/businesses/${business.id}`, changes);

    expect(response.body).toMatchObject(changes);
  });

  it('makes a removed logo private', async () => {
    const { owner, business } = await createCompleteBusiness();

    await owner.patch(`/businesses/${business.id}`, { logoUrl: null });

    expect((await server.guest.get(business.logoUrl)).status).toBe(404);
  });

  it('makes a new name searchable', async () => {
    const { owner, business, city } = await createTestPublisher(server);

    await owner.patch(`/businesses/${business.id}`, { name: 'Aquarius' });

    const response = await server.guest.get('/businesses', { cityId: city.id, q: 'aquarius' });
    expect(response.body.items).toMatchObject([{ id: business.id }]);
  });

  it('never undoes a hide', async () => {
    const { owner, business } = await createTestPublisher(server);
    await hideBusiness(business.id);

    const changes = { name: 'New name', status: 'active', hiddenReason: null };
    const response = await owner.patch(`/businesses/${business.id}`, changes);

    expect(response.body.status).toBe('hidden');
  });
});

describe('DELETE /businesses/:id', () => {
  it('removes the business for its owner too', async () => {
    const { owner, business } = await createTestPublisher(server);

    await owner.delete(`/businesses/${business.id}`);

    expect((await owner.get(`/businesses/${business.id}`)).status).toBe(404);
    expect((await owner.get('/me/businesses')).body.items).toEqual([]);
  });

  it('takes its live offer out of view', async () => {
    const { customer, request, owner } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    await owner.delete(`/businesses/${owner.businessId}`);

    expect((await customer.get(`/quote-requests/${request.id}/offers`)).body.items).toEqual([]);
  });

  it('leaves an accepted offer with its customer', async () => {
    const { customer, request, owner } = await createQuoteScenario(server);
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    await owner.delete(`/businesses/${owner.businessId}`);

    const response = await customer.get(`/quote-requests/${request.id}/offers`);
    expect(response.body.items).toMatchObject([{ status: 'accepted' }]);
  });
});
