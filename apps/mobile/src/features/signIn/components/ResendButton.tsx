import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api';
import { showToast, useCurrentTime } from '@/lib';
import { Button, Text } from '@/ui';

import { useRequestCode } from '../hooks';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({
  email,
  requestedAtMs,
}: {
  email: string;
  requestedAtMs: number;
}): ReactNode {
  const requestCode = useRequestCode();
  const now = useCurrentTime(1000);
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - requestedAtMs) / 1000));

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => showToast('success', 'We sent a new code.'),
      onError: (error) => showToast('error', getErrorMessage(error)),
    });
  }

  if (elapsedSeconds < RESEND_DELAY_SECONDS) {
    return (
      <Text variant="label" color="subtle" className="py-[11px] text-center">
        You can ask for a new code in {RESEND_DELAY_SECONDS - elapsedSeconds} s
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label="Send a new code"
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
