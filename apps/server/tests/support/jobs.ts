import type { TestServer } from '@townlane/dev/testing/testServer';
import { runOnce } from 'graphile-worker';

import { createContext } from '../../src/context';
import { PERIODIC_JOBS } from '../../src/jobs/registry';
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
}

export async function runPeriodicJob({ dependencies }: TestServer, name: string) {
  const job = PERIODIC_JOBS.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No periodic job has the name "${name}"`);
  await job.run(createContext(dependencies));
}
