import {
  parseCronItems,
  run,
  type ParsedCronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';

import { createContext } from '../context';
import { createPool, createTimeoutOptions } from '../db/pool';
import type { Dependencies } from '../dependencies';
import { startJobRecovery } from './recovery';
import { JOB_HANDLERS, PERIODIC_JOBS, POLLING_JOBS } from './registry';
import { startPolling } from './startPolling';
import type { RunningWorker } from './types';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 4;
const HANDLER_STATEMENT_TIMEOUT_MS = 300_000;
const QUEUE_STATEMENT_TIMEOUT_MS = 10_000;
const BACKFILL_PERIOD_MS = 3_600_000;

export function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const [name, handleJob] of Object.entries(JOB_HANDLERS)) {
    // enqueueJob has checked the payload's type against the job name.
    taskList[name] = (payload) => handleJob(createContext(dependencies), payload as never);
  }
  for (const job of PERIODIC_JOBS) {
    taskList[job.name] = () => job.run(createContext(dependencies));
  }
  return taskList;
}

function createCronItems(): ParsedCronItem[] {
  return parseCronItems(
    PERIODIC_JOBS.map((job) => ({
      task: job.name,
      match: job.schedule,
      // Each occurrence covers the rows of the earlier ones, so the key merges those that wait.
      options: { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: job.name },
    })),
  );
}

/** graphile-worker caches its first lookup of task ids, and after a failed one it never runs a job. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('worker:getJob:empty', resolve);
    events.once('job:start', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

export async function startWorker(dependencies: Dependencies): Promise<RunningWorker> {
  const { config, logger } = dependencies;
  // Handlers have their own pool, so that slow jobs cannot starve requests.
  const handlerPool = createPool(config, logger, {
    ...createTimeoutOptions(HANDLER_STATEMENT_TIMEOUT_MS),
    max: JOB_CONCURRENCY + POLLING_JOBS.length,
  });
  const queuePool = createPool(config, logger, {
    ...createTimeoutOptions(QUEUE_STATEMENT_TIMEOUT_MS),
    max: JOB_CONCURRENCY,
    // graphile-worker expects pg's default type parsers.
    types: pg.types,
  });
  const handlerDependencies = { ...dependencies, pool: handlerPool };

  const runner = await run({
    pgPool: queuePool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: createTaskList(handlerDependencies),
    parsedCronItems: createCronItems(),
  });
  const stopJobRecovery = startJobRecovery({ ...dependencies, pool: queuePool }, runner.events);
  await waitForFirstPoll(runner);
  const pollers = POLLING_JOBS.map((job) => startPolling(handlerDependencies, job));

  return {
    async stop() {
      await Promise.all([runner, ...pollers].map((worker) => worker.stop()));
      stopJobRecovery();
      await Promise.all([handlerPool.end(), queuePool.end()]);
    },
  };
}
