import { EventEmitter } from 'node:events';

import { startDatabaseProxy } from '@townlane/dev/database/databaseProxy';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { enqueueJob } from '../../src/jobs/enqueueJob';
import { recordHeartbeat, startJobRecovery, unlockAbandonedJobs } from '../../src/jobs/recovery';
import { lockTable, startServerProcess, waitForBlockedStatements } from '../support/serverProcess';
import { setUpTestServer } from '../support/setUpTestServer';

const WORKER_ID = 'pool-1';

const server = await setUpTestServer();
const { pool } = server.dependencies;

afterEach(() =>
  pool.query('DELETE FROM graphile_worker._private_jobs; DELETE FROM job_heartbeats'),
);

async function createLockedJob(lockAge: string) {
  await enqueueJob(pool, 'delete_media_files', { urls: [] });
  await pool.query(
    'UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now() - $2::interval',
    [WORKER_ID, lockAge],
  );
}

async function listLockHolders() {
  const { rows } = await pool.query(
    `SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'delete_media_files'`,
  );
  return rows.map((row) => row.locked_by);
}

describe('a locked job', () => {
  it('is unlocked after a minute without a heartbeat', async () => {
    await createLockedJob('2 minutes');
    await pool.query(`INSERT INTO job_heartbeats VALUES ($1, now() - interval '61 seconds')`, [
      WORKER_ID,
    ]);

    await unlockAbandonedJobs(pool);

    expect(await listLockHolders()).toEqual([null]);
  });

  it('stays locked during its first minute', async () => {
    await createLockedJob('30 seconds');

    await unlockAbandonedJobs(pool);

    expect(await listLockHolders()).toEqual([WORKER_ID]);
  });

  it('stays locked while its worker has a heartbeat', async () => {
    await createLockedJob('1 hour');
    await recordHeartbeat(pool, WORKER_ID);

    await unlockAbandonedJobs(pool);

    expect(await listLockHolders()).toEqual([WORKER_ID]);
  });
});

it('records a heartbeat while a job runs', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const events = new EventEmitter();
  const stopJobRecovery = startJobRecovery(server.dependencies, events);

  events.emit('job:start', { job: { locked_by: WORKER_ID } });
  vi.advanceTimersToNextTimer();
  stopJobRecovery();
  vi.useRealTimers();

  await expect
    .poll(async () => (await pool.query('SELECT worker_id FROM job_heartbeats')).rows)
    .toEqual([{ worker_id: WORKER_ID }]);
});

it('runs jobs again after an outage that interrupted one', async () => {
  const proxy = await startDatabaseProxy(server.dependencies.config.databaseUrl);
  onTestFinished(proxy.refuseConnections);
  const instance = await startServerProcess(server, { DATABASE_URL: proxy.databaseUrl });
  await lockTable(server, 'search_words');
  await pool.query(`SELECT graphile_worker.add_job('prune_search_words')`);
  await waitForBlockedStatements(server, 'search_words');
  await proxy.refuseConnections();
  await expect.poll(instance.getOutput).toContain('A background statement failed');

  await proxy.restoreService();
  await enqueueJob(pool, 'delete_media_files', { urls: [] });

  await expect.poll(listLockHolders).toEqual([]);
});
