import type { Business, Review } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPagedItems } from '@/api';
import { useIsBusinessOwner } from '@/features/businesses';
import { formatCount, hrefs } from '@/lib';
import { Button, Illustration, QueryBoundary, SectionHeader, Text } from '@/ui';

import { getNoReviewsMessage } from '../getNoReviewsMessage';
import { useReviews, useReviewSummary } from '../hooks';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';
import { ReviewsSkeleton } from './ReviewsSkeleton';

const PREVIEW_REVIEW_COUNT = 3;
const ITEM_CLASS_NAME = 'border-t border-divider pt-4';

/** The viewer's own review, then the newest. */
function selectPreviewReviews(otherReviews: Review[], ownReview: Review | null): Review[] {
  return (ownReview ? [ownReview, ...otherReviews] : otherReviews).slice(0, PREVIEW_REVIEW_COUNT);
}

/** The rating summary and first reviews on a business's page. */
export function ReviewsSection({ business }: { business: Business }): ReactNode {
  const isBusinessOwner = useIsBusinessOwner(business);
  const ownReview = useReviewSummary(business.id).data?.ownReview ?? null;
  const reviewsQuery = useReviews(business.id, { excludedId: ownReview?.id });

  return (
    <View className="gap-4 px-4">
      <View>
        <SectionHeader title="Reviews" />
        <RatingSummary business={business} />
        {business.ratingCount === 0 ? (
          <View className="flex-row items-center gap-3 rounded-md bg-page p-4">
            <Illustration name="star" size={40} />
            <Text variant="detail" color="secondary" className="flex-1">
              {getNoReviewsMessage(isBusinessOwner)}
            </Text>
          </View>
        ) : null}
      </View>
      <QueryBoundary
        query={reviewsQuery}
        skeleton={business.ratingCount > 0 ? <ReviewsSkeleton className={ITEM_CLASS_NAME} /> : null}
      >
        {(data) =>
          selectPreviewReviews(getPagedItems(data), ownReview).map((review) => (
            <View key={review.id} className={ITEM_CLASS_NAME}>
              <ReviewItem review={review} business={business} />
            </View>
          ))
        }
      </QueryBoundary>
      {business.ratingCount > PREVIEW_REVIEW_COUNT ? (
        <Button
          variant="secondary"
          label={`See all ${formatCount(business.ratingCount, 'review')}`}
          onPress={() => router.navigate(hrefs.reviews(business.id))}
        />
      ) : null}
    </View>
  );
}
