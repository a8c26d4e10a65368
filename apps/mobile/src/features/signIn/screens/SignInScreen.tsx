import type { Session } from '@townlane/contract';
import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { discardSession, startSession, useCurrentUser } from '@/auth';
import { navigateBack } from '@/lib';
import { usePreference, useRuntime } from '@/runtime';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { NameStep } from '../components/NameStep';
import { PendingDeletionStep } from '../components/PendingDeletionStep';

export function SignInScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const pendingSignIn = usePreference('pendingSignIn');
  const [previousEmail, setPreviousEmail] = useState('');
  // The session of an account that awaits deletion starts only if the user cancels the deletion.
  const [deferredSession, setDeferredSession] = useState<Session | null>(null);
  const isComplete = user?.hasDisplayName ?? false;

  useEffect(() => {
    if (!isComplete) return;
    const { resumeAction } = runtime.transientStore.getState();
    navigateBack();
    resumeAction?.();
  }, [isComplete, runtime]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        runtime.transientStore.setState({ resumeAction: null });
        runtime.preferencesStore.setState({ pendingSignIn: null });
        const isSignedIn = runtime.sessionStore.getState().session !== null;
        if (deferredSession && !isSignedIn) discardSession(runtime, deferredSession);
      }),
    [deferredSession, navigation, runtime],
  );

  function handleSession(session: Session): void {
    if (session.user.deletionRequestedAt) {
      setDeferredSession(session);
      runtime.preferencesStore.setState({ pendingSignIn: null });
    } else {
      startSession(runtime, session);
    }
  }

  function returnToEmailStep(): void {
    setPreviousEmail(pendingSignIn?.email ?? '');
    runtime.preferencesStore.setState({ pendingSignIn: null });
  }

  if (isComplete) return <View className="flex-1 bg-card" />;
  if (user) return <NameStep />;
  if (deferredSession?.user.deletionRequestedAt) {
    return (
      <PendingDeletionStep
        token={deferredSession.token}
        deletionRequestedAt={deferredSession.user.deletionRequestedAt}
        onCancelled={(activeUser) => handleSession({ ...deferredSession, user: activeUser })}
      />
    );
  }
  if (!pendingSignIn) return <EmailStep initialEmail={previousEmail} />;
  return (
    <CodeStep {...pendingSignIn} onVerified={handleSession} onChangeEmail={returnToEmailStep} />
  );
}
