import type { Business } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBusiness, useIsBusinessOwner } from '@/features/businesses';
import { RefusalScreen, ScreenQueryBoundary, SignInGate } from '@/ui';

import { ClaimForm } from '../components/ClaimForm';
import { PendingClaim } from '../components/PendingClaim';
import { useOwnClaim } from '../hooks';

function OwnClaimLoader({ business }: { business: Business }): ReactNode {
  return (
    <ScreenQueryBoundary query={useOwnClaim(business.id)} layout="form">
      {({ claim }) =>
        claim?.status === 'pending' ? (
          <PendingClaim business={business} claim={claim} />
        ) : (
          <ClaimForm business={business} previousClaim={claim} />
        )
      }
    </ScreenQueryBoundary>
  );
}

function OwnedBusinessRefusal({ business }: { business: Business }): ReactNode {
  return useIsBusinessOwner(business) ? (
    <RefusalScreen
      illustration="checkMark"
      title="This business is yours"
      message="You can manage it from your dashboard, in Profile."
    />
  ) : (
    <RefusalScreen
      illustration="store"
      title="It already has an owner"
      message="If that’s a mistake, report the business from its page and we’ll look into it."
    />
  );
}

export function ClaimScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate>
      <ScreenQueryBoundary query={useBusiness(id)} layout="form">
        {(business) =>
          business.ownerId === null ? (
            <OwnClaimLoader business={business} />
          ) : (
            <OwnedBusinessRefusal business={business} />
          )
        }
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
