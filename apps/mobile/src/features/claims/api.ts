import type { Business, Claim, CreateClaimInput, OwnClaim, Page } from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchOwnClaim(api: ApiClient, businessId: string): Promise<OwnClaim> {
  return api.get(`/businesses/${businessId}/own-claim`);
}

export function createClaim(
  api: ApiClient,
  businessId: string,
  { input, idempotencyKey }: CreateRequest<CreateClaimInput>,
): Promise<Claim> {
  return api.post(`/businesses/${businessId}/claims`, input, { idempotencyKey });
}

export function withdrawClaim(api: ApiClient, claimId: string): Promise<void> {
  return api.delete(`/claims/${claimId}`);
}

export function searchBusinesses(
  api: ApiClient,
  cityId: number,
  q: string,
): Promise<Page<Business>> {
  return api.get('/businesses', { cityId, q });
}
