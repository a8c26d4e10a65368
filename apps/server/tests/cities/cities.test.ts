import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { describe, expect, it } from 'vitest';

import { findDistrictByName, findNearestDistrict } from '../../src/modules/cities';
import { setUpTestServer } from '../support/setUpTestServer';

const NEW_YORK_ID = 5128581;

const server = await setUpTestServer();
const { pool } = server.dependencies;

describe('GET /cities/:id', () => {
  it('returns the city with its time zone and currency', async () => {
    const response = await server.guest.get(`/cities/${CHICAGO_ID}`);

    expect(response.body).toEqual({
      id: CHICAGO_ID,
      name: 'Chicago',
      region: 'Illinois',
      countryCode: 'US',
      country: 'United States',
      timeZone: 'America/Chicago',
      currency: 'USD',
      lat: 41.85003,
      lng: -87.65005,
    });
  });

  it.each(['/cities/1', '/cities/1/districts'])('answers 404 for %s', async (path) => {
    const response = await server.guest.get(path);

    expect(response.status).toBe(404);
  });
});

describe('GET /cities/nearest', () => {
  it.each([
    ['Wrigley Field', 41.9484, -87.6553, 'Chicago'],
    ['downtown Evanston', 42.0464, -87.6816, 'Evanston'],
    ['Prospect Park', 40.6602, -73.969, 'New York City'],
    ['Camden Market', 51.5415, -0.1466, 'London'],
    ['Kadıköy', 40.9904, 29.0291, 'Istanbul'],
    ['Coyoacán', 19.35, -99.162, 'Mexico City'],
  ])('puts %s (%d, %d) in %s', async (_, lat, lng, expectedName) => {
    const response = await server.guest.get('/cities/nearest', { lat, lng });

    expect(response.body.name).toBe(expectedName);
  });

  it('falls back to the closest city when none is within 100 km', async () => {
    const response = await server.guest.get('/cities/nearest', { lat: 17, lng: -155 });

    expect(response.body.region).toBe('Hawaii');
  });

  it('rejects a latitude that is out of range', async () => {
    const response = await server.guest.get('/cities/nearest', { lat: 91, lng: 0 });

    expect(response.body.error.fields).toHaveProperty('lat');
  });
});

describe('GET /cities/:id/districts', () => {
  it('lists a borough as a district', async () => {
    const response = await server.guest.get(`/cities/${NEW_YORK_ID}/districts`, { q: 'brook' });

    expect(response.body.items[0]).toEqual({ name: 'Brooklyn', lat: 40.6501, lng: -73.94958 });
  });

  it('matches a later word of the name', async () => {
    const response = await server.guest.get(`/cities/${CHICAGO_ID}/districts`, { q: 'SQUA' });

    expect(response.body.items.map(({ name }) => name)).toContain('Logan Square');
  });

  it('continues after the cursor', async () => {
    const path = `/cities/${CHICAGO_ID}/districts`;
    const expected = await server.guest.get(path, { limit: 6 });
    const firstPage = await server.guest.get(path, { limit: 3 });

    const secondPage = await server.guest.get(path, {
      limit: 3,
      cursor: firstPage.body.nextCursor,
    });

    expect(secondPage.body.items).toEqual(expected.body.items.slice(3));
  });
});

describe('district lookup', () => {
  it('ignores case and punctuation in a name', async () => {
    const district = await findDistrictByName(pool, CHICAGO_ID, ' lincoln-PARK ');

    expect(district.name).toBe('Lincoln Park');
  });

  it('finds the district of a point', async () => {
    const district = await findNearestDistrict(pool, CHICAGO_ID, { lat: 41.9215, lng: -87.648 });

    expect(district.name).toBe('Lincoln Park');
  });

  it('finds no district for a point far from all of them', async () => {
    const district = await findNearestDistrict(pool, CHICAGO_ID, { lat: 41.95, lng: -87.3 });

    expect(district).toBeNull();
  });
});
