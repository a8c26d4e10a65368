import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser, useDataOwnerId } from '@/auth';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { GuestState } from './GuestState';

interface SignInGateProps {
  /** Tells a guest what the screen is for. */
  message?: string;
  children: ReactNode;
}

/**
 * Wraps a screen that needs an account, which a guest can still reach by a link. After a 401 the
 * screen is hidden but stays mounted, so that a form keeps its input for the same user's return.
 */
export function SignInGate({
  message = 'All it takes is your email address.',
  children,
}: SignInGateProps): ReactNode {
  const user = useCurrentUser();
  const dataOwnerId = useDataOwnerId();
  const [hasSeenSession, setHasSeenSession] = useState(false);
  if (user && !hasSeenSession) setHasSeenSession(true);

  return (
    <>
      {hasSeenSession && dataOwnerId ? (
        <View key={dataOwnerId} style={{ flex: 1, display: user ? 'flex' : 'none' }}>
          {children}
        </View>
      ) : null}
      {user ? null : (
        <Screen header={<Header />}>
          <GuestState illustration="key" title="Sign in to continue" message={message} />
        </Screen>
      )}
    </>
  );
}
