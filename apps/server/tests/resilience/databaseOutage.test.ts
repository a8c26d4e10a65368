import { startDatabaseProxy } from '@townlane/dev/database/databaseProxy';
import { createApiClient } from '@townlane/dev/testing/apiClient';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { startTestServer } from '@townlane/dev/testing/testServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { withTransaction } from '../../src/db/transaction';
import { lockTable } from '../support/serverProcess';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

/** Starts a second server behind a proxy, with one open connection in its pool of two. */
async function startProxiedServer() {
  const proxy = await startDatabaseProxy(server.dependencies.config.databaseUrl);
  const instance = await startTestServer(proxy.databaseUrl, {
    LOG_LEVEL: 'silent',
    DATABASE_POOL_SIZE: '2',
  });
  onTestFinished(async () => {
    await proxy.refuseConnections();
    await instance.stop();
  });
  const { session } = await createTestUser(server);
  const user = createApiClient(instance.apiUrl, session.token);
  await user.get('/health').expect(200);
  return { proxy, user, pool: instance.dependencies.pool };
}

function expectUnavailable(response) {
  expect(response.status).toBe(503);
  expect(response.body.error.code).toBe('unavailable');
  expect(response.headers['retry-after']).toBe('2');
}

describe.each([
  ['refuses connections', (proxy) => proxy.refuseConnections()],
  ['stops answering', (proxy) => proxy.suspendTraffic()],
])('a database that %s', (_description, startOutage) => {
  it('gives a 503', async () => {
    const { proxy, user } = await startProxiedServer();
    await startOutage(proxy);

    expectUnavailable(await user.patch('/me', { displayName: 'Dana Kim' }));
  });

  it('is used again when it returns', async () => {
    const { proxy, user } = await startProxiedServer();
    await startOutage(proxy);

    await proxy.restoreService();

    await expect.poll(async () => (await user.get('/health')).status).toBe(200);
  });
});

it('closes a silent connection without waiting for its rollback', async () => {
  const { proxy, pool } = await startProxiedServer();
  let querySpy;

  const transaction = withTransaction(pool, (db) => {
    querySpy = vi.spyOn(db, 'query');
    proxy.suspendTraffic();
    return db.query({ text: 'SELECT 1', query_timeout: 50 });
  });

  await expect(transaction).rejects.toThrow('Query read timeout');
  expect(querySpy).not.toHaveBeenCalledWith('ROLLBACK');
  expect(pool.totalCount).toBe(0);
});

it('gives a 503 while the pool is exhausted', async () => {
  const { user, pool } = await startProxiedServer();
  const clients = [await pool.connect(), await pool.connect()];

  const response = await user.get('/health');
  for (const client of clients) client.release();

  expectUnavailable(response);
});

describe('a statement past the timeout', () => {
  it('gives a 503', async () => {
    const { user } = await startProxiedServer();
    await lockTable(server, 'blocks');

    expectUnavailable(await user.get('/blocks'));
  });

  it('is cancelled by PostgreSQL', async () => {
    const statement = server.dependencies.pool.query('SELECT pg_sleep(30)');

    await expect(statement).rejects.toMatchObject({ code: '57014' });
  });
});
