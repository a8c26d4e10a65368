import type { Business, Review } from '@townlane/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsBusinessOwner } from '@/features/businesses';
import { formatTimeAgo } from '@/lib';
import { Button, ExpandableText, HiddenNotice, Text } from '@/ui';

import { useOpenReplyForm } from '../hooks';
import { ReviewContent } from './ReviewContent';
import { ReviewMenu } from './ReviewMenu';

interface ReviewItemProps {
  review: Review;
  business: Business;
}

/** A review with the owner's reply and the viewer's actions. */
export const ReviewItem = memo(function ReviewItem({
  review,
  business,
}: ReviewItemProps): ReactNode {
  const isBusinessOwner = useIsBusinessOwner(business);
  const openReplyForm = useOpenReplyForm(review.id);

  return (
    <View className="gap-3">
      <ReviewContent
        review={review}
        menu={<ReviewMenu key={review.id} review={review} isBusinessOwner={isBusinessOwner} />}
      />
      <HiddenNotice reason={review.hiddenReason} />
      {review.reply ? (
        <View className="gap-1 rounded-md bg-page p-3">
          <Text variant="meta" color="subtle">
            <Text weight="semibold" color="main">
              Reply from the owner
            </Text>
            {` · ${formatTimeAgo(review.reply.repliedAt)}`}
          </Text>
          <ExpandableText key={review.id} text={review.reply.text} />
          <HiddenNotice reason={review.reply.hiddenReason} className="mt-1" />
        </View>
      ) : null}
      {isBusinessOwner && !review.reply ? (
        <Button
          variant="tinted"
          size="small"
          icon="arrow-undo-outline"
          label="Reply"
          onPress={openReplyForm}
          className="self-start"
        />
      ) : null}
    </View>
  );
});
