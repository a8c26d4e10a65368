import type { ReactNode } from 'react';

import { endSession } from '@/auth';
import { useUnsentMessageCount } from '@/features/chat';
import { formatCount } from '@/lib';
import { useRuntime } from '@/runtime';
import { Row, useConfirmation } from '@/ui';

export function SignOutRow(): ReactNode {
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const unsentCount = useUnsentMessageCount();

  function confirmSignOut(): void {
    requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'message hasn’t', 'messages haven’t')} been sent yet, and will be lost if you sign out now.`
          : 'Unfinished drafts on this phone will be removed. Everything else stays in your account.',
      confirmLabel: 'Sign out',
      isDestructive: true,
      onConfirm: () => endSession(runtime),
    });
  }

  return <Row icon="log-out-outline" label="Sign out" trailing={null} onPress={confirmSignOut} />;
}
