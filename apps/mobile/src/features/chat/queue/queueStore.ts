import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/device';

export interface QueuedMessage {
  clientId: string;
  conversationId: string;
  createdAt: string;
  text: string | null;
  /** The key of the image's durable local copy. */
  imageKey: string | null;
  /** Set once the image is uploaded, so that a resend does not upload it again. */
  imageUrl: string | null;
  /** Set for a failed message, which waits for the user to retry or discard it. */
  failureMessage: string | null;
}

export interface QueueState {
  /** Oldest first. */
  messages: QueuedMessage[];
  /** The read positions that the server has not confirmed, by conversation id. */
  readPositions: Record<string, number>;
}

export const EMPTY_QUEUE_STATE: QueueState = { messages: [], readPositions: {} };

export function createQueueStore(storage: KeyValueStore): StoreApi<QueueState> {
  return createStore(
    persist(() => EMPTY_QUEUE_STATE, {
      name: 'queue',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
