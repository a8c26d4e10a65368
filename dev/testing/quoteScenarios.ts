import type {
  City,
  CreateBusinessInput,
  CreateOfferInput,
  CreateQuoteRequestInput,
  CustomerQuoteRequest,
  Offer,
} from '@townlane/contract';

import { createTestBusiness } from './factories/businesses';
import { createTestOffer, createTestQuoteRequest } from './factories/quotes';
import { createTestUser, type TestUser } from './factories/users';
import type { TestBackend } from './TestBackend';

/** A user who owns one business. */
export interface TestOwner extends TestUser {
  businessId: string;
}

export interface QuoteScenario {
  city: City;
  customer: TestUser;
  request: CustomerQuoteRequest;
  owner: TestOwner;
  rival: TestOwner;
}

export async function createTestOwner(
  backend: TestBackend,
  overrides: Partial<CreateBusinessInput>,
): Promise<TestOwner> {
  const user = await createTestUser(backend);
  const business = await createTestBusiness(user, overrides);
  return { ...user, businessId: business.id };
}

export function sendTestOffer(
  owner: TestOwner,
  request: { id: string },
  overrides: Partial<CreateOfferInput> = {},
): Promise<Offer> {
  return createTestOffer(owner, request.id, { businessId: owner.businessId, ...overrides });
}

/** Dana Kim's open request, in a city of its own with two matching businesses and no offers. */
export async function createQuoteScenario(
  backend: TestBackend,
  overrides: Partial<CreateQuoteRequestInput> = {},
): Promise<QuoteScenario> {
  const city = await backend.allocateCity();
  const customer = await createTestUser(backend, { displayName: 'Dana Kim' });
  const owner = await createTestOwner(backend, { cityId: city.id, name: 'Northside Pipe Works' });
  const rival = await createTestOwner(backend, { cityId: city.id, name: 'Lakeview Drain Co.' });
  const request = await createTestQuoteRequest(customer, { cityId: city.id, ...overrides });
  return { city, customer, request, owner, rival };
}
