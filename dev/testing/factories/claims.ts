import type { Business, Claim, CreateBusinessInput, CreateClaimInput } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import type { TestBackend } from '../TestBackend';
import { createTestBusiness } from './businesses';
import { createTestUser, type TestUser } from './users';

export const CLAIM_INPUT: CreateClaimInput = {
  phone: '312 555 0177',
  proof: 'I have run it since 2015, under city license 48213.',
};

export async function createUnclaimedBusiness(
  backend: TestBackend,
  overrides: Partial<CreateBusinessInput> = {},
): Promise<Business> {
  const business = await createTestBusiness(await createTestUser(backend), overrides);
  await backend.unclaimBusiness(business.id);
  return { ...business, ownerId: null };
}

export function createTestClaim(
  claimant: ApiClient,
  businessId: string,
  overrides: Partial<CreateClaimInput> = {},
): Promise<Claim> {
  const input = { ...CLAIM_INPUT, ...overrides };
  return readSuccessBody(claimant.post(`/businesses/${businessId}/claims`, input));
}

/** An unclaimed business with one pending claim, and a moderator to decide it. */
export async function createClaimScenario(
  backend: TestBackend,
  overrides: Partial<CreateBusinessInput> = {},
): Promise<{ business: Business; claimant: TestUser; claim: Claim; moderator: TestUser }> {
  const business = await createUnclaimedBusiness(backend, overrides);
  const claimant = await createTestUser(backend, { displayName: 'Rosa Vega' });
  const moderator = await createTestUser(backend, { role: 'moderator' });
  return { business, claimant, moderator, claim: await createTestClaim(claimant, business.id) };
}
