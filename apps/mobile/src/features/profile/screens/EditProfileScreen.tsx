import { zodResolver } from '@hookform/resolvers/zod';
import { DISPLAY_NAME_LIMITS, updateUserSchema } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '@/auth';
import { useUpdateAccount } from '@/features/account';
import { navigateBack, showToast } from '@/lib';
import { FormScreen, Notice, PhotoField, SignInGate, TextField, useFormFlow } from '@/ui';

function ProfileForm(): ReactNode {
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    resolver: zodResolver(updateUserSchema),
    defaultValues: {
      displayName: user?.hasDisplayName ? user.displayName : '',
      avatarUrl: user?.avatarUrl ?? null,
    },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(changes) {
      await updateAccount.mutateAsync(changes);
      showToast('success', 'Profile saved.');
      navigateBack();
    },
  });

  return (
    <FormScreen title="Edit profile" flow={flow} submitLabel="Save">
      <PhotoField form={form} name="avatarUrl" label="Photo" isOptional />
      <TextField
        form={form}
        name="displayName"
        label="Name"
        hint="Shown on your reviews, listings and messages."
        characterLimit={DISPLAY_NAME_LIMITS.max}
        autoComplete="name"
        autoCapitalize="words"
      />
      {user ? (
        <Notice
          icon="lock-closed"
          title={user.email}
          message="You sign in with this email. Other people never see it."
        />
      ) : null}
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <SignInGate>
      <ProfileForm />
    </SignInGate>
  );
}
