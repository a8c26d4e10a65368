import type { City } from '@townlane/contract';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { DeviceServices } from '@/device';
import type { Appearance } from '@/theme';

export interface Preferences {
  city: City | null;
  appearance: Appearance;
  /** A random id that lets a guest's view of a business count once a day. */
  installId: string;
  /** The account that the cache, drafts and message queue belong to. */
  dataOwnerId: string | null;
  /** Android may end the app while the user fetches the code, so this step is stored. */
  pendingSignIn: { email: string; requestedAtMs: number } | null;
  /** The expiry of each story that has been watched, by the story's id. */
  seenStoryExpiries: Record<string, string>;
  hasSeenPushPrompt: boolean;
}

export function createPreferencesStore(services: DeviceServices): StoreApi<Preferences> {
  const defaults: Preferences = {
    city: null,
    appearance: 'system',
    installId: services.generateUuid(),
    dataOwnerId: null,
    pendingSignIn: null,
    seenStoryExpiries: {},
    hasSeenPushPrompt: false,
  };
  return createStore(
    persist(() => defaults, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => services.storage.preferences),
    }),
  );
}
