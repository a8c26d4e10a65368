import type { Session } from '@townlane/contract';

import { createApiClient, type ApiClient } from '../apiClient';
import type { TestAccountOptions, TestBackend } from '../TestBackend';

/** A signed-in user and an API client that sends their token. */
export interface TestUser extends ApiClient {
  id: string;
  email: string;
  session: Session;
}

export async function createTestUser(
  backend: TestBackend,
  options: TestAccountOptions = {},
): Promise<TestUser> {
  const session = await backend.createSession(options);
  return {
    ...createApiClient(backend.apiUrl, session.token),
    id: session.user.id,
    email: session.user.email,
    session,
  };
}
