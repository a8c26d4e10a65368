import type { DataExport, DeletionRequest, User } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function requestDeletion(api: ApiClient): Promise<DeletionRequest> {
  return api.post('/me/delete-request');
}

export function cancelDeletion(api: ApiClient, token: string): Promise<User> {
  return api.delete('/me/delete-request', { token });
}

export function fetchDataExport(api: ApiClient): Promise<DataExport> {
  return api.get('/me/export');
}
