import { MAX_PAGE_SIZE, type Business, type Page } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchBusiness(api: ApiClient, businessId: string): Promise<Business> {
  return api.get(`/businesses/${businessId}`);
}

/** Follows the cursor to the end, because pickers need every business. */
export async function fetchMyBusinesses(api: ApiClient, cursor?: string): Promise<Business[]> {
  const page = await api.get<Page<Business>>('/me/businesses', { cursor, limit: MAX_PAGE_SIZE });
  if (!page.nextCursor) return page.items;
  return [...page.items, ...(await fetchMyBusinesses(api, page.nextCursor))];
}
