import { REPAIRS_CATEGORY_ID } from '@townlane/dev/testing/categoryIds';
import { MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import {
  acceptTestOffer,
  buildQuoteRequestInput,
  createTestQuoteRequest,
} from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { fetchOffers, fetchRequest } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const UNKNOWN_PHOTO_URL = `/media/${'a'.repeat(32)}.jpg`;

async function createCustomerAtLimit() {
  const customer = await createTestUser(server);
  const firstRequest = await createTestQuoteRequest(customer);
  for (let index = 1; index < 10; index++) await createTestQuoteRequest(customer);
  return { customer, firstRequest };
}

describe('creating a quote request', () => {
  it('returns an open request with the submitted fields', async () => {
    const customer = await createTestUser(server);
    const input = buildQuoteRequestInput({
      district: 'Lincoln Park',
      neededBy: '2099-01-16',
      budget: 9_999_990_000,
    });

    const response = await customer.post('/quote-requests', input);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...input,
      customerId: customer.id,
      status: 'open',
      photoUrls: [],
      acceptedOfferId: null,
      offerCount: 0,
    });
  });

  it('takes the currency of its city', async () => {
    const customer = await createTestUser(server);

    const request = await createTestQuoteRequest(customer, { cityId: MONTEVIDEO_ID });

    expect(request.currency).toBe('UYU');
  });

  it('allows the city’s current date when it is already tomorrow in UTC', async () => {
    server.clock.setTime('2030-03-02T03:00:00Z');
    const customer = await createTestUser(server);

    const request = await createTestQuoteRequest(customer, { neededBy: '2030-03-01' });

    expect(request.neededBy).toBe('2030-03-01');
  });

  it.each([
    ['a short title', 'title', 'Tap'],
    ['a long description', 'description', 'x'.repeat(3001)],
    ['a parent category', 'categoryId', REPAIRS_CATEGORY_ID],
    ['an unknown city', 'cityId', 1],
    ['a past date', 'neededBy', '2020-01-01'],
    ['a date that does not exist', 'neededBy', '2099-02-30'],
    ['a negative budget', 'budget', -1],
    ['a fractional budget', 'budget', 10.5],
    ['six photos', 'photoUrls', Array(6).fill(UNKNOWN_PHOTO_URL)],
    ['a photo that the caller did not upload', 'photoUrls', [UNKNOWN_PHOTO_URL]],
  ])('rejects %s', async (_case, fieldName, value) => {
    const customer = await createTestUser(server);

    const response = await customer.post(
      '/quote-requests',
      buildQuoteRequestInput({ [fieldName]: value }),
    );

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([fieldName]);
  });

  it('requires sign-in', async () => {
    const response = await server.guest.post('/quote-requests', buildQuoteRequestInput());

    expect(response.status).toBe(401);
  });
});

describe('the limit of open requests', () => {
  it('refuses an eleventh', async () => {
    const { customer } = await createCustomerAtLimit();

    const response = await customer.post('/quote-requests', buildQuoteRequestInput());

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('open_request_limit');
  });

  it('does not count a cancelled request', async () => {
    const { customer, firstRequest } = await createCustomerAtLimit();
    await customer.post(`/quote-requests/${firstRequest.id}/cancel`);

    const response = await customer.post('/quote-requests', buildQuoteRequestInput());

    expect(response.status).toBe(201);
  });

  it('does not count an expired request', async () => {
    const { customer, firstRequest } = await createCustomerAtLimit();
    server.clock.setTime(firstRequest.expiresAt);

    const response = await customer.post('/quote-requests', buildQuoteRequestInput());

    expect(response.status).toBe(201);
  });
});

describe('expiry', () => {
  it.each([
    ['2030-03-15T11:59:59.999Z', 'open'],
    ['2030-03-15T12:00:00.000Z', 'expired'],
  ])('at %s a request from noon on March 1 is %s', async (time, expectedStatus) => {
    server.clock.setTime('2030-03-01T12:00:00Z');
    const { customer, request } = await createQuoteScenario(server);

    server.clock.setTime(time);

    expect((await fetchRequest(customer, request)).status).toBe(expectedStatus);
  });

  it('rejects the sent offers', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    server.clock.setTime(request.expiresAt);

    expect(await fetchOffers(customer, request)).toMatchObject([{ status: 'rejected' }]);
  });
});

describe('cancelling a request', () => {
  it('closes it and rejects its offers', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request);

    const response = await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(response.body.status).toBe('cancelled');
    expect(await fetchOffers(owner, request)).toMatchObject([{ status: 'rejected' }]);
  });

  it('returns the same result twice', async () => {
    const { customer, request } = await createQuoteScenario(server);
    const first = await customer.post(`/quote-requests/${request.id}/cancel`);

    const second = await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(second.body).toEqual(first.body);
  });

  it('is refused once the request is awarded', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    const response = await customer.post(`/quote-requests/${request.id}/cancel`);

    expect(response.body.error.code).toBe('request_closed');
  });

  it('is refused for anyone but the customer', async () => {
    const { owner, request } = await createQuoteScenario(server);

    const response = await owner.post(`/quote-requests/${request.id}/cancel`);

    expect(response.status).toBe(404);
  });
});

describe('listing own requests', () => {
  it('gives each its offer count and lowest price', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    await sendTestOffer(owner, request, { price: 19_000 });
    await sendTestOffer(rival, request, { price: 16_500 });

    const response = await customer.get('/quote-requests');

    expect(response.body.items).toMatchObject([{ offerCount: 2, lowestPrice: 16_500 }]);
  });

  it('names the business that won an awarded request', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    const response = await customer.get('/quote-requests');

    expect(response.body.items[0].acceptedOffer.business.name).toBe('Northside Pipe Works');
  });

  it('pages through requests that share a creation time', async () => {
    server.clock.setTime(new Date());
    const { customer } = await createCustomerAtLimit();

    const first = await customer.get('/quote-requests', { limit: 6 });
    const second = await customer.get('/quote-requests', { cursor: first.body.nextCursor });

    const all = await customer.get('/quote-requests');
    expect([...first.body.items, ...second.body.items]).toEqual(all.body.items);
  });
});
