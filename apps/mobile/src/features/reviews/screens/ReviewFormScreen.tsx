import type { Business } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useBusiness, useIsBusinessOwner } from '@/features/businesses';
import { RefusalScreen, ScreenQueryBoundary, SignInGate } from '@/ui';

import { ReviewForm } from '../components/ReviewForm';
import { useReviewSummary } from '../hooks';

function OwnReviewLoader({ business }: { business: Business }): ReactNode {
  const summaryQuery = useReviewSummary(business.id);
  // A guest who asked to write a review can turn out to be the owner.
  if (useIsBusinessOwner(business)) {
    return (
      <RefusalScreen
        illustration="store"
        title="This is your business"
        message="You can’t review it, but you can reply to your customers’ reviews."
      />
    );
  }
  return (
    <ScreenQueryBoundary query={summaryQuery} layout="form">
      {({ ownReview }) => <ReviewForm business={business} review={ownReview} />}
    </ScreenQueryBoundary>
  );
}

export function ReviewFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignInGate>
      <ScreenQueryBoundary query={useBusiness(id)} layout="form">
        {(business) => <OwnReviewLoader business={business} />}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
