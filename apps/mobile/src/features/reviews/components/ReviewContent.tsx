import type { Review } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimeAgo } from '@/lib';
import { Avatar, Badge, ExpandableText, Text } from '@/ui';

import { StarRow } from './StarRow';

/** A review's author, stars and text. */
export function ReviewContent({ review, menu }: { review: Review; menu?: ReactNode }): ReactNode {
  const editNote = review.updatedAt === review.createdAt ? '' : ' · edited';
  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <Avatar user={review.author} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {review.author.displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <StarRow rating={review.stars} />
            <Text variant="meta" color="subtle">
              {formatTimeAgo(review.createdAt) + editNote}
            </Text>
          </View>
        </View>
        <View className="-mr-2.5">{menu}</View>
      </View>
      {review.isVerifiedHire ? (
        <Badge tone="success" icon="shield-checkmark" label="Verified hire" />
      ) : null}
      <ExpandableText key={review.id} text={review.text} />
    </View>
  );
}
