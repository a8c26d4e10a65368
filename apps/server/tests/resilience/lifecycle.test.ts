import { startDatabaseProxy } from '@townlane/dev/database/databaseProxy';
import { createTestDatabase, dropDatabase } from '@townlane/dev/database/manageDatabases';
import { createApiClient } from '@townlane/dev/testing/apiClient';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it, onTestFinished } from 'vitest';

import { lockTable, startServerProcess, waitForBlockedStatements } from '../support/serverProcess';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { databaseUrl } = server.dependencies.config;

describe('start-up', () => {
  it('succeeds for two instances at once on an empty database', { timeout: 120_000 }, async () => {
    const environment = { DATABASE_URL: await createTestDatabase() };
    onTestFinished(() => dropDatabase(environment.DATABASE_URL));

    const instances = await Promise.all([
      startServerProcess(server, environment),
      startServerProcess(server, environment),
    ]);

    for (const instance of instances) {
      const response = await createApiClient(instance.url).get('/cities', { q: 'Chicago' });
      expect(response.body.items[0].name).toBe('Chicago');
    }
  });

  it.each([
    ['AUTH_SECRET', 'short'],
    ['DATABASE_URL', `${databaseUrl}_missing`],
    ['MEDIA_DIRECTORY', 'package.json/media'],
    ['PORT', new URL(server.apiUrl).port],
  ])('fails with a message that names an unusable %s', async (name, value) => {
    const startup = startServerProcess(server, { [name]: value });

    await expect(startup).rejects.toThrow(new RegExp(`exited with code 1:.*${name}`, 's'));
  });
});

describe('SIGTERM', () => {
  it('lets a request in flight finish', async () => {
    const instance = await startServerProcess(server);
    const { session } = await createTestUser(server);
    const unlockTable = await lockTable(server, 'blocks');
    const request = Promise.resolve(createApiClient(instance.url, session.token).get('/blocks'));
    await waitForBlockedStatements(server, 'blocks');

    const exitCode = instance.stop();
    await expect.poll(instance.getOutput).toContain('Shutting down');
    await unlockTable();

    expect((await request).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('ends the process while the database is silent', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.refuseConnections);
    const instance = await startServerProcess(server, { DATABASE_URL: proxy.databaseUrl });
    proxy.suspendTraffic();

    expect(await instance.stop()).toBeTypeOf('number');
  });
});
