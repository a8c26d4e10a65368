import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

async function fetchCityPage(query) {
  const response = await server.guest.get('/cities', query).expect(200);
  return response.body;
}

async function searchCityLabels(q) {
  const { items } = await fetchCityPage({ q });
  return items.map((city) => `${city.name}, ${city.region}`);
}

describe('GET /cities', () => {
  it.each([
    ['chic', 'Chicago, Illinois'],
    ['SAO PAULO', 'São Paulo, São Paulo'],
    ['München', 'Munich, Bavaria'],
    ['Москва', 'Moscow, Moscow'],
    ['上海', 'Shanghai, Shanghai'],
    ['janeiro', 'Rio de Janeiro, Rio de Janeiro'],
    ['new york', 'New York City, New York'],
    ['saint louis mo', 'St. Louis, Missouri'],
    ['springfield il', 'Springfield, Illinois'],
    ['Paris, France', 'Paris, Île-de-France'],
    ['paris texas', 'Paris, Texas'],
    ['london uk', 'London, England'],
    ['york', 'York, England'],
  ])('ranks first for %j the city %s', async (q, expectedLabel) => {
    const labels = await searchCityLabels(q);

    expect(labels[0]).toBe(expectedLabel);
  });

  it('offers the parent city in place of a borough', async () => {
    const labels = await searchCityLabels('brooklyn ny');

    expect(labels).toEqual(['New York City, New York']);
  });

  it('suggests cities with businesses, and then the largest of the caller’s country', async () => {
    await createTestBusiness(await createTestUser(server), { cityId: CHICAGO_ID });

    const { items } = await fetchCityPage({ countryCode: 'DE', limit: 3 });

    expect(items.map((city) => city.name)).toEqual(['Chicago', 'Berlin', 'Hamburg']);
  });

  it.each(['', 'spring'])('continues the list for q=%j after the cursor', async (q) => {
    const expected = await fetchCityPage({ q, limit: 10 });

    const firstPage = await fetchCityPage({ q, limit: 5 });
    const secondPage = await fetchCityPage({ q, limit: 5, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual(expected.items);
  });

  it.each(['%', 'a & b', "'", ':*', '\\'])('treats %j as plain text', async (q) => {
    const response = await server.guest.get('/cities', { q });

    expect(response.status).toBe(200);
  });

  it.each([{ q: 'a\u0000' }, { cursor: 'invalid' }])('rejects %j', async (query) => {
    const response = await server.guest.get('/cities', query);

    expect(response.status).toBe(400);
  });
});
