import type {
  CreateWatchedTermInput,
  ModeratedAccount,
  ModerationAction,
  ModerationSummary,
  Page,
  QueuedClaim,
  ReportDetail,
  ReportGroup,
  WatchedTerm,
} from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

interface Sanction {
  id: string;
  reason: string;
}

export function fetchSummary(api: ApiClient): Promise<ModerationSummary> {
  return api.get('/moderation/summary');
}

export function fetchQueue(api: ApiClient, cursor?: string): Promise<Page<ReportGroup>> {
  return api.get('/reports', { cursor });
}

export function fetchReport(api: ApiClient, reportId: string): Promise<ReportDetail> {
  return api.get(`/reports/${reportId}`);
}

export function hideContent(api: ApiClient, { id, reason }: Sanction): Promise<void> {
  return api.post(`/reports/${id}/hide`, { reason });
}

export function dismissReport(api: ApiClient, reportId: string): Promise<void> {
  return api.post(`/reports/${reportId}/dismiss`);
}

export function fetchClaims(api: ApiClient, cursor?: string): Promise<Page<QueuedClaim>> {
  return api.get('/moderation/claims', { cursor });
}

export function approveClaim(api: ApiClient, claimId: string): Promise<void> {
  return api.post(`/moderation/claims/${claimId}/approve`);
}

export function rejectClaim(api: ApiClient, { id, reason }: Sanction): Promise<void> {
  return api.post(`/moderation/claims/${id}/reject`, { reason });
}

export function fetchHistory(api: ApiClient, cursor?: string): Promise<Page<ModerationAction>> {
  return api.get('/moderation/actions', { cursor });
}

export function undoAction(api: ApiClient, actionId: string): Promise<void> {
  return api.post(`/moderation/actions/${actionId}/restore`);
}

export function fetchSuspensions(api: ApiClient, cursor?: string): Promise<Page<ModeratedAccount>> {
  return api.get('/moderation/suspensions', { cursor });
}

export function suspendAccount(api: ApiClient, { id, reason }: Sanction): Promise<void> {
  return api.post(`/users/${id}/suspend`, { reason });
}

export function reinstateAccount(api: ApiClient, userId: string): Promise<void> {
  return api.post(`/users/${userId}/reinstate`);
}

export function fetchDeletionRequests(
  api: ApiClient,
  cursor?: string,
): Promise<Page<ModeratedAccount>> {
  return api.get('/moderation/deletion-requests', { cursor });
}

export function purgeAccount(api: ApiClient, userId: string): Promise<void> {
  return api.post(`/users/${userId}/purge`);
}

export function fetchTerms(api: ApiClient, cursor?: string): Promise<Page<WatchedTerm>> {
  return api.get('/moderation/terms', { cursor });
}

export function addTerm(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateWatchedTermInput>,
): Promise<void> {
  return api.post('/moderation/terms', input, { idempotencyKey });
}

export function removeTerm(api: ApiClient, termId: string): Promise<void> {
  return api.delete(`/moderation/terms/${termId}`);
}
