import { zodResolver } from '@hookform/resolvers/zod';
import { DISPLAY_NAME_LIMITS, updateUserSchema } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useUpdateAccount } from '@/features/account';
import { FormScreen, TextField, useFormFlow } from '@/ui';

import { StepIntro } from './StepIntro';

export function NameStep(): ReactNode {
  const updateAccount = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(updateUserSchema),
    defaultValues: { displayName: '' },
  });
  const flow = useFormFlow({ form, onSubmit: (changes) => updateAccount.mutateAsync(changes) });

  return (
    <FormScreen flow={flow} submitLabel="Done" confirmsDiscard={false}>
      <StepIntro
        illustration="partyPopper"
        title="What’s your name?"
        message="It appears on your reviews, listings and messages. Your email stays private."
      />
      <TextField
        form={form}
        name="displayName"
        label="Name"
        characterLimit={DISPLAY_NAME_LIMITS.max}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={flow.submitStep}
      />
    </FormScreen>
  );
}
