import { roundCoordinates } from '@townlane/contract';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestEvent } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

const HOME_PIN = { lat: 41.91501, lng: -87.64861 };

async function createHomeBusiness() {
  const owner = await createTestUser(server);
  const business = await createTestBusiness(owner, { address: '1840 N Halsted St', ...HOME_PIN });
  return { owner, business };
}

describe('ticking “I travel to customers” later', () => {
  it('removes the street and the exact point from an event on the premises', async () => {
    const { owner, business } = await createHomeBusiness();
    const event = await createTestEvent(owner, business);

    await owner.patch(`/businesses/${business.id}`, { travelsToCustomers: true });

    const response = await server.guest.get(`/events/${event.id}`);
    expect(response.text).not.toContain('Halsted');
    expect(response.body).toMatchObject(roundCoordinates(HOME_PIN));
  });

  it('keeps the address of an event at another venue', async () => {
    const { owner, business } = await createHomeBusiness();
    const event = await createTestEvent(owner, business, { address: '400 S State St' });

    await owner.patch(`/businesses/${business.id}`, { travelsToCustomers: true });

    expect((await server.guest.get(`/events/${event.id}`)).body.address).toBe('400 S State St');
  });

  it('rounds the pin of a listing in the business’s name', async () => {
    const { owner, business } = await createHomeBusiness();
    const listing = await createTestListing(owner, { businessId: business.id, ...HOME_PIN });

    await owner.patch(`/businesses/${business.id}`, { travelsToCustomers: true });

    const response = await server.guest.get(`/listings/${listing.id}`);
    expect(response.body).toMatchObject(roundCoordinates(HOME_PIN));
  });
});
