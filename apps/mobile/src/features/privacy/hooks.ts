import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { DeletionRequest, User } from '@townlane/contract';

import { INLINE_ERROR_META } from '@/api';
import { endSession } from '@/auth';
import { useApi, useRuntime } from '@/runtime';

import { cancelDeletion, fetchDataExport, requestDeletion } from './api';

export function useRequestDeletion(): UseMutationResult<DeletionRequest, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => requestDeletion(runtime.api),
    meta: INLINE_ERROR_META,
    onSuccess: () => endSession(runtime),
  });
}

/** Takes the token of a session that the device has not stored yet. */
export function useCancelDeletion(): UseMutationResult<User, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (token) => cancelDeletion(api, token),
    meta: INLINE_ERROR_META,
  });
}

export function useShareDataExport(): UseMutationResult<void, Error, void> {
  const { api, services } = useRuntime();
  return useMutation({
    async mutationFn() {
      const json = JSON.stringify(await fetchDataExport(api), null, 2);
      await services.sharing.shareJsonFile('townlane-data.json', json);
    },
  });
}
