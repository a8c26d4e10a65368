import type { BusinessStatistics, DashboardSummary } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchStatistics(
  api: ApiClient,
  businessId: string,
  days: number,
): Promise<BusinessStatistics> {
  return api.get(`/businesses/${businessId}/statistics`, { days });
}

export function fetchDashboardSummary(
  api: ApiClient,
  businessId: string,
): Promise<DashboardSummary> {
  return api.get(`/businesses/${businessId}/dashboard`);
}

export function recordBusinessView(
  api: ApiClient,
  businessId: string,
  installId: string,
): Promise<void> {
  return api.post(`/businesses/${businessId}/views`, { installId });
}
