import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_LENGTH, verifyCodeSchema, type Session } from '@townlane/contract';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button, FieldFrame, FormScreen, useBackButton, useFormFlow } from '@/ui';

import { useVerifyCode } from '../hooks';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepIntro } from './StepIntro';

interface CodeStepProps {
  email: string;
  requestedAtMs: number;
  onVerified: (session: Session) => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  requestedAtMs,
  onVerified,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const verifyCode = useVerifyCode();
  const form = useForm({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { email, code: '' },
  });
  const flow = useFormFlow({
    form,
    onSubmit: async (input) => onVerified(await verifyCode.mutateAsync(input)),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  useBackButton(useIsFocused(), onChangeEmail);

  function handleCodeChange(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) void flow.submitStep();
  }

  return (
    <FormScreen flow={flow} submitLabel="Continue" confirmsDiscard={false}>
      <StepIntro
        illustration="envelope"
        title="Check your email"
        message={`We sent a 6-digit code to ${email}.`}
      />
      <FieldFrame label="Code" errorMessage={fieldState.error?.message}>
        <CodeInput value={field.value} hasError={fieldState.invalid} onChange={handleCodeChange} />
      </FieldFrame>
      <View>
        <ResendButton email={email} requestedAtMs={requestedAtMs} />
        <Button variant="text" size="small" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}
