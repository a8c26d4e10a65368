import type { Report, ReportTargetType } from '@townlane/contract';

import { readSuccessBody, type ApiClient } from '../apiClient';
import type { TestBackend } from '../TestBackend';
import { createTestUser, type TestUser } from './users';

export const HIDE_REASON = 'This breaks the rules.';

export function createTestModerator(backend: TestBackend): Promise<TestUser> {
  return createTestUser(backend, { role: 'moderator', displayName: 'Priya Shah' });
}

export function createTestReport(
  reporter: ApiClient,
  targetType: ReportTargetType,
  targetId: string,
  reason = 'Spam',
): Promise<Report> {
  return readSuccessBody(reporter.post('/reports', { targetType, targetId, reason }));
}

export function hideTestReport(moderator: ApiClient, report: Report): Promise<Report> {
  return readSuccessBody(moderator.post(`/reports/${report.id}/hide`, { reason: HIDE_REASON }));
}

export function suspendTestUser(moderator: ApiClient, userId: string): Promise<void> {
  return readSuccessBody(moderator.post(`/users/${userId}/suspend`, { reason: HIDE_REASON }));
}
