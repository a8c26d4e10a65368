import type { CreateReportInput, Report } from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function createReport(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateReportInput>,
): Promise<Report> {
  return api.post('/reports', input, { idempotencyKey });
}
