import { setTimeout as delay } from 'node:timers/promises';

import type { ServerFrame } from '@townlane/contract';

import type { Dependencies } from '../../dependencies';
import type { RealtimeEvent } from './events';
import { publishEvents } from './publish';

const BATCH_WINDOW_MS = 2;
const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Publishes the frames of committed writes in order, many to a statement. A transaction that
 * notifies holds a cluster-wide lock through its commit, which would serialize all messages.
 */
export class FrameBatcher {
  private events: RealtimeEvent[] = [];
  private flushPromise: Promise<void> | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  addFrame(userIds: string[], frame: ServerFrame): void {
    this.events.push({ type: 'frame', userIds, frame });
    this.flushPromise ??= this.flushEvents();
  }

  async waitUntilFlushed(): Promise<void> {
    await this.flushPromise;
  }

  private async flushEvents(): Promise<void> {
    while (this.events.length > 0) {
      await delay(BATCH_WINDOW_MS);
      await this.publishBatch(this.events.splice(0));
    }
    this.flushPromise = null;
  }

  /** Drops the batch after the last attempt. Its rows are stored, and clients fetch them later. */
  private async publishBatch(events: RealtimeEvent[]): Promise<void> {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      try {
        return await publishEvents(this.dependencies.pool, events);
      } catch (error) {
        this.dependencies.logger.warn({ err: error, attempt }, 'Publishing frames failed');
        await delay(RETRY_DELAY_MS);
      }
    }
  }
}
