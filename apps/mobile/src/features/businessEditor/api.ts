import type {
  Business,
  CreateBusinessInput,
  Page,
  SimilarBusinessQuery,
  UpdateBusinessInput,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function createBusiness(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateBusinessInput>,
): Promise<Business> {
  return api.post('/businesses', input, { idempotencyKey });
}

export function updateBusiness(
  api: ApiClient,
  businessId: string,
  changes: UpdateBusinessInput,
): Promise<Business> {
  return api.patch(`/businesses/${businessId}`, changes);
}

export function deleteBusiness(api: ApiClient, businessId: string): Promise<void> {
  return api.delete(`/businesses/${businessId}`);
}

export function fetchSimilarBusinesses(
  api: ApiClient,
  query: SimilarBusinessQuery,
): Promise<Page<Business>> {
  return api.get('/businesses/similar', query);
}
