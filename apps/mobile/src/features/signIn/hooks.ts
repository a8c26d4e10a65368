import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { SIGN_IN_CODE_TTL_MINUTES, type Session, type VerifyCodeInput } from '@townlane/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { INLINE_ERROR_META } from '@/api';
import { hrefs } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import { requestCode, verifyCode } from './api';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { api, preferencesStore } = useRuntime();
  return useMutation({
    mutationFn: (email) => requestCode(api, email),
    meta: INLINE_ERROR_META,
    onSuccess(_result, email) {
      preferencesStore.setState({ pendingSignIn: { email, requestedAtMs: Date.now() } });
    },
  });
}

export function useVerifyCode(): UseMutationResult<Session, Error, VerifyCodeInput> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => verifyCode(api, input), meta: INLINE_ERROR_META });
}

/** At launch, returns to the code step if the app ended while its code was still valid. */
export function usePendingSignInRestore(): void {
  const { preferencesStore } = useRuntime();
  useEffect(() => {
    const { pendingSignIn } = preferencesStore.getState();
    if (!pendingSignIn) return;

    const ageMinutes = (Date.now() - pendingSignIn.requestedAtMs) / 60_000;
    if (ageMinutes < SIGN_IN_CODE_TTL_MINUTES) router.navigate(hrefs.signIn);
    else preferencesStore.setState({ pendingSignIn: null });
  }, [preferencesStore]);
}
