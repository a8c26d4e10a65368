import type { Business, Page } from '@townlane/contract';
import { createApiClient, readSuccessBody } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

export async function findDemoBusinessId(backend: RemoteBackend, name: string) {
  const { items } = await readSuccessBody<Page<Business>>(
    createApiClient(backend.apiUrl).get('/businesses', { cityId: CHICAGO_ID, q: name }),
  );
  const business = items.find((item) => item.name === name);
  if (!business) throw new Error(`No demo business has the name "${name}"`);
  return business.id;
}
