import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeSchema } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { hrefs } from '@/lib';
import { FormScreen, Text, TextField, useFormFlow } from '@/ui';

import { useRequestCode } from '../hooks';
import { StepIntro } from './StepIntro';

function LegalLink({ label, href }: { label: string; href: string }): ReactNode {
  return (
    <Text
      role="link"
      weight="semibold"
      color="primary"
      className="underline"
      onPress={() => router.navigate(href)}
    >
      {label}
    </Text>
  );
}

export function EmailStep({ initialEmail }: { initialEmail: string }): ReactNode {
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: initialEmail },
  });
  const flow = useFormFlow({ form, onSubmit: ({ email }) => requestCode.mutateAsync(email) });

  return (
    <FormScreen flow={flow} submitLabel="Send code" confirmsDiscard={false}>
      <StepIntro
        illustration="wavingHand"
        title="Sign in to Townlane"
        message="New here or coming back, we’ll email you a code. No password needed."
      />
      <TextField
        form={form}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={flow.submitStep}
      />
      <Text variant="meta" color="subtle">
        By continuing you accept our <LegalLink label="Terms" href={hrefs.terms} /> and{' '}
        <LegalLink label="Privacy notice" href={hrefs.privacy} />.
      </Text>
    </FormScreen>
  );
}
