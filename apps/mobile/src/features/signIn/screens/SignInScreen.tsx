import type { Session } from '@townlane/contract';
import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { startSession, useCurrentUser } from '@/auth';
import { navigateBack } from '@/lib';
import { usePreference, useRuntime } from '@/runtime';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { NameStep } from '../components/NameStep';

export function SignInScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const pendingSignIn = usePreference('pendingSignIn');
  const [previousEmail, setPreviousEmail] = useState('');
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
      }),
    [navigation, runtime],
  );

  function returnToEmailStep(): void {
    setPreviousEmail(pendingSignIn?.email ?? '');
    runtime.preferencesStore.setState({ pendingSignIn: null });
  }

  if (isComplete) return <View className="flex-1 bg-card" />;
  if (user) return <NameStep />;
  if (!pendingSignIn) return <EmailStep initialEmail={previousEmail} />;
  return (
    <CodeStep
      {...pendingSignIn}
      onVerified={(session: Session) => startSession(runtime, session)}
      onChangeEmail={returnToEmailStep}
    />
  );
}
