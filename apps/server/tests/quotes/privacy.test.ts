import { getThumbnailUrl } from '@townlane/contract';
import { ELECTRICAL_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { acceptTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import {
  createQuoteScenario,
  createTestOwner,
  sendTestOffer,
} from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { fetchInbox, fetchOffers, fetchRequest, hideRow, postOffer } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('what a business can read', () => {
  it.each([
    ['category', { categoryId: ELECTRICAL_CATEGORY_ID }],
    ['city', { cityId: EVANSTON_ID }],
  ])('excludes a request of another %s', async (_case, overrides) => {
    const { city, request } = await createQuoteScenario(server);
    const outsider = await createTestOwner(server, { cityId: city.id, ...overrides });

    const responses = await Promise.all([
      outsider.get(`/quote-requests/${request.id}`),
      outsider.get(`/quote-requests/${request.id}/offers`),
      outsider.get(`/businesses/${outsider.businessId}/quote-requests/${request.id}`),
      postOffer(outsider, request),
    ]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
    expect(await fetchInbox(outsider)).toEqual([]);
  });

  it('excludes a rival’s inbox', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);
    const inboxPath = `/businesses/${rival.businessId}/quote-requests`;

    const responses = await Promise.all([
      owner.get(inboxPath),
      owner.get(`${inboxPath}/${request.id}`),
      owner.post(`${inboxPath}/${request.id}/dismiss`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  it('includes its own offer alone, without its rank', async () => {
    const { owner, rival, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request, { price: 100 });
    await sendTestOffer(rival, request, { price: 200 });

    const offers = await fetchOffers(owner, request);

    expect(offers).toEqual([{ ...offer, highlights: [] }]);
  });

  it('excludes every detail of the offer that it lost to', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);
    const winningOffer = await sendTestOffer(rival, request, { price: 987_654_321 });
    await acceptTestOffer(customer, winningOffer.id);

    const responseText = JSON.stringify([
      await fetchRequest(owner, request),
      await fetchOffers(owner, request),
      await fetchInbox(owner, 'lost'),
    ]);

    const secrets = [winningOffer.id, rival.businessId, 'Lakeview', '987654321', 'offerCount'];
    expect(secrets.filter((secret) => responseText.includes(secret))).toEqual([]);
  });

  it('includes the customer’s first name and no other personal detail', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await customer.patch('/me', { phone: '312 555 0199' });

    const views = [await fetchRequest(owner, request), ...(await fetchInbox(owner))];

    expect(views.map((view) => view.customerFirstName)).toEqual(['Dana', 'Dana']);
    expect(JSON.stringify(views)).not.toMatch(/Kim|@example\.com|555 0199/);
  });

  it('excludes a hidden request, even one that it has offered on', async () => {
    const { owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    await hideRow(server, 'quote_requests', request.id);

    expect((await owner.get(`/quote-requests/${request.id}`)).status).toBe(404);
    expect(await fetchInbox(owner, 'offered')).toEqual([]);
  });
});

describe('what a customer can read', () => {
  it.each(['', '/offers'])('excludes another customer’s /quote-requests/:id%s', async (suffix) => {
    const { request } = await createQuoteScenario(server);
    const stranger = await createTestUser(server);

    const response = await stranger.get(`/quote-requests/${request.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it('includes their hidden request, with the reason', async () => {
    const { customer, request } = await createQuoteScenario(server);

    await hideRow(server, 'quote_requests', request.id);

    expect((await fetchRequest(customer, request)).hiddenReason).toBe('Spam');
  });
});

describe('a request’s photos', () => {
  async function createPhotoScenario() {
    const { city, customer, owner, rival } = await createQuoteScenario(server);
    const outsider = await createTestOwner(server, { cityId: EVANSTON_ID });
    const url = await uploadTestImage(customer);
    const request = await createTestQuoteRequest(customer, { cityId: city.id, photoUrls: [url] });
    const offer = await sendTestOffer(owner, request);
    const viewers = { customer, owner, rival, outsider, guest: server.guest };

    async function listReaders(mediaUrl = url) {
      const readers = [];
      for (const [name, viewer] of Object.entries(viewers)) {
        if ((await viewer.get(mediaUrl)).ok) readers.push(name);
      }
      return readers;
    }
    return { ...viewers, request, offer, url, listReaders };
  }

  it('are served to the customer and the matching businesses while it is open', async () => {
    const { listReaders } = await createPhotoScenario();

    expect(await listReaders()).toEqual(['customer', 'owner', 'rival']);
  });

  it('have the same readers in list size', async () => {
    const { url, listReaders } = await createPhotoScenario();

    expect(await listReaders(getThumbnailUrl(url))).toEqual(['customer', 'owner', 'rival']);
  });

  it('are served to the customer and the winner once it is awarded', async () => {
    const { customer, rival, request, offer, listReaders } = await createPhotoScenario();
    await sendTestOffer(rival, request);

    await acceptTestOffer(customer, offer.id);

    expect(await listReaders()).toEqual(['customer', 'owner']);
  });

  it('are listed for no business but the winner once it is awarded', async () => {
    const { customer, owner, rival, request, offer, url } = await createPhotoScenario();

    await acceptTestOffer(customer, offer.id);

    expect((await fetchRequest(owner, request)).photoUrls).toEqual([url]);
    expect((await fetchRequest(rival, request)).photoUrls).toEqual([]);
  });

  it('are served to the customer alone once it is cancelled', async () => {
    const { customer, request, listReaders } = await createPhotoScenario();

    await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(await listReaders()).toEqual(['customer']);
  });

  it('are served to the customer alone once it expires', async () => {
    const { request, listReaders } = await createPhotoScenario();

    server.clock.setTime(request.expiresAt);

    expect(await listReaders()).toEqual(['customer']);
  });

  it('are served to the customer alone while it is hidden', async () => {
    const { request, listReaders } = await createPhotoScenario();

    await hideRow(server, 'quote_requests', request.id);

    expect(await listReaders()).toEqual(['customer']);
  });

  it('are not served to a blocked owner', async () => {
    const { customer, owner, listReaders } = await createPhotoScenario();

    await customer.put(`/blocks/${owner.id}`);

    expect(await listReaders()).toEqual(['customer', 'rival']);
  });
});
