import type { BusinessMap, BusinessSearchPage, CreateBusinessInput } from '@townlane/contract';
import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import type { ServerUnderTest } from './setUpTestServer';

interface BusinessOptions extends Partial<CreateBusinessInput> {
  rating?: { average: number; count: number };
  /** Degrees north and east of the city centre. */
  offset?: [lat: number, lng: number];
}

/** An empty city with an owner, and the requests that fill and search it. */
export async function createSearchCity(server: ServerUnderTest, cityId?: number) {
  const city = await server.allocateCity();
  const scope = { cityId: cityId ?? city.id };
  const owner = await createTestUser(server);

  async function addBusiness({ rating, offset, ...input }: BusinessOptions = {}) {
    const pin = offset && { lat: city.lat + offset[0], lng: city.lng + offset[1] };
    const business = await createTestBusiness(owner, { ...scope, ...pin, ...input });
    if (rating) {
      await server.dependencies.pool.query(
        'UPDATE businesses SET rating_avg = $2, rating_count = $3 WHERE id = $1',
        [business.id, rating.average, rating.count],
      );
    }
    return business;
  }

  function fetchPage(query: object = {}) {
    return readSuccessBody<BusinessSearchPage>(
      server.guest.get('/businesses', { ...scope, ...query }),
    );
  }

  function fetchMap(query: object = {}) {
    return readSuccessBody<BusinessMap>(
      server.guest.get('/businesses/map', { ...scope, ...query }),
    );
  }

  /** Follows the cursors to the end of the list. */
  async function listNames(query: object = {}): Promise<string[]> {
    const { items, nextCursor } = await fetchPage(query);
    const laterNames = nextCursor ? await listNames({ ...query, cursor: nextCursor }) : [];
    return [...items.map((business) => business.name), ...laterNames];
  }

  return { city, owner, addBusiness, fetchPage, fetchMap, listNames };
}
