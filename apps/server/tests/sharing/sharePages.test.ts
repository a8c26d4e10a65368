import { randomUUID } from 'node:crypto';

import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestCampaign,
  createTestEvent,
  createTestPeriod,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { createTestReviews } from '@townlane/dev/testing/factories/reviews';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const MARKUP = `"'></script><img src=x onerror=alert(1)><!--`;

const server = await setUpTestServer();
const { publicUrl } = server.dependencies.config;
let owner, business;
beforeEach(async () => {
  ({ owner, business } = await createTestPublisher(server));
});

const FACTORIES = {
  businesses: (text) => createTestBusiness(owner, { name: text, description: text, address: text }),
  listings: (text) => createTestListing(owner, { title: text, description: text, district: text }),
  campaigns: (text) => createTestCampaign(owner, business, { title: text, body: text }),
  events: (text) =>
    createTestEvent(owner, business, { title: text, description: text, venueName: text }),
};

async function fetchPage(resource: string, id: string) {
  const { text: html } = await server.guest.get(`/share/${resource}/${id}`).expect(200);
  const [, json] = html.match(/<script type="application\/ld\+json">(.*?)<\/script>/s);
  return { html, structuredData: JSON.parse(json) };
}

describe.each(Object.entries(FACTORIES))('a page of %s', (resource, createRecord) => {
  it('has Open Graph tags', async () => {
    const { id } = await createRecord('Spring special');

    const { html } = await fetchPage(resource, id);

    expect(html).toContain('<meta property="og:title" content="Spring special">');
    expect(html).toContain(`"og:url" content="${publicUrl}/share/${resource}/${id}"`);
  });

  it('links to the screen in the app', async () => {
    const { id } = await createRecord('Spring special');

    const { html } = await fetchPage(resource, id);

    expect(html).toContain(`href="townlane://${resource}/${id}">Open in Townlane`);
  });

  it('keeps markup as text', async () => {
    const { id } = await createRecord(MARKUP);

    const { html, structuredData } = await fetchPage(resource, id);

    expect(html).not.toMatch(/<img src=x|<!--|content=""/);
    expect(structuredData.name).toBe(MARKUP);
  });

  it('is a 404 once hidden, even for its owner', async () => {
    const { id } = await createRecord('Spring special');
    await server.dependencies.pool.query(
      `UPDATE ${resource} SET hidden_reason = 'Spam' WHERE id = $1`,
      [id],
    );

    expect((await owner.get(`/share/${resource}/${id}`)).status).toBe(404);
  });

  it('is a 404 once its owner asks for deletion', async () => {
    const { id } = await createRecord('Spring special');
    await owner.post('/me/delete-request');

    expect((await server.guest.get(`/share/${resource}/${id}`)).status).toBe(404);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'not-an-id'],
  ])('is a 404 page for %s id', async (_description, id) => {
    const response = await server.guest.get(`/share/${resource}/${id}`);

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
  });
});

describe('a business page', () => {
  it('describes the rating in schema.org terms', async () => {
    await createTestReviews(server, business.id, [4, 5]);

    const { structuredData } = await fetchPage('businesses', business.id);

    expect(structuredData.aggregateRating).toMatchObject({ ratingValue: 4.5, reviewCount: 2 });
  });

  it('leaves out the street of a business that travels to customers', async () => {
    await owner.patch(`/businesses/${business.id}`, { travelsToCustomers: true }).expect(200);

    const response = await owner.get(`/share/businesses/${business.id}`).expect(200);

    expect(response.text).not.toMatch(/Halsted|GeoCoordinates/);
  });

  it('keeps a quote in the website inside its attribute', async () => {
    const website = 'https://example.com/"onclick="alert(1)';
    await owner.patch(`/businesses/${business.id}`, { website }).expect(200);

    const { html } = await fetchPage('businesses', business.id);

    expect(html).toContain('href="https://example.com/&quot;onclick=&quot;alert(1)"');
  });
});

describe('a listing page', () => {
  it.each([
    ['USD', 19.99],
    ['JPY', 1999],
  ])('gives a price in %s in major units', async (currency, expectedPrice) => {
    const { id } = await createTestListing(owner, { price: 1999, currency });

    const { structuredData } = await fetchPage('listings', id);

    expect(structuredData.offers).toMatchObject({ price: expectedPrice, priceCurrency: currency });
  });

  it('is a 404 once the listing expires', async () => {
    const { id } = await createTestListing(owner);

    server.clock.advanceTime({ days: 61 });

    expect((await server.guest.get(`/share/listings/${id}`)).status).toBe(404);
  });
});

describe('a campaign page', () => {
  it('has an absolute preview image', async () => {
    const { id, imageUrl } = await createTestCampaign(owner, business);

    const { html } = await fetchPage('campaigns', id);

    expect(html).toContain(`"og:image" content="${publicUrl}${imageUrl}"`);
  });

  it('is a 404 before the campaign starts', async () => {
    const { id } = await createTestCampaign(owner, business, createTestPeriod(24, 48));

    expect((await server.guest.get(`/share/campaigns/${id}`)).status).toBe(404);
  });
});

describe('an event page', () => {
  it('says that the event is cancelled', async () => {
    const { id } = await createTestEvent(owner, business);
    await owner.post(`/events/${id}/cancel`);

    const { structuredData } = await fetchPage('events', id);

    expect(structuredData.eventStatus).toBe('https://schema.org/EventCancelled');
  });
});
