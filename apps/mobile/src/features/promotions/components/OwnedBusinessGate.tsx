import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useMyBusinesses } from '@/features/businesses';
import { NotFoundScreen, ScreenQueryBoundary, SignInGate } from '@/ui';

interface OwnedBusinessGateProps {
  businessId: string;
  layout?: 'form' | 'cards';
  children: (business: Business) => ReactNode;
}

/** Wraps a screen for a business's owner, which anyone can reach by a link. */
export function OwnedBusinessGate({
  businessId,
  layout = 'form',
  children,
}: OwnedBusinessGateProps): ReactNode {
  const query = useMyBusinesses();

  function renderContent(businesses: Business[]): ReactNode {
    const business = businesses.find((candidate) => candidate.id === businessId);
    return business ? children(business) : <NotFoundScreen />;
  }

  return (
    <SignInGate>
      <ScreenQueryBoundary query={query} layout={layout}>
        {renderContent}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
