import type { UpdateUserInput, User } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchAccount(api: ApiClient): Promise<User> {
  return api.get('/me');
}

export function updateAccount(api: ApiClient, changes: UpdateUserInput): Promise<User> {
  return api.patch('/me', changes);
}
