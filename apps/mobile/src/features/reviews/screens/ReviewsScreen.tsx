import type { Business, Review } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBusiness, useIsBusinessOwner } from '@/features/businesses';
import {
  Button,
  Card,
  EmptyState,
  Footer,
  Header,
  PagedList,
  Screen,
  ScreenQueryBoundary,
  Text,
} from '@/ui';

import { RatingSummary } from '../components/RatingSummary';
import { ReviewItem } from '../components/ReviewItem';
import { ReviewsScreenSkeleton, ReviewsSkeleton } from '../components/ReviewsSkeleton';
import { StarFilter } from '../components/StarFilter';
import { getNoReviewsMessage } from '../getNoReviewsMessage';
import { useReviews, useReviewSummary } from '../hooks';
import { useReviewAction } from '../useReviewAction';

const TITLE = 'Reviews';

function ReviewList({ business }: { business: Business }): ReactNode {
  const [stars, setStars] = useState<number>();
  const ownReview = useReviewSummary(business.id).data?.ownReview;
  // The notifications of a reply and of a hide both lead the author here.
  const pinnedReview = stars ? null : ownReview;
  const query = useReviews(business.id, { stars, excludedId: pinnedReview?.id });
  const isBusinessOwner = useIsBusinessOwner(business);
  const reviewAction = useReviewAction(business);

  function renderReview(review: Review): ReactNode {
    return (
      <Card className="p-4">
        <ReviewItem review={review} business={business} />
      </Card>
    );
  }

  const summary = (
    <View className="gap-1">
      <Card className="gap-2 p-4">
        <Text variant="heading" numberOfLines={2}>
          {business.name}
        </Text>
        <RatingSummary business={business} />
      </Card>
      <StarFilter value={stars} onChange={setStars} />
    </View>
  );
  const emptyState = stars ? (
    <EmptyState
      illustration="magnifier"
      title={`No ${stars}-star reviews`}
      message="Nobody has given this rating."
      action={{ label: 'Show all reviews', onPress: () => setStars(undefined) }}
    />
  ) : (
    <EmptyState
      illustration="star"
      title="No reviews yet"
      message={getNoReviewsMessage(isBusinessOwner)}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        header={
          <View className="gap-3">
            {business.ratingCount > 0 ? summary : null}
            {pinnedReview ? renderReview(pinnedReview) : null}
          </View>
        }
        renderItem={renderReview}
        skeleton={<ReviewsSkeleton className="rounded-lg bg-card p-4" />}
        emptyState={pinnedReview ? <View /> : emptyState}
      />
      {reviewAction ? (
        <Footer>
          <Button {...reviewAction} className="flex-1" />
        </Footer>
      ) : null}
    </>
  );
}

export function ReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenQueryBoundary
      query={useBusiness(id)}
      layout="cards"
      title={TITLE}
      skeleton={<ReviewsScreenSkeleton />}
    >
      {(business) => (
        <Screen header={<Header title={TITLE} />}>
          <ReviewList business={business} />
        </Screen>
      )}
    </ScreenQueryBoundary>
  );
}
