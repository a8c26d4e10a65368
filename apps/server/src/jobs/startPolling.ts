import { setTimeout } from 'node:timers/promises';

import { createContext } from '../context';
import type { Dependencies } from '../dependencies';
import type { PollingJob, RunningWorker } from './types';

export function startPolling(dependencies: Dependencies, job: PollingJob): RunningWorker {
  const abortController = new AbortController();
  const { signal } = abortController;

  /** Resolves to false once polling is stopped. */
  function waitForInterval(): Promise<boolean> {
    return setTimeout(job.intervalMs, true, { signal }).catch(() => false);
  }

  async function pollUntilStopped(): Promise<void> {
    while (await waitForInterval()) {
      try {
        await job.run(createContext(dependencies));
      } catch (error) {
        dependencies.logger.error({ err: error, job: job.name }, 'Polling job failed');
      }
    }
  }

  const finished = pollUntilStopped();
  return {
    stop() {
      abortController.abort();
      return finished;
    },
  };
}
