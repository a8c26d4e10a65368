import { getDistanceMeters } from '@townlane/contract';
import { CHICAGO_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { describe, expect, it } from 'vitest';

import { fetchGeocode } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const UNUSUAL_INPUTS = [
  '%',
  'a & b',
  "'",
  ':*',
  '\\',
  '上海 1',
  '1 '.repeat(99),
  '99999999999 Main',
  '1/2 5-b',
];

const server = await setUpTestServer();

async function fetchSuggestions(cityId, q) {
  const response = await server.guest.get('/geocode/suggestions', { cityId, q }).expect(200);
  return response.body.items;
}

describe('GET /geocode', () => {
  it.each([
    'Av. 18 de Julio 841',
    '18 de julio 841 apto. 3, Montevideo',
    'Avda. 18 de Julio Nº 841 esq. Andes',
    '841 AVENIDA 18 DE JULLIO',
  ])('locates %j within 50 m', async (address) => {
    const result = await fetchGeocode(server, MONTEVIDEO_ID, address);

    expect(result.precision).toBe('address');
    expect(getDistanceMeters(result, { lat: -34.90623, lng: -56.19849 })).toBeLessThan(50);
  });

  it.each([
    ['1840 N Halsted St, Chicago, IL 60614', { lat: 41.9229, lng: -87.6487 }],
    ['3300 North Halsted Street Chicago IL 60657-1234', { lat: 41.94, lng: -87.6493 }],
  ])('uses the postcode of %j to choose the point on the street', async (address, expected) => {
    const result = await fetchGeocode(server, CHICAGO_ID, address);

    expect(result.precision).toBe('street');
    expect(getDistanceMeters(result, expected)).toBeLessThan(500);
  });

  it.each([
    ['N Halsted St', 'street'],
    ['12 Unlisted Rd, Chicago, IL 60614', 'postcode'],
    ['Chicago, IL 60614', 'postcode'],
    ['11000 S Halsted St 60628', 'postcode'],
    ['12 Unlisted Rd, Logan Square', 'district'],
    ['Lincoln Park', 'district'],
    ['12 Unlisted Rd, Chicago', 'city'],
    ['12 Unlisted Rd, 90210', 'city'],
    ['60614 Unlisted Rd', 'city'],
  ])('reports %j with %s precision', async (address, expectedPrecision) => {
    const result = await fetchGeocode(server, CHICAGO_ID, address);

    expect(result.precision).toBe(expectedPrecision);
  });

  it.each(UNUSUAL_INPUTS)('finds no house for %j', async (address) => {
    const result = await fetchGeocode(server, MONTEVIDEO_ID, address);

    expect(result.precision).not.toBe('address');
  });

  it.each([
    ['cityId', { cityId: 1, address: 'Main St' }],
    ['address', { cityId: CHICAGO_ID, address: ' ' }],
    ['address', { cityId: CHICAGO_ID, address: 'a'.repeat(201) }],
  ])('rejects an invalid %s', async (fieldName, query) => {
    const response = await server.guest.get('/geocode', query);

    expect(response.body.error.fields).toHaveProperty(fieldName);
  });
});

describe('GET /geocode/suggestions', () => {
  it.each([
    ['1840 N Hal', CHICAGO_ID, '1840 N Halsted St'],
    ['1840 north halsted stre', CHICAGO_ID, '1840 N Halsted St'],
    ['1840 N Halstead St', CHICAGO_ID, '1840 N Halsted St'],
    ['1840 N Halsted St, Chic', CHICAGO_ID, '1840 N Halsted St'],
    ['18 de j', MONTEVIDEO_ID, 'Avenida 18 de Julio'],
    ['av millan', MONTEVIDEO_ID, 'Avenida Millán'],
  ])('completes %j', async (q, cityId, expectedAddress) => {
    const [suggestion] = await fetchSuggestions(cityId, q);

    expect(suggestion.address).toBe(expectedAddress);
  });

  it('gives a suggestion the location that its address geocodes to', async () => {
    const [{ address, ...location }] = await fetchSuggestions(MONTEVIDEO_ID, 'av 18 de julio 841');

    expect(location).toEqual(await fetchGeocode(server, MONTEVIDEO_ID, address));
  });

  it.each(['', '12 Unlisted', '31 Unlisted'])('suggests nothing for %j', async (q) => {
    expect(await fetchSuggestions(CHICAGO_ID, q)).toEqual([]);
  });

  it.each(UNUSUAL_INPUTS)('treats %j as plain text', async (q) => {
    const response = await server.guest.get('/geocode/suggestions', { cityId: MONTEVIDEO_ID, q });

    expect(response.status).toBe(200);
  });
});
