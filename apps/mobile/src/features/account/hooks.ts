import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UpdateUserInput, User } from '@townlane/contract';

import { INLINE_ERROR_META, invalidateScopes } from '@/api';
import { updateSessionUser } from '@/auth';
import { useRuntime } from '@/runtime';

import { updateAccount } from './api';

export function useUpdateAccount(): UseMutationResult<User, Error, UpdateUserInput> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateAccount(runtime.api, changes),
    meta: INLINE_ERROR_META,
    onSuccess(user) {
      updateSessionUser(runtime, user);
      invalidateScopes(runtime.queryClient, ['reviews', 'listings']);
    },
  });
}
