import { Fragment, useState, type ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { usePreference } from '@/runtime';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { GuestState } from './GuestState';

/**
 * Wraps a screen that needs an account, which a guest can still reach by a link. After a 401 the
 * screen stays mounted, so that a form keeps its input until the same user has signed in again.
 */
export function SignInGate({ children }: { children: ReactNode }): ReactNode {
  const user = useCurrentUser();
  const dataOwnerId = usePreference('dataOwnerId');
  const [hasSeenSession, setHasSeenSession] = useState(false);
  if (user && !hasSeenSession) setHasSeenSession(true);

  if (hasSeenSession && dataOwnerId) return <Fragment key={dataOwnerId}>{children}</Fragment>;
  return (
    <Screen header={<Header />}>
      <GuestState
        illustration="key"
        title="Sign in to continue"
        message="All it takes is your email address."
      />
    </Screen>
  );
}
