import type { TestServer } from '@townlane/dev/testing/testServer';
import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';

import { createContext } from '../../src/context';
import { PERIODIC_JOBS, POLLING_JOBS } from '../../src/jobs/registry';
import { createTaskList } from '../../src/jobs/worker';
import { createWorkerLogger } from '../../src/jobs/workerLogger';

/** Runs every queued job, including failed ones that are waiting for their retry delay. */
export async function runQueuedJobs(
  { dependencies }: TestServer,
  taskList = createTaskList(dependencies),
) {
  await dependencies.pool.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now()
     )`,
  );
  await runOnce({
    pgPool: dependencies.pool,
    taskList,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  });
  // runOnce resolves before it has recorded the result of the last job.
  await vi.waitUntil(
    async () => {
      const lockedJobs = await dependencies.pool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      );
      return lockedJobs.rowCount === 0;
    },
    { timeout: 10_000, interval: 5 },
  );
}

export async function runPeriodicJob({ dependencies }: TestServer, name: string) {
  const job = [...PERIODIC_JOBS, ...POLLING_JOBS].find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No periodic job has the name "${name}"`);
  await job.run(createContext(dependencies));
}
