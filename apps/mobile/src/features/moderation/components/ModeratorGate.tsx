import type { ReactNode } from 'react';

import { useCurrentUser } from '@/auth';
import { RefusalScreen, SignInGate } from '@/ui';

export function ModeratorGate({ children }: { children: ReactNode }): ReactNode {
  if (useCurrentUser()?.role === 'user') {
    return (
      <RefusalScreen
        illustration="lock"
        title="For moderators only"
        message="If you’ve seen something wrong, choose Report in its menu."
      />
    );
  }
  return <SignInGate>{children}</SignInGate>;
}
