import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '@/device';

/** The composer's unsent text, by conversation id. */
export type Drafts = Record<string, string | undefined>;

export function createDraftStore(storage: KeyValueStore): StoreApi<Drafts> {
  return createStore(
    persist((): Drafts => ({}), {
      name: 'messageDrafts',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
