import { onlineManager } from '@tanstack/react-query';
import type { User } from '@townlane/contract';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { OFFLINE_MESSAGE } from '@/api';
import { hrefs, showToast } from '@/lib';
import { usePreference, useRuntime } from '@/runtime';

/** The signed-in user, or null for a guest. */
export function useCurrentUser(): User | null {
  return useStore(useRuntime().sessionStore, (state) => state.session?.user ?? null);
}

/** The id of the account whose data the device holds. Unlike the session, it survives a 401. */
export function useDataOwnerId(): string | null {
  return usePreference('dataOwnerId');
}

export function useSessionToken(): string | null {
  return useStore(useRuntime().sessionStore, (state) => state.session?.token ?? null);
}

/**
 * Returns the function through which every write action starts. Offline it gives the reason
 * instead. For a guest it opens sign-in, and runs the action afterwards.
 */
export function useWriteGuard(): (action: () => void) => void {
  const { sessionStore, transientStore } = useRuntime();
  return useCallback(
    (action) => {
      if (!onlineManager.isOnline()) {
        showToast('info', OFFLINE_MESSAGE);
      } else if (sessionStore.getState().session) {
        action();
      } else {
        transientStore.setState({ resumeAction: action });
        router.navigate(hrefs.signIn);
      }
    },
    [sessionStore, transientStore],
  );
}
