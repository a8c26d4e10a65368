import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BusinessStatistics, DashboardSummary } from '@townlane/contract';
import { useEffect } from 'react';

import { INLINE_ERROR_META } from '@/api';
import { useCurrentUser } from '@/auth';
import { useApi, usePreference } from '@/runtime';

import { fetchDashboardSummary, fetchStatistics, recordBusinessView } from './api';

export function useStatistics(
  businessId: string,
  days: number,
): UseQueryResult<BusinessStatistics> {
  const api = useApi();
  return useQuery({
    queryKey: ['dashboard', 'statistics', businessId, days],
    queryFn: () => fetchStatistics(api, businessId, days),
    placeholderData: keepPreviousData,
    enabled: useCurrentUser() !== null,
  });
}

export function useDashboardSummary(businessId: string): UseQueryResult<DashboardSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['dashboard', 'summary', businessId],
    queryFn: () => fetchDashboardSummary(api, businessId),
    enabled: useCurrentUser() !== null,
  });
}

/** Reports that the business's page was opened. The visitor is not told of a failure. */
export function useRecordBusinessView(businessId: string): void {
  const api = useApi();
  const installId = usePreference('installId');
  const { mutate } = useMutation({
    mutationFn: (id: string) => recordBusinessView(api, id, installId),
    meta: INLINE_ERROR_META,
  });
  useEffect(() => mutate(businessId), [businessId, mutate]);
}
