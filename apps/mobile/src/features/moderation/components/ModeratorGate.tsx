import type { ReactNode } from 'react';

import { RefusalScreen, SignInGate } from '@/ui';

import { useIsModerator } from '../hooks';

export function ModeratorGate({ children }: { children: ReactNode }): ReactNode {
  const isModerator = useIsModerator();
  return (
    <SignInGate>
      {isModerator ? (
        children
      ) : (
        <RefusalScreen
          illustration="lock"
          title="For moderators only"
          message="If you’ve seen something wrong, choose Report in its menu."
        />
      )}
    </SignInGate>
  );
}
