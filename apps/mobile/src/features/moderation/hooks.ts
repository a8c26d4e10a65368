import {
  useMutation,
  useQuery,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ModerationSummary, Page, ReportDetail } from '@townlane/contract';

import { usePagedQuery, type ApiClient, type PagedQuery } from '@/api';
import { useCurrentUser } from '@/auth';
import { showToast } from '@/lib';
import { useApi, useRuntime } from '@/runtime';
import { useRefetchOnFocus } from '@/ui';

import { fetchReport, fetchSummary } from './api';

export function useIsModerator(): boolean {
  return useCurrentUser()?.role === 'moderator';
}

export function useModerationSummary(): ModerationSummary | undefined {
  const api = useApi();
  const query = useQuery({
    queryKey: ['moderation', 'summary'],
    queryFn: () => fetchSummary(api),
    enabled: useIsModerator(),
    staleTime: 0,
  });
  useRefetchOnFocus(query);
  return query.data;
}

/** Other moderators work on the same lists, so each is fetched whenever it is shown. */
export function useModerationList<Item>(
  listName: string,
  fetchPage: (api: ApiClient, cursor?: string) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['moderation', listName],
    fetchPage: (cursor) => fetchPage(api, cursor),
    enabled: useIsModerator(),
    staleTime: 0,
  });
}

export function useReportDetail(reportId: string): UseQueryResult<ReportDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['moderation', 'report', reportId],
    queryFn: () => fetchReport(api, reportId),
    enabled: useIsModerator(),
    // A stored copy would outlive the purge of its author.
    gcTime: 0,
  });
}

/** A decision can change any screen, and a refusal means that another moderator has made one. */
export function useModerationMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<void>,
  successMessage: string,
  meta?: MutationMeta,
): UseMutationResult<void, Error, Variables> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    meta,
    onSuccess: () => showToast('success', successMessage),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
