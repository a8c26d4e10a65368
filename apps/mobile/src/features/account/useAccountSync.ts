import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/api';
import { revokeSignedOutTokens, updateSessionUser, useCurrentUser } from '@/auth';
import { usePreference, useRuntime } from '@/runtime';

import { fetchAccount, updateAccount } from './api';

/** Keeps the stored user and the account's city current, and completes offline sign-outs. */
export function useAccountSync(): void {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const userId = useCurrentUser()?.id;
  const cityId = usePreference('city')?.id;

  // As a query, it runs again on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['account', userId, cityId],
    enabled: userId !== undefined,
    gcTime: 0,
    async queryFn() {
      const user = await fetchAccount(runtime.api);
      updateSessionUser(runtime, user);
      if (user.currentCityId !== cityId)
        await updateAccount(runtime.api, { currentCityId: cityId });
      return null;
    },
  });

  useEffect(() => {
    if (isOnline) void revokeSignedOutTokens(runtime);
  }, [isOnline, runtime]);
}
