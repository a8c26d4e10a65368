import { createTestDatabase, dropDatabase } from '@townlane/dev/database/manageDatabases';
import { createApiClient, type ApiClient } from '@townlane/dev/testing/apiClient';
import { createLocalBackend } from '@townlane/dev/testing/localBackend';
import type { TestBackend } from '@townlane/dev/testing/TestBackend';
import { startTestServer, type TestServer } from '@townlane/dev/testing/testServer';
import { afterAll, afterEach, inject } from 'vitest';

export interface ServerUnderTest extends TestServer, TestBackend {
  guest: ApiClient;
}

/** Starts a server on a database of the calling test file's own. Jobs run only on request. */
export async function setUpTestServer(
  environment: Record<string, string> = {},
): Promise<ServerUnderTest> {
  const databaseUrl = await createTestDatabase(inject('templateUrl'));
  const server = await startTestServer(databaseUrl, environment);

  afterEach(() => server.clock.resetTime());
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return { ...server, ...createLocalBackend(server), guest: createApiClient(server.apiUrl) };
}
