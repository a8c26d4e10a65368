import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import { createContext } from '../context';
import type { Dependencies } from '../dependencies';
import { JOB_HANDLERS, PERIODIC_JOBS, POLLING_JOBS } from './registry';
import { startPolling } from './startPolling';
import type { RunningWorker } from './types';
import { createWorkerLogger } from './workerLogger';

const JOB_CONCURRENCY = 4;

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

function startQueueRunner(dependencies: Dependencies): Promise<Runner> {
  return run({
    connectionString: dependencies.config.databaseUrl,
    maxPoolSize: JOB_CONCURRENCY,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    // A failed occurrence is not retried, because the next one covers the same rows.
    parsedCronItems: parseCronItems(
      PERIODIC_JOBS.map((job) => ({
        task: job.name,
        match: job.schedule,
        options: { backfillPeriod: 0, maxAttempts: 1 },
      })),
    ),
  });
}

export async function startWorker(dependencies: Dependencies): Promise<RunningWorker> {
  const workers = [
    await startQueueRunner(dependencies),
    ...POLLING_JOBS.map((job) => startPolling(dependencies, job)),
  ];
  return {
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
