import { getDistanceMeters, roundCoordinates } from '@townlane/contract';
import { CHICAGO_ID, MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { buildBusinessInput, createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const owner = await createTestUser(server);

const PIN = { lat: 41.91523, lng: -87.64851 };

async function geocodeInChicago(address: string) {
  const { body } = await server.guest.get('/geocode', { cityId: CHICAGO_ID, address });
  return { lat: body.lat, lng: body.lng };
}

describe('a new business’s location', () => {
  it('is geocoded from the address without a pin', async () => {
    const address = 'Av. 18 de Julio 841';

    const business = await createTestBusiness(owner, { cityId: MONTEVIDEO_ID, address });

    expect(business.locationPrecision).toBe('address');
    expect(getDistanceMeters(business, { lat: -34.90623, lng: -56.19849 })).toBeLessThan(50);
  });

  it.each([
    ['1840 N Halsted St', 'street'],
    ['1 Zzyzx Qqq', 'city'],
  ])('for %s has the precision %s', async (address, expectedPrecision) => {
    const business = await createTestBusiness(owner, { address });

    expect(business.locationPrecision).toBe(expectedPrecision);
  });

  it('is exact at a pin that the owner placed', async () => {
    const business = await createTestBusiness(owner, PIN);

    expect(business).toMatchObject({ ...PIN, locationPrecision: 'address' });
  });

  it('stays approximate when the pin is the geocoder’s guess', async () => {
    const guess = await geocodeInChicago('1840 N Halsted St');

    const business = await createTestBusiness(owner, guess);

    expect(business.locationPrecision).toBe('street');
  });

  it('is refused over 100 km from the city', async () => {
    const response = await owner.post('/businesses', buildBusinessInput({ lat: 43, lng: -87.9 }));

    expect(response.body.error.fields.lat).toMatch(/too far from Chicago/);
  });
});

describe('an edited business’s location', () => {
  it.each([
    ['another field changes', { name: 'Northside Plumbing' }],
    ['a new address comes with the same pin', { address: '1840 N Halsted St, Suite 2', ...PIN }],
  ])('keeps the exact pin when %s', async (_description, changes) => {
    const { id } = await createTestBusiness(owner, PIN);

    const response = await owner.patch(`/businesses/${id}`, changes);

    expect(response.body).toMatchObject({ ...PIN, locationPrecision: 'address' });
  });

  it('follows a new address', async () => {
    const { id } = await createTestBusiness(owner, PIN);

    const response = await owner.patch(`/businesses/${id}`, { address: '2000 W Roscoe St' });

    expect(response.body).toMatchObject(await geocodeInChicago('2000 W Roscoe St'));
  });

  it('follows a new city', async () => {
    const city = await server.allocateCity();
    const { id } = await createTestBusiness(owner, PIN);

    const response = await owner.patch(`/businesses/${id}`, { cityId: city.id });

    expect(getDistanceMeters(response.body, city)).toBeLessThan(2);
  });
});

describe('a business that travels to customers', () => {
  const homeFields = { ...PIN, address: '12 Quillfeather Ct', travelsToCustomers: true };

  it('stores only a rounded pin', async () => {
    const business = await createTestBusiness(owner, homeFields);

    expect(business).toMatchObject({ ...roundCoordinates(PIN), locationPrecision: 'district' });
  });

  it('shows the street to its owner', async () => {
    const { id } = await createTestBusiness(owner, homeFields);

    expect((await owner.get(`/businesses/${id}`)).body.address).toBe('12 Quillfeather Ct');
  });

  it.each([
    '/businesses/:id',
    `/businesses?cityId=${CHICAGO_ID}&sort=newest`,
    `/businesses/similar?cityId=${CHICAGO_ID}&name=Odd+Jobs&lat=${PIN.lat}&lng=${PIN.lng}`,
  ])('omits the street from another user’s %s', async (path) => {
    const { id } = await createTestBusiness(owner, { ...homeFields, name: 'Odd Jobs' });
    const customer = await createTestUser(server);

    const response = await customer.get(path.replace(':id', id));

    expect(response.text).toContain(id);
    expect(response.text).not.toContain('Quillfeather');
  });

  it('can no longer be found by its street after the switch', async () => {
    const { id } = await createTestBusiness(owner, { ...homeFields, travelsToCustomers: false });

    await owner.patch(`/businesses/${id}`, { travelsToCustomers: true });

    const response = await server.guest.get('/businesses', {
      cityId: CHICAGO_ID,
      q: 'quillfeather',
    });
    expect(response.body.items).toEqual([]);
  });

  it('has its stored pin rounded at the switch', async () => {
    const { id } = await createTestBusiness(owner, PIN);

    const response = await owner.patch(`/businesses/${id}`, { travelsToCustomers: true });

    expect(response.body).toMatchObject(roundCoordinates(PIN));
  });

  it('never turns its rounded pin into an exact one', async () => {
    const { id, lat, lng } = await createTestBusiness(owner, { ...PIN, travelsToCustomers: true });

    const response = await owner.patch(`/businesses/${id}`, {
      travelsToCustomers: false,
      lat,
      lng,
    });

    expect(response.body.locationPrecision).not.toBe('address');
  });
});

describe('GET /businesses/similar', () => {
  it.each([
    ['Ben’s Café', 'bens cafe', 0, 1],
    ['Northside Pipe Works', 'Northside Pipeworks LLC', 0, 1],
    ['Spoke', 'Spoke Bike Shop', 0, 1],
    ['上海饭店', '上海饭店', 0, 1],
    ['Northside Pipe Works', 'Northside Bakery', 0, 0],
    ['Spoke', 'Spoke', 0.01, 0],
  ])('for %s and %s at %d° apart returns %i', async (existingName, name, latOffset, count) => {
    const { id: cityId, lat, lng } = await server.allocateCity();
    await createTestBusiness(owner, { cityId, name: existingName });

    const query = { cityId, name, lat: lat + latOffset, lng };
    const response = await server.guest.get('/businesses/similar', query);

    expect(response.body.items).toHaveLength(count);
  });
});
