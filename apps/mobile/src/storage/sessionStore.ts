import type { Session } from '@townlane/contract';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStore } from '@/device';

export const SESSION_STORAGE_KEY = 'session';

export interface SessionState {
  session: Session | null;
  /** Tokens that were signed out on this device and that the server has yet to revoke. */
  unrevokedTokens: string[];
}

export function createSessionStore(secureStore: SecureStore): StoreApi<SessionState> {
  const defaults: SessionState = { session: null, unrevokedTokens: [] };
  return createStore(
    persist(() => defaults, {
      name: SESSION_STORAGE_KEY,
      version: 1,
      storage: createJSONStorage(() => secureStore),
    }),
  );
}
