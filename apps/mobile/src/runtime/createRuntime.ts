import type { QueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@townlane/contract';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand';

import { createApiClient, createQueryClient, getErrorMessage, type ApiClient } from '@/api';
import type { DeviceServices } from '@/device';
import { hrefs, showToast } from '@/lib';
import {
  createPreferencesStore,
  createSessionStore,
  type Preferences,
  type SessionState,
} from '@/storage';

/** State that is never written to disk. */
interface TransientState {
  devicePosition: Coordinates | null;
  /** The action that asked for the sign-in in progress. */
  resumeAction: (() => void) | null;
}

/** The clients and stores that live as long as the app does. */
export interface Runtime {
  services: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: StoreApi<SessionState>;
  preferencesStore: StoreApi<Preferences>;
  transientStore: StoreApi<TransientState>;
}

export function createRuntime(services: DeviceServices): Runtime {
  const sessionStore = createSessionStore(services.storage.secure);
  const getToken = (): string | undefined => sessionStore.getState().session?.token;

  /** The account's cache, drafts and message queue stay, for its next sign-in. */
  function handleTokenRejected(token: string): void {
    if (token !== getToken()) return;
    sessionStore.setState({ session: null });
    showToast('info', 'Your session has ended. Sign in again.');
    router.navigate(hrefs.signIn);
  }

  return {
    services,
    api: createApiClient({
      apiUrl: services.apiUrl,
      getToken,
      onTokenRejected: handleTokenRejected,
    }),
    queryClient: createQueryClient((error) => showToast('error', getErrorMessage(error))),
    sessionStore,
    preferencesStore: createPreferencesStore(services),
    transientStore: createStore<TransientState>(() => ({
      devicePosition: null,
      resumeAction: null,
    })),
  };
}
